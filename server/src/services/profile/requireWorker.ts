import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectUser } from '../staff/queries';

export async function requireWorker(
  { db, caller }: CallerContext,
  userId: string,
) {
  const worker = await selectUser(db, caller.agencyId, userId);
  if (!worker) throw notFound('worker');
  return worker;
}
