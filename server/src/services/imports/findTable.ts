import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { limits } from '@rotalight/core/api/limits';
import { CsvError, parse } from 'csv-parse';
import { inSlices } from '../../inSlices';
import { brokenRule } from '../refusals';

const SEPARATORS = [',', ';', '\t', '|'];
/** How far down the header may lie, under a title and notes. */
const HEADER_DEPTH = 20;
const CHUNK_BYTES = 16_384;

/** `number` is the row's number in a spreadsheet. */
type Row = { number: number; cells: string[] };

export function badFile(message: string) {
  return brokenRule('bad_file', message);
}

function* chunksOf(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
  }
}

async function parseRows(
  csv: Buffer,
  delimiter: string,
  most: number,
  isProbe = false,
): Promise<Row[]> {
  const rows: Row[] = [];
  const parser = parse({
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
  try {
    await finished(
      Readable.from(inSlices(chunksOf(csv)))
        .pipe(parser)
        .resume(),
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badFile(
      `A quotation mark after row ${rows.at(-1)?.number ?? 0} is out of place or never closed.`,
    );
  }
  return rows;
}

/** Finds the separator and the row under which the most known titles appear. */
export async function findTable(
  csv: string,
  isKnownTitle: (title: string) => boolean,
) {
  if (/[\0\ufffd]/.test(csv)) {
    throw badFile('This is not UTF-8 text. Save the file as "CSV UTF-8".');
  }

  const bytes = Buffer.from(csv);
  const headers = [];
  for (const separator of SEPARATORS) {
    for (const header of await parseRows(
      bytes,
      separator,
      HEADER_DEPTH,
      true,
    )) {
      const known = header.cells.filter(isKnownTitle).length;
      headers.push({ separator, header, known });
    }
  }
  const [best] = headers.sort((one, other) => other.known - one.known);
  if (!best) throw badFile('The file is empty.');

  const allRows = await parseRows(bytes, best.separator, -1);
  const rows = allRows.filter(row => row.number > best.header.number);
  if (rows.length > limits.importRows)
    throw badFile('An import holds 20,000 rows at most.');
  return { titles: best.header.cells, rows };
}
