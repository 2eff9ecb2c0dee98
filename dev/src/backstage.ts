import type { Context } from '@rotalight/server/context';
import { selectAccounts } from '@rotalight/server/services/auth/queries';
import { startSession } from '@rotalight/server/services/auth/startSession';

/** What dev tools can reach that the API's callers can't. */
export type Backstage = Pick<Context, 'db' | 'settings' | 'clock'>;

export async function signInWithoutCode(backstage: Backstage, email: string) {
  const [account] = await selectAccounts(backstage.db, email);
  if (!account)
    throw new Error(
      `Nobody has the address ${email}. Run "npm run dev:reset".`,
    );
  return startSession(backstage, account.user);
}
