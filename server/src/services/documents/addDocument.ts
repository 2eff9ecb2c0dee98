import { asOf, isExpired } from '@rotalight/core/documents/expiry';
import type { NewDocument } from '@rotalight/core/documents/schemas';
import type { CallerContext } from '../../context';
import { agencyToday } from '../agency/agencyToday';
import { requireOwnFiles } from '../files/requireOwnFiles';
import { idTaken, invalidFields } from '../refusals';
import { insertDocument, selectDocument } from './queries';

export async function addDocument(
  context: CallerContext,
  document: NewDocument,
) {
  const { db, clock, caller } = context;
  const today = await agencyToday(context);
  if (isExpired(document.expiresOn, today)) {
    throw invalidFields({ expiresOn: 'This document has already expired.' });
  }
  await requireOwnFiles(db, caller.userId, [document.fileId]);

  await insertDocument(db, caller, document, clock.now());
  const stored = await selectDocument(db, caller.agencyId, document.id);
  if (stored?.userId !== caller.userId) throw idTaken();
  return asOf(stored, today);
}
