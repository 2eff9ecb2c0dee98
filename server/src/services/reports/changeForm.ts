import type { FormDesign } from '@rotalight/core/reports/forms';
import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { insertFormVersion, updateWithdrawal } from './formQueries';

export async function editForm(
  { db, clock, caller }: CallerContext,
  id: string,
  design: FormDesign,
) {
  const form = await insertFormVersion(
    db,
    caller.agencyId,
    { ...design, id },
    clock.now(),
  );
  if (!form) throw notFound('form');
  return form;
}

export async function setFormWithdrawn(
  { db, caller }: CallerContext,
  id: string,
  isWithdrawn: boolean,
) {
  const form = await updateWithdrawal(db, caller.agencyId, id, isWithdrawn);
  if (!form) throw notFound('form');
  return form;
}
