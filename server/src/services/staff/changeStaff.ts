import type { StaffChange } from '@rotalight/core/staff/schemas';
import type { CallerContext } from '../../context';
import { brokenRule, notFound } from '../refusals';
import { updateUser } from './queries';

export async function changeStaff(
  { db, live, caller }: CallerContext,
  userId: string,
  change: StaffChange,
) {
  if (userId === caller.userId && change.status === 'suspended') {
    throw brokenRule('own_account', 'You can’t suspend yourself.');
  }
  const user = await updateUser(db, caller.agencyId, userId, change);
  if (!user) throw notFound('person');

  if (user.status === 'suspended') live.user(user.id).disconnectSockets(true);
  return user;
}
