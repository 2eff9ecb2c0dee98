import { openDB } from 'idb';
import { createDisk } from '../common/disk';
import { createFiles, type PickSource } from '../common/files';

const LONGEST_SIDE = 2000;

const database = await openDB<{ kept: { key: string; value: File } }>(
  'preview-files',
  1,
  { upgrade: fresh => fresh.createObjectStore('kept') },
);
// Read before the app starts, because it asks for a kept file's uri as it draws.
const keptBeforeReload = await database.getAll('kept');

function pick(source: PickSource) {
  return new Promise<File | 'cancelled'>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = source === 'pdfs' ? 'application/pdf' : 'image/*';
    if (source === 'camera') input.capture = 'environment';
    input.onchange = () => resolve(input.files?.[0] ?? 'cancelled');
    input.oncancel = () => resolve('cancelled');
    input.click();
  });
}

async function shrink(image: File) {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  const canvas = new OffscreenCanvas(width * scale, height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
}

export function createBrowserFiles(isOnline: () => boolean) {
  const disk = createDisk();
  keptBeforeReload.forEach(file => disk.write('kept', file));

  const files = createFiles(disk, {
    isOnline,
    pick,
    shrink,
    onKeep: file => database.put('kept', file, file.name),
    onRemove: keptPath => database.delete('kept', keptPath),
  });

  return { files, disk };
}
