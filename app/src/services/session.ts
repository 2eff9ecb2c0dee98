import type { SignIn, Tokens } from '@rotalight/core/auth/schemas';
import { createTokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import type { User } from '@rotalight/core/staff/user';
import { signedIn, signedOut, userChanged } from '../store/session';
import { openAccount, type Account, type AppParts } from './account';
import { createApi, type Api } from './api';
import { isBug } from './problem';

/** A sign-in, which changes as its tokens are renewed and its user is edited. */
type Held = { signIn: SignIn };

/** Who is signed in. Their tokens and name live in the keychain. */
export function createSession(parts: AppParts, publicApi: Api) {
  const { keychain, crashReporter, system } = parts.device;
  const { dispatch } = parts.store;
  let current: { held: Held; account: Account } | null = null;

  async function amend(held: Held, change: Partial<SignIn>) {
    held.signIn = { ...held.signIn, ...change };
    if (current?.held !== held) return;
    // A keychain that can't be written mustn't hold up a call for help.
    await keychain
      .write(JSON.stringify(held.signIn))
      .catch(crashReporter.report);
  }

  async function open(signIn: SignIn, isPasskeyOnOffer = false) {
    const held = { signIn };
    const tokens = createTokenKeeper({
      read: () => held.signIn,
      async renew(refreshToken) {
        const renewed = await publicApi.post<Tokens>('/auth/refresh', {
          refreshToken,
        });
        // The worker may have signed in afresh meanwhile.
        if (held.signIn.refreshToken === refreshToken)
          await amend(held, renewed);
      },
      onSignInEnded(cause) {
        if (current?.held === held)
          end(cause.body.code).catch(crashReporter.report);
      },
    });
    const account = await openAccount(parts, signIn.user.id, tokens);
    current = { held, account };
    dispatch(signedIn({ user: signIn.user, isPasskeyOnOffer }));
  }

  function close() {
    current?.account.close();
    current = null;
  }

  async function end(causeCode: string | null) {
    const ended = current?.account;
    close();
    dispatch(signedOut(causeCode));
    await Promise.all([keychain.clear(), ended?.erase()]);
  }

  /** With no signal the tokens are only forgotten, and expire by themselves. */
  function endOnServer(api: Api) {
    api
      .post('/auth/sign-out')
      .catch((error: unknown) => isBug(error) && crashReporter.report(error));
  }

  return {
    account: () => current?.account ?? null,
    close,

    /** Picks up the last sign-in, with no call to the server. */
    async resume() {
      try {
        const saved = await keychain.read();
        if (saved) return await open(JSON.parse(saved) as SignIn);
      } catch (error) {
        crashReporter.report(error);
      }
      dispatch(signedOut(null));
    },

    async begin(signIn: SignIn, { isPasskeyOnOffer = false } = {}) {
      await keychain.write(JSON.stringify(signIn));
      await open(signIn, isPasskeyOnOffer);
    },

    /** Swaps in a newer sign-in by the same user, leaving every screen as it is. */
    async replace(fresh: SignIn) {
      if (!current) return;
      const { accessToken: oldToken } = current.held.signIn;
      await amend(current.held, fresh);
      endOnServer(
        createApi(parts.apiUrl, system, { withToken: call => call(oldToken) }),
      );
    },

    async changeUser(user: User) {
      if (current?.account.userId !== user.id) return;
      dispatch(userChanged(user));
      await amend(current.held, { user });
    },

    async signOut() {
      if (current) endOnServer(current.account.api);
      await end(null);
    },
  };
}
