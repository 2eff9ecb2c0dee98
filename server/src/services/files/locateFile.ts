import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { selectReadableFile } from './queries';

export async function locateFile(
  { db, files, caller }: CallerContext,
  fileId: string,
) {
  const file = await orNotFound('file', selectReadableFile(db, caller, fileId));
  return { mime: file.mime, path: files.pathOf(file.storageKey) };
}
