import type { Documents, PdfViewProps } from '@rotalight/app/device/types';
import type { Disk } from '../common/disk';

function PdfView({ uri, title }: PdfViewProps) {
  return (
    <iframe src={`${uri}#toolbar=0&view=FitH`} title={title} style={frame} />
  );
}

function print(uri: string, title: string) {
  // A browser doesn't say when its print sheet closes, so the frame stays.
  document.getElementById('print-frame')?.remove();
  const hiddenFrame = document.createElement('iframe');
  Object.assign(hiddenFrame, { id: 'print-frame', src: uri, title });
  hiddenFrame.style.display = 'none';
  hiddenFrame.onload = () => hiddenFrame.contentWindow?.print();
  return Promise.resolve(document.body.append(hiddenFrame));
}

export function createBrowserDocuments(disk: Disk): Documents {
  function saveAsDownload(uri: string) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = disk.read(uri).name;
    return Promise.resolve(link.click());
  }

  return { PdfView, print, share: saveAsDownload };
}

const frame = { flex: 1, width: '100%', border: 0 };
