import type { Invitation } from '@rotalight/core/staff/schemas';
import type { CallerContext } from '../../context';
import { explainConstraints } from '../../database/database';
import { selectAgency } from '../agency/queries';
import { conflict } from '../refusals';
import { insertUser } from './queries';

const explain = explainConstraints({
  one_account_an_agency: () =>
    conflict('email_taken', 'Somebody here already has this address.'),
});

export function inviteStaff(
  { db, mailQueue, caller }: CallerContext,
  invitation: Invitation,
) {
  return db.transaction(async tx => {
    const agency = await selectAgency(tx, caller.agencyId);
    const user = await insertUser(tx, agency.id, 'staff', invitation).catch(
      explain,
    );
    await mailQueue.add(tx, [
      {
        to: user.email,
        subject: `${agency.name} has invited you to Rotalight`,
        text: `Hello ${user.firstName},\n\n${agency.name} uses Rotalight for your work, pay and safety. Install the app on your phone and sign in with this address: ${user.email}`,
      },
    ]);
    return user;
  });
}
