import type { PageQuery } from '@rotalight/core/api/paging';
import { isExpired, warningHorizon } from '@rotalight/core/documents/expiry';
import type { CallerContext } from '../../context';
import { toPage } from '../../database/paging';
import { agencyToday } from '../agency/agencyToday';
import { selectExpiringBy } from './queries';

export async function listExpiring(context: CallerContext, page: PageQuery) {
  const { db, caller } = context;
  const today = await agencyToday(context);
  const horizon = warningHorizon(today);
  const rows = await selectExpiringBy(db, caller.agencyId, horizon, page);
  return toPage(
    rows.map(row => ({ ...row, isExpired: isExpired(row.expiresOn, today) })),
    page.limit,
    row => [row.expiresOn, row.id],
  );
}
