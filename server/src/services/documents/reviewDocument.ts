import type { Review } from '@rotalight/core/api/review';
import { asOf, isExpired } from '@rotalight/core/documents/expiry';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import { wallClock } from '@rotalight/core/time/zone';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { notify } from '../notifications/notify';
import { brokenRule, conflict, orNotFound } from '../refusals';
import { lockWorker } from '../staff/queries';
import {
  decideDocument,
  selectDocument,
  statusAfter,
  supersedeOlderDocuments,
} from './queries';

export async function reviewDocument(
  context: CallerContext,
  documentId: string,
  review: Review,
) {
  const { db, clock, caller } = context;
  const now = clock.now();
  const document = await orNotFound(
    'document',
    selectDocument(db, caller.agencyId, documentId),
  );

  const { timeZone, config } = await selectAgency(db, caller.agencyId);
  const today = wallClock(now, timeZone).date;
  if (document.status === statusAfter[review.decision])
    return asOf(document, today);
  if (review.decision === 'approved' && isExpired(document.expiresOn, today)) {
    const message =
      'This document has expired. Reject it, and ask for another.';
    throw brokenRule('document_expired', message);
  }

  return db.transaction(async tx => {
    await lockWorker(tx, document.userId);
    const decided = await decideDocument(tx, caller, documentId, review, now);
    if (!decided) {
      throw conflict('already_reviewed', 'This document is already reviewed.');
    }
    const superseded = await supersedeOlderDocuments(tx, decided.userId);

    await notify(context, tx, [
      {
        kind: `document_${review.decision}`,
        userId: decided.userId,
        recordId: decided.id,
        summarise: () =>
          resolveLabels(config.labels)[`documentType.${decided.docType}`],
        reason: review.reason,
      },
    ]);
    const isOvertaken = superseded.some(({ id }) => id === decided.id);
    return isOvertaken ? { ...decided, isCurrent: false } : decided;
  });
}
