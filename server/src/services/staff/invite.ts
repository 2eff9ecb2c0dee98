import assert from 'node:assert';
import type { Invitation } from '@rotalight/core/staff/schemas';
import type { User } from '@rotalight/core/staff/user';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { insertUsers } from './queries';

export function invite(
  { db, mailQueue, settings, caller }: CallerContext,
  role: User['role'],
  people: Invitation[],
) {
  const wayIn =
    role === 'staff'
      ? 'Install the Rotalight app on your phone'
      : `Open ${settings.PUBLIC_URL}/office/`;

  return db.transaction(async tx => {
    const agency = await selectAgency(tx, caller.agencyId);
    const users = await insertUsers(tx, agency.id, role, people);
    await mailQueue.add(
      tx,
      users.map(user => ({
        to: user.email,
        subject: `${agency.name} has invited you to Rotalight`,
        text: `Hello ${user.firstName},\n\n${agency.name} uses Rotalight for work, pay and safety. ${wayIn} and sign in with this address: ${user.email}`,
      })),
    );
    return users;
  });
}

export async function inviteOne(
  context: CallerContext,
  role: User['role'],
  person: Invitation,
) {
  const [user] = await invite(context, role, [person]);
  assert(user);
  return user;
}
