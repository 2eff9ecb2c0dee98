import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Stored as the nonce, the tag and then the ciphertext. The tag covers the
// owner's id too, so a number copied to another worker's row can't be read.

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function encryptNumber(key: Buffer, ownerId: string, number: string) {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(
    Buffer.from(ownerId),
  );
  const ciphertext = Buffer.concat([cipher.update(number), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), ciphertext]);
}

export function decryptNumber(key: Buffer, ownerId: string, stored: Buffer) {
  const nonce = stored.subarray(0, NONCE_BYTES);
  const tag = stored.subarray(NONCE_BYTES, NONCE_BYTES + TAG_BYTES);
  const ciphertext = stored.subarray(NONCE_BYTES + TAG_BYTES);
  const decipher = createDecipheriv(CIPHER, key, nonce)
    .setAAD(Buffer.from(ownerId))
    .setAuthTag(tag);
  return Buffer.concat([
    decipher.update(ciphertext),
    decipher.final(),
  ]).toString();
}
