import type { BankChange } from '@rotalight/core/bank/schemas';
import type { CallerContext } from '../../context';
import { requireRecentSignIn } from '../auth/requireRecentSignIn';
import { warnByMail } from '../notifications/warnByMail';
import { lockWorker } from '../staff/queries';
import { encryptNumber } from './encryption';
import { insertChange, markReplaced } from './queries';

export function changeBankDetails(
  context: CallerContext,
  { accountNumber, ...account }: BankChange,
) {
  const { db, clock, settings, caller } = context;
  requireRecentSignIn(context);
  const change = {
    ...account,
    encryptedNumber: encryptNumber(
      settings.DATA_KEY,
      caller.userId,
      accountNumber,
    ),
    lastFour: accountNumber.slice(-4),
  };

  return db.transaction(async tx => {
    await lockWorker(tx, caller.userId);
    // A new row and id, so that nobody confirms an account that they never saw.
    await markReplaced(tx, caller.userId, 'pending');
    const pending = await insertChange(tx, caller, change, clock.now());
    await warnByMail(context, tx, {
      subject: 'A change to your bank details',
      text: `You asked to be paid into the account ending ${change.lastFour}. Nothing changes until your agency confirms it.`,
    });
    return pending;
  });
}
