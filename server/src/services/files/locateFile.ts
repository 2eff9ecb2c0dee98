import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectReadableFile } from './queries';

export async function locateFile(
  { db, files, caller }: CallerContext,
  fileId: string,
) {
  const file = await selectReadableFile(db, caller, fileId);
  if (!file) throw notFound('file');
  return { mime: file.mime, path: files.pathOf(file.storageKey) };
}
