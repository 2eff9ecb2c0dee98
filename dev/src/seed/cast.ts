import { signInWithoutCode, type Backstage } from '../backstage';
import { createClient } from '../testing/client';
import { testLogins } from '../testLogins';

export type Cast = Awaited<ReturnType<typeof gatherCast>>;

export async function actAs(
  backstage: Backstage,
  { email }: { email: string },
) {
  return createClient(
    backstage.settings.PUBLIC_URL,
    await signInWithoutCode(backstage, email),
  );
}

/** The test logins as API clients: the seed makes its records as users do. */
export async function gatherCast(backstage: Backstage) {
  return {
    coordinator: await actAs(backstage, testLogins.coordinator),
    employee: await actAs(backstage, testLogins.employee),
    subcontractor: await actAs(backstage, testLogins.subcontractor),
  };
}
