export type SampleFile = { name: string; bytes: Uint8Array<ArrayBuffer> };

/** Each sample opens as its type does, and the rest of it is padding. */
function sample(name: string, opening: string) {
  return (sizeBytes = 2048): SampleFile => {
    const bytes = new Uint8Array(sizeBytes);
    bytes.set(Buffer.from(opening, 'latin1'));
    return { name, bytes };
  };
}

export const sampleFiles = {
  jpeg: sample('receipt.jpg', '\xff\xd8\xff\xe0\0\x10JFIF\0'),
  heic: sample('photo.heic', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'),
  pdf: sample('document.pdf', '%PDF-1.7\n'),
  text: sample('notes.txt', 'Neither a picture nor a PDF.'),
};
