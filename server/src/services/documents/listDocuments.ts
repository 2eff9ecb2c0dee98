import type { PageQuery } from '@rotalight/core/api/paging';
import { asOf } from '@rotalight/core/documents/expiry';
import type { RightToWorkDoc } from '@rotalight/core/documents/schemas';
import type { CallerContext } from '../../context';
import { toPage } from '../../database/paging';
import { agencyToday } from '../agency/agencyToday';
import { selectDocumentsOf, selectPendingDocuments } from './queries';

async function pageAsOfToday<Document extends RightToWorkDoc>(
  context: CallerContext,
  stored: Document[],
  limit: number,
) {
  const today = await agencyToday(context);
  const documents = stored.map(document => asOf(document, today));
  return toPage(documents, limit, document => [document.id]);
}

export async function listDocumentsOf(
  context: CallerContext,
  userId: string,
  page: PageQuery,
) {
  const stored = await selectDocumentsOf(context.db, userId, page);
  return pageAsOfToday(context, stored, page.limit);
}

export async function listPendingDocuments(
  context: CallerContext,
  page: PageQuery,
) {
  const { db, caller } = context;
  const stored = await selectPendingDocuments(db, caller.agencyId, page);
  return pageAsOfToday(context, stored, page.limit);
}
