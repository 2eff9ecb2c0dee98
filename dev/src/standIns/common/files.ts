import type { Files, PickResult } from '@rotalight/app/device/types';
import type { Disk } from './disk';

export type PickSource = 'camera' | 'photos' | 'pdfs';

/** The parts in which a test and a browser differ. */
type Host = {
  isOnline: () => boolean;
  pick: (source: PickSource) => Promise<File | 'cancelled' | 'denied'>;
  shrink: (image: File) => Promise<Blob>;
  onKeep: (file: File) => Promise<unknown>;
  onRemove?: (keptPath: string) => Promise<void>;
};

const FIRST_BYTES = 64;

export function createFiles(disk: Disk, host: Host): Files {
  async function pick(source: PickSource): Promise<PickResult> {
    const picked = await host.pick(source);
    if (typeof picked === 'string') return { status: picked };
    const uri = disk.write('temporary', picked);
    return { status: 'picked', uri, name: picked.name };
  }

  function uriOf(keptPath: string) {
    const kept = disk.list('kept').find(({ name }) => name === keptPath);
    return kept?.uri ?? `missing:${keptPath}`;
  }

  return {
    takePhoto: () => pick('camera'),
    choosePhoto: () => pick('photos'),
    choosePdf: () => pick('pdfs'),
    async shrinkImage(uri) {
      const jpeg = await host.shrink(disk.read(uri));
      return disk.write('temporary', new File([jpeg], 'shrunk.jpg'));
    },
    async inspect(uri) {
      const file = disk.read(uri);
      const start = await file.slice(0, FIRST_BYTES).arrayBuffer();
      return { firstBytes: new Uint8Array(start), sizeBytes: file.size };
    },
    async keep(uri, fileName) {
      const original = disk.read(uri);
      const copy = new File([await original.arrayBuffer()], fileName, {
        type: original.type,
      });
      await host.onKeep(copy);
      disk.write('kept', copy);
      return fileName;
    },
    uriOf,
    async remove(keptPath) {
      disk.remove(uriOf(keptPath));
      await host.onRemove?.(keptPath);
    },
    toFormPart: (keptPath, mime) =>
      new File([disk.read(uriOf(keptPath))], keptPath, { type: mime }),
    async download({ url, headers, fileName }) {
      if (!host.isOnline()) throw new Error('The phone is offline.');
      const response = await fetch(url, { headers });
      const body = await response.blob();
      const { status } = response;
      if (status !== 200) return { status, uri: null };
      const file = new File([body], fileName, { type: body.type });
      return { status, uri: disk.write('downloads', file) };
    },
    clearDownloads: () => Promise.resolve(disk.clear('downloads')),
  };
}
