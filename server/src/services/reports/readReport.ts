import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectOwnReport } from './queries';

export async function readReport(
  { db, caller }: CallerContext,
  reportId: string,
) {
  const report = await selectOwnReport(db, caller.userId, reportId);
  if (!report) throw notFound('report');
  return report;
}
