import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { decryptNumber } from './encryption';
import { insertLook, selectLatestLooks, selectStoredNumber } from './queries';

const LOOKS_SHOWN = 5;

/** The only way to a full account number. It records the look first. */
export async function revealNumber(
  { db, clock, settings, caller }: CallerContext,
  bankId: string,
) {
  const stored = await orNotFound(
    'bank account',
    selectStoredNumber(db, caller.agencyId, bankId),
  );
  await insertLook(db, caller.userId, bankId, clock.now());

  const { userId, encryptedNumber } = stored;
  return {
    accountNumber: decryptNumber(settings.DATA_KEY, userId, encryptedNumber),
    looks: await selectLatestLooks(db, bankId, LOOKS_SHOWN),
  };
}
