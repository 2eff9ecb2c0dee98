import { stringify } from 'csv-stringify/sync';

/**
 * Writes rows for a spreadsheet, under their keys as headings. An apostrophe
 * goes before text that it would run as a formula or strip of leading zeros.
 */
export function toCsv(rows: Record<string, string | number>[]): string {
  return stringify(rows, {
    header: true,
    // Without it, Excel misreads every letter outside ASCII.
    bom: true,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { string: text => (/^0\d+$/.test(text) ? `'${text}` : text) },
  });
}
