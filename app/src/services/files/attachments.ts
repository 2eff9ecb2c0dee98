import { ApiError } from '@rotalight/core/api/ApiError';
import { fileExtensions, type Mime } from '@rotalight/core/files/rules';
import { v4 as uuid } from 'uuid';
import type { Files } from '../../device/types';
import type { Api } from '../api';
import { blameFullStorage } from '../problem';

/** A file on a form. Its id is the one that it will have on the server. */
export type Attachment = { id: string; name: string; mime: Mime; uri: string };

/** A copy that outlives the app, and belongs to one write or draft. */
export type KeptAttachment = Omit<Attachment, 'uri'> & { path: string };

/** Keeps them all, or leaves no copy behind. */
export async function keepAttachments(
  files: Files,

  attachments: Attachment[],
): Promise<KeptAttachment[]> {
  const kept: KeptAttachment[] = [];
  try {
    for (const { uri, ...attachment } of attachments) {
      const fileName = `${uuid()}.${fileExtensions[attachment.mime]}`;
      kept.push({ ...attachment, path: await files.keep(uri, fileName) });
    }
  } catch (error) {
    await removeAttachments(files, kept);
    blameFullStorage(error);
  }
  return kept;
}

/** Puts a kept file back on a form. */
export function reopenAttachment(
  files: Files,
  { path, ...attachment }: KeptAttachment,
): Attachment {
  return { ...attachment, uri: files.uriOf(path) };
}

export async function removeAttachments(files: Files, kept: KeptAttachment[]) {
  await Promise.all(kept.map(({ path }) => files.remove(path)));
}

/** A phone reports a missing file as a lost signal, which is retried for ever. */
function refuseMissingFile(cause: unknown): never {
  const message = 'The file is no longer on this phone.';
  throw new ApiError(410, { code: 'file_missing', message }, cause);
}

export async function uploadKept(
  api: Api,
  files: Files,
  { id, path, mime }: KeptAttachment,
) {
  await files.inspect(files.uriOf(path)).catch(refuseMissingFile);

  const form = new FormData();
  form.append('id', id);
  form.append('file', files.toFormPart(path, mime));
  await api.upload('/files', form);
}

/** For a form that needs a connection, and so doesn't use the outbox. */
export async function uploadNow(
  api: Api,
  files: Files,
  attachments: Attachment[],
) {
  const kept = await keepAttachments(files, attachments);
  try {
    for (const each of kept) await uploadKept(api, files, each);
  } finally {
    await removeAttachments(files, kept);
  }
}
