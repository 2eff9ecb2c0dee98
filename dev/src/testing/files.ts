import { randomUUID } from 'node:crypto';
import type { StoredFile } from '@rotalight/core/files/schemas';
import { recordFrom, type Client } from './client';

export function pdfOfSize(sizeBytes: number): Buffer {
  return Buffer.alloc(sizeBytes, '%PDF-1.4\n');
}

export function upload(
  owner: Client,
  bytes: Uint8Array,
  id: string = randomUUID(),
) {
  return owner.call('post', '/files', call =>
    call.field('id', id).attach('file', Buffer.from(bytes), 'upload.pdf'),
  );
}

export function aFile(owner: Client, bytes: Uint8Array = pdfOfSize(100)) {
  return recordFrom<StoredFile>(upload(owner, bytes));
}
