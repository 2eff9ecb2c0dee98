import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { badRows } from '../imports/openCsv';
import { conflict } from '../refusals';
import { parsePayRun } from './parsePayRun';
import { selectAlreadyAdded } from './queries';

export function alreadyAdded() {
  return conflict('already_added', 'This pay run has been added already.');
}

/** Reads and checks a pay run's CSV, and stores nothing. */
export async function previewPayRun(
  { db, caller }: CallerContext,
  csv: string,
) {
  const rows = await parsePayRun(
    db,
    await selectAgency(db, caller.agencyId),
    csv,
  );

  const added = await selectAlreadyAdded(db, rows);
  if (added.length === rows.length) throw alreadyAdded();
  if (added.length > 0) {
    throw badRows(
      added,
      'email',
      'They have a payslip for this period already.',
    );
  }
  return { rows };
}
