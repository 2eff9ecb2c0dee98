import { createCell } from '../common/cell';
import type { Disk } from '../common/disk';
import { createFiles, type PickSource } from '../common/files';
import type { SampleFile } from '../sampleFiles';

type Conditions = {
  isOnline: () => boolean;
  isStorageFull: () => boolean;
  isCameraDenied: () => boolean;
};

const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);
const SHRUNK_BYTES = 200_000;

export function createTestFiles(disk: Disk, conditions: Conditions) {
  const nextPick = createCell<SampleFile | 'cancelled' | 'denied' | Error>(
    'cancelled',
  );
  const resizerFails = createCell(false);

  function pick(source: PickSource): Promise<File | 'cancelled' | 'denied'> {
    const isRefused = source === 'camera' && conditions.isCameraDenied();
    const picked = isRefused ? 'denied' : nextPick.get();
    nextPick.set('cancelled');
    if (typeof picked === 'string') return Promise.resolve(picked);
    if (picked instanceof Error) return Promise.reject(picked);
    return Promise.resolve(new File([picked.bytes], picked.name));
  }

  /** Any image comes out as a small JPEG, and a small JPEG as it went in. */
  function shrink(image: File) {
    if (resizerFails.get()) {
      return Promise.reject(new Error('The image could not be decoded.'));
    }
    const rest = image.slice(JPEG_SIGNATURE.length, SHRUNK_BYTES);
    return Promise.resolve(new Blob([JPEG_SIGNATURE, rest]));
  }

  const files = createFiles(disk, {
    isOnline: conditions.isOnline,
    pick,
    shrink,
    onKeep: () =>
      conditions.isStorageFull()
        ? Promise.reject(new Error('The disk is full.'))
        : Promise.resolve(),
  });

  const controls = {
    /** What the next camera, photo or PDF picker gives. Unset, it cancels. */
    setNextFilePick: nextPick.set,
    setResizerFails: resizerFails.set,
    clearTemporaryFiles: () => {
      disk.clear('temporary');
      disk.clear('downloads');
    },
    getKeptFiles: () => disk.list('kept').map(({ name }) => name),
    getDownloadedFiles: () => disk.list('downloads').map(({ name }) => name),
  };

  return { files, controls };
}
