import { limits } from '@rotalight/core/api/limits';
import { CsvError, parse } from 'csv-parse/sync';
import { brokenRule } from '../refusals';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the header may lie, under a title and notes. */
const HEADER_DEPTH = 20;

/** `number` is the row's number in a spreadsheet. */
type Row = { number: number; cells: string[] };

export function badFile(message: string) {
  return brokenRule('bad_file', message);
}

function parseRows(
  csv: string,
  delimiter: string,
  most: number,
  isProbe = false,
): Row[] {
  const rows: Row[] = [];
  try {
    parse(csv, {
      delimiter,
      to: most,
      bom: true,
      ltrim: !isProbe && delimiter !== '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: isProbe,
      on_record(record: string[], { records }) {
        const cells = record.map(cell => cell.trim());
        if (cells.some(Boolean)) rows.push({ number: records, cells });
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badFile(
      `A quotation mark after row ${rows.at(-1)?.number ?? 0} is out of place or never closed.`,
    );
  }
  return rows;
}

/** Finds the separator and the row under which the most known titles appear. */
export function findTable(
  csv: string,
  isKnownTitle: (title: string) => boolean,
) {
  if (/[\0\ufffd]/.test(csv)) {
    throw badFile('This is not UTF-8 text. Save the file as "CSV UTF-8".');
  }

  const [best] = SEPARATORS.flatMap(separator =>
    parseRows(csv, separator, HEADER_DEPTH, true).map(header => ({
      separator,
      header,
      known: header.cells.filter(isKnownTitle).length,
    })),
  ).sort((one, other) => other.known - one.known);
  if (!best) throw badFile('The file is empty.');

  const rows = parseRows(csv, best.separator, -1).filter(
    row => row.number > best.header.number,
  );
  if (rows.length > limits.importRows)
    throw badFile('An import holds 20,000 rows at most.');
  return { titles: best.header.cells, rows };
}
