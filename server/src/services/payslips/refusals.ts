import { conflict, invalidFields } from '../refusals';

const MOST_ROWS_NAMED = 200;

export function alreadyAdded() {
  return conflict('already_added', 'This pay run has been added already.');
}

export function badRows(
  rows: { rowNumber: number }[],
  column: string,
  problem: string,
) {
  const named = rows
    .slice(0, MOST_ROWS_NAMED)
    .map(row => [`Row ${row.rowNumber}, ${column}`, problem] as const);
  return invalidFields(Object.fromEntries(named));
}
