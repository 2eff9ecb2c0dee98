export const MOST_FILE_BYTES = 15 * 1_048_576;

export const fileExtensions = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
} as const;

export type Mime = keyof typeof fileExtensions;

/** How many of a file's first bytes `mimeOf` reads. */
export const SIGNATURE_BYTES = 12;

const signatures: [Mime, RegExp][] = [
  ['image/jpeg', /^\xff\xd8\xff/],
  ['image/png', /^\x89PNG\r\n/],
  ['image/heic', /^[^]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/],
  ['application/pdf', /^%PDF-/],
];

/** A file's type by its bytes, or null when it isn't one that we take. */
export function mimeOf(bytes: Uint8Array): Mime | null {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  return signatures.find(([, signature]) => signature.test(start))?.[0] ?? null;
}
