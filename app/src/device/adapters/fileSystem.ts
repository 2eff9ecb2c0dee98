import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { DownloadRequest } from '../types';
import { toPath, toUri } from './fileUri';

const KEPT_FOLDER = `${DocumentDirectoryPath}/kept`;
// In the cache, because Android shares files from nowhere else.
const DOWNLOADS_FOLDER = `${CachesDirectoryPath}/downloads`;
const FIRST_BYTES = 64;

const toSafeName = (name: string) => name.replace(/[/\\:*?"<>|#%]/g, '-');

const uriOf = (keptPath: string) => toUri(`${KEPT_FOLDER}/${keptPath}`);

async function removeIfThere(path: string) {
  if (await exists(path)) await unlink(path);
}

async function inspect(uri: string) {
  const path = toPath(uri);
  const { size } = await stat(path);
  // Android fails on reading an empty file.
  if (size === 0) return { firstBytes: new Uint8Array(), sizeBytes: 0 };

  // To this library, `ascii` means one character a byte, all eight bits of it.
  const start = await read(path, FIRST_BYTES, 0, 'ascii');
  const firstBytes = Uint8Array.from(start, byte => byte.charCodeAt(0));
  return { firstBytes, sizeBytes: size };
}

async function keep(uri: string, fileName: string) {
  const keptPath = toSafeName(fileName);
  await mkdir(KEPT_FOLDER);
  await copyFile(toPath(uri), `${KEPT_FOLDER}/${keptPath}`);
  return keptPath;
}

function fetchInto(toFile: string, { url, headers }: DownloadRequest) {
  return new Promise<{ statusCode: number }>((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile,
      headers,
      connectionTimeout: 15_000,
      // A copy in the system's cache would outlive a sign-out.
      cacheable: false,
      // iOS never settles a broken download that it could resume.
      resumable: () => reject(new Error('The download was interrupted.')),
    }).promise.then(resolve, reject);
  });
}

async function download(request: DownloadRequest) {
  const path = `${DOWNLOADS_FOLDER}/${toSafeName(request.fileName)}`;
  await mkdir(DOWNLOADS_FOLDER);
  const { statusCode: status } = await fetchInto(path, request);
  return { status, uri: status === 200 ? toUri(path) : null };
}

export const fileSystem = {
  inspect,
  keep,
  uriOf,
  remove: (keptPath: string) => removeIfThere(`${KEPT_FOLDER}/${keptPath}`),
  toFormPart: (keptPath: string, mime: string) => ({
    uri: uriOf(keptPath),
    name: keptPath,
    type: mime,
  }),
  download,
  clearDownloads: () => removeIfThere(DOWNLOADS_FOLDER),
};
