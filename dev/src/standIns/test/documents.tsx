import type { Documents, PdfViewProps } from '@rotalight/app/device/types';
import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import type { Disk } from '../common/disk';

type HandedPdf = { title: string; fileName: string; bytes: Buffer };

export function createDocuments(disk: Disk) {
  const viewedFiles: HandedPdf[] = [];
  const printedFiles: HandedPdf[] = [];
  const sharedFiles: HandedPdf[] = [];

  async function record(log: HandedPdf[], uri: string, title: string) {
    const file = disk.read(uri);
    const bytes = Buffer.from(await file.arrayBuffer());
    if (bytes.indexOf('%PDF') !== 0) {
      throw new Error(`${file.name} is not a PDF.`);
    }
    log.push({ title, fileName: file.name, bytes });
  }

  function PdfView({ uri, title, onError }: PdfViewProps) {
    const fail = useEffectEvent(onError);
    useEffect(() => {
      record(viewedFiles, uri, title).catch(error => fail(error));
    }, [uri, title]);

    return <View testID="pdf-view" accessible accessibilityLabel={title} />;
  }

  const documents: Documents = {
    PdfView,
    print: (uri, title) => record(printedFiles, uri, title),
    share: (uri, title) => record(sharedFiles, uri, title),
  };

  return { documents, controls: { viewedFiles, printedFiles, sharedFiles } };
}
