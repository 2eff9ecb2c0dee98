import { rm } from 'node:fs/promises';
import { idParams } from '@rotalight/core/api/fields';
import { fileSchema } from '@rotalight/core/files/schemas';
import { receiveUpload } from '../middleware/upload';
import { locateFile } from '../services/files/locateFile';
import { storeFile } from '../services/files/storeFile';
import { parseInput } from '../services/parseInput';
import { controller } from './controller';

export const upload = controller({
  summary:
    'Upload an `id`, then a JPEG, PNG, HEIC or PDF `file` of up to 15 MB',
  takes: 'multipart/form-data',
  answer: fileSchema,
  async handle(context, { request, response }) {
    const { path, fields } = await receiveUpload(
      context.files,
      request,
      response,
    );
    try {
      return await storeFile(
        context,
        context.db,
        parseInput(idParams, fields).id,
        path,
      );
    } finally {
      await rm(path, { force: true });
    }
  },
});

export const download = controller({
  summary: 'A file’s bytes, for its owner, its recipient and the coordinators',
  params: idParams,
  sends: 'application/octet-stream',
  async handle(context, { params, response }) {
    const { mime, path } = await locateFile(context, params.id);
    response
      .type(mime)
      .sendFile(path, { dotfiles: 'allow', cacheControl: false });
  },
});
