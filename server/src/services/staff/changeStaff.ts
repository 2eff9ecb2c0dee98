import type { StaffChange } from '@rotalight/core/staff/schemas';
import type { CallerContext } from '../../context';
import { brokenRule, orNotFound } from '../refusals';
import { deleteWaysIn, selectUser, updateUser } from './queries';

export function changeStaff(
  { db, live, mailQueue, caller }: CallerContext,
  userId: string,
  change: StaffChange,
) {
  if (userId === caller.userId && change.status === 'suspended') {
    throw brokenRule('own_account', 'You can’t suspend yourself.');
  }

  return db.transaction(async tx => {
    const before = await orNotFound(
      'person',
      selectUser(tx, caller.agencyId, userId),
    );
    const user = await updateUser(tx, userId, change);

    const isNewAddress = user.email !== before.email;
    if (isNewAddress) {
      // A mistyped address may have let a stranger in.
      await deleteWaysIn(tx, userId);
      await mailQueue.add(tx, [
        {
          to: before.email,
          subject: 'This address no longer signs in to Rotalight',
          text: 'Your agency has changed the e-mail address of your account. If you didn’t expect that, contact them now.',
        },
      ]);
    }
    if (isNewAddress || user.status === 'suspended') {
      tx.afterCommit(() => live.user(userId).disconnectSockets(true));
    }
    return user;
  });
}
