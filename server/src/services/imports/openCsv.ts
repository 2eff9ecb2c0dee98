import { ApiError } from '@rotalight/core/api/ApiError';
import { z } from 'zod';
import { inSlices } from '../../inSlices';
import { parseInput } from '../parseInput';
import { invalidFields } from '../refusals';
import { badFile, findTable } from './findTable';

const MOST_PROBLEMS_NAMED = 200;

type Layout<Cells extends z.ZodObject> = {
  /** Reads a row's cells. An empty cell is undefined. */
  cells: Cells;
  /** Other titles that people give a column. */
  aliases?: Partial<Record<keyof Cells['shape'], string[]>>;
};

/** "First name", "first_name" and "firstName" are one title. */
function bare(title: string): string {
  return title.toLowerCase().replace(/[^\p{L}\d]/gu, '');
}

function columnFinder({ cells, aliases }: Layout<z.ZodObject>) {
  const byTitle = new Map(
    Object.keys(cells.shape).flatMap(column =>
      [column, ...(aliases?.[column] ?? [])].map(
        title => [bare(title), column] as const,
      ),
    ),
  );
  return (title: string) => byTitle.get(bare(title));
}

function checkHeader(
  { cells }: Layout<z.ZodObject>,
  columns: (string | undefined)[],
) {
  const missing = Object.entries<z.ZodType>(cells.shape)
    .filter(
      ([column, cell]) =>
        !columns.includes(column) && !z.safeParse(cell, undefined).success,
    )
    .map(([column]) =>
      column.replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`),
    );
  if (missing.length > 0)
    throw badFile(`The header has no column for: ${missing.join(', ')}.`);

  const twice = columns.find(
    (column, index) => column && columns.indexOf(column) !== index,
  );
  if (twice) throw badFile(`Two columns of the header both mean "${twice}".`);
}

/** Opens a CSV as people really save one, and checks its header. */
export async function openCsv<Cells extends z.ZodObject>(
  csv: string,
  layout: Layout<Cells>,
) {
  const columnOf = columnFinder(layout);
  const { titles, rows } = await findTable(csv.normalize(), title =>
    Boolean(columnOf(title)),
  );
  const columns = titles.map(columnOf);
  checkHeader(layout, columns);
  if (rows.length === 0)
    throw badFile('The file has no rows under its header.');

  /** A column as it was typed, for looking up what its cells refer to. */
  function typedIn(column: keyof Cells['shape'] & string) {
    const index = columns.indexOf(column);
    return [...new Set(rows.flatMap(({ cells }) => cells[index] || []))];
  }

  function readCells(cells: string[]) {
    if (cells.slice(titles.length).some(Boolean)) {
      throw invalidFields({
        cells:
          'There are more than the header has. Put quotation marks round a value with a comma.',
      });
    }
    const named = columns.flatMap((column, index) =>
      column ? [[column, cells[index] || undefined]] : [],
    );
    return parseInput(
      layout.cells,
      Object.fromEntries(named),
    ) as z.output<Cells>;
  }

  /**
   * All or nothing. `toRecord` may throw `invalidFields`, by column; the refusal
   * names each bad row and column.
   */
  async function read<Result>(
    toRecord: (cells: z.output<Cells>, rowNumber: number) => Result,
  ) {
    const records: Result[] = [];
    const problems: [string, string][] = [];
    for await (const { cells, number } of inSlices(rows)) {
      try {
        records.push(toRecord(readCells(cells), number));
      } catch (error) {
        if (!(error instanceof ApiError && error.body.fields)) throw error;
        for (const [name, problem] of Object.entries(error.body.fields)) {
          const title = titles[columns.indexOf(columnOf(name) ?? name)] ?? name;
          problems.push([`Row ${number}, ${title}`, problem]);
        }
      }
      if (problems.length >= MOST_PROBLEMS_NAMED) break;
    }
    if (problems.length > 0) throw invalidFields(Object.fromEntries(problems));
    return records;
  }

  const ignored = titles.filter(title => title && !columnOf(title));
  return {
    typedIn,
    read,
    ignoredColumns: ignored.length > 0 ? ignored : undefined,
  };
}

/** For a problem that shows only once every row has been read. */
export function badRows(
  rows: { rowNumber: number }[],
  column: string,
  problem: string,
) {
  const named = rows
    .slice(0, MOST_PROBLEMS_NAMED)
    .map(row => [`Row ${row.rowNumber}, ${column}`, problem] as const);
  return invalidFields(Object.fromEntries(named));
}
