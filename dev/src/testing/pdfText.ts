import { inflateSync } from 'node:zlib';

function captures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].flatMap(match => match[1] ?? []);
}

/**
 * The lines drawn on each page of a PDF that pdfkit wrote. A letter that its
 * font has no shape for comes back as a NUL.
 */
export function pagesOfPdf(pdf: Buffer): string[][] {
  const source = pdf.toString('latin1');

  /** The object that another one refers to under a key. */
  function follow(from: string, key: string): string {
    const [number] = captures(from, new RegExp(`/${key} (\\d+) 0 R`, 'g'));
    const start = source.indexOf(`\n${number} 0 obj\n`);
    return source.slice(start, source.indexOf('\nendobj\n', start));
  }

  function inflate(object: string): string {
    const stream = captures(object, /\nstream\n(.*)\nendstream/gs).join('');
    return inflateSync(Buffer.from(stream, 'latin1')).toString();
  }

  function readLine(instructions: string): string {
    const font = follow(source, captures(instructions, /\/(F\d+) /g).join(''));
    const table = inflate(follow(font, 'ToUnicode'));
    const letters = captures(captures(table, /\[(.*)\]/g).join(), /<(\w+)>/g);
    const glyphs = captures(
      captures(instructions, /<(\w+)>/g).join(''),
      /(\w{4})/g,
    );
    const utf16 = glyphs.map(glyph => letters[parseInt(glyph, 16)]).join('');
    return Buffer.from(utf16, 'hex').swap16().toString('utf16le');
  }

  return captures(source, /\/Type \/Page\n(.*?)>>/gs).map(page =>
    captures(inflate(follow(page, 'Contents')), /BT\n(.*?)\nET/gs).map(
      readLine,
    ),
  );
}
