import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectExportedCsv } from './queries';

export async function readExport(
  { db, caller }: CallerContext,
  exportId: string,
) {
  const batch = await selectExportedCsv(db, caller.agencyId, exportId);
  if (!batch) throw notFound('export');
  return batch.csv;
}
