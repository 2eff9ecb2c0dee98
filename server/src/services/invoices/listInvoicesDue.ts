import type { PageQuery } from '@rotalight/core/api/paging';
import { sumOf } from '@rotalight/core/pay/money';
import { estimatePay } from '@rotalight/core/shifts/pay';
import type { CallerContext } from '../../context';
import { toPage } from '../../database/paging';
import { selectInvoicesDue } from './queries';

export async function listInvoicesDue(
  { db, caller }: CallerContext,
  query: PageQuery,
) {
  const rows = await selectInvoicesDue(db, caller.agencyId, query);
  return toPage(
    rows.map(({ work, ...due }) => ({
      ...due,
      gross: sumOf(work.map(estimatePay)),
    })),
    query.limit,
    due => [due.lastName, due.firstName, due.id],
  );
}
