import type { CallerContext } from '../../context';
import type { Transaction } from '../../database/database';
import { selectAddressee } from '../staff/queries';

/** Tells the caller of a change to their account, in case it wasn't theirs. */
export async function warnByMail(
  { mailQueue, caller }: CallerContext,
  tx: Transaction,
  { subject, text }: { subject: string; text: string },
) {
  const { email, agencyName } = await selectAddressee(tx, caller.userId);
  await mailQueue.add(tx, [
    {
      to: email,
      subject,
      text: `${text}\n\nIf this wasn't you, tell ${agencyName} at once.`,
    },
  ]);
}
