import type { SignIn, Tokens } from '@rotalight/core/auth/schemas';
import { createTokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import { signedIn, signedOut } from '../store/session';
import { openAccount, type Account, type AppParts } from './account';
import type { Api } from './api';
import { isBug } from './problem';

/** Who is signed in. Their tokens and name live in the keychain. */
export function createSession(parts: AppParts, publicApi: Api) {
  const { keychain, crashReporter } = parts.device;
  const { dispatch } = parts.store;
  let account: Account | null = null;

  async function open(signIn: SignIn) {
    let latest = signIn;
    const isStillSignedIn = () => account?.tokens === tokens;
    const tokens = createTokenKeeper({
      read: () => latest,
      async renew(refreshToken) {
        const renewed = await publicApi.post<Tokens>('/auth/refresh', {
          refreshToken,
        });
        latest = { ...latest, ...renewed };
        if (!isStillSignedIn()) return;
        // A keychain that can't be written mustn't hold up a call for help.
        await keychain
          .write(JSON.stringify(latest))
          .catch(crashReporter.report);
      },
      onSignInEnded(cause) {
        if (isStillSignedIn()) end(cause.body.code).catch(crashReporter.report);
      },
    });
    account = await openAccount(parts, signIn.user.id, tokens);
    dispatch(signedIn(signIn.user));
  }

  function close() {
    account?.close();
    account = null;
  }

  async function end(causeCode: string | null) {
    const ended = account;
    close();
    dispatch(signedOut(causeCode));
    await Promise.all([keychain.clear(), ended?.erase()]);
  }

  return {
    account: () => account,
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

    async begin(signIn: SignIn) {
      await keychain.write(JSON.stringify(signIn));
      await open(signIn);
    },

    async signOut() {
      // With no signal the tokens are only forgotten, and expire by themselves.
      account?.api
        .post('/auth/sign-out')
        .catch((error: unknown) => isBug(error) && crashReporter.report(error));
      await end(null);
    },
  };
}
