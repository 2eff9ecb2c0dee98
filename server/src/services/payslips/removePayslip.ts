import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { deletePayslip } from './queries';

export async function removePayslip(
  { db, caller }: CallerContext,
  payslipId: string,
) {
  const wasThere = await deletePayslip(db, caller.agencyId, payslipId);
  if (!wasThere) throw notFound('payslip');
}
