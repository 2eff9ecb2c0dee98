import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { inSlices } from '../../inSlices';

/**
 * Writes rows for a spreadsheet, under their keys as headings. An apostrophe
 * goes before text that it would run as a formula or strip of leading zeros.
 */
export async function toCsv(rows: Record<string, string | number>[]) {
  const writer = stringify({
    header: true,
    // Without it, Excel misreads every letter outside ASCII.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { string: text => (/^0\d+$/.test(text) ? `'${text}` : text) },
  });
  const bytes = await pipeline(inSlices(rows), writer, buffer);
  return bytes.toString();
}
