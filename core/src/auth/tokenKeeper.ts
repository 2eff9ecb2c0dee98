import { endsSignIn, hasCode, type ApiError } from '../api/ApiError';
import type { Tokens } from './schemas';

type Parts = {
  read: () => Tokens;
  /** Trades the refresh token for new tokens, and stores them for `read`. */
  renew: (refreshToken: string) => Promise<void>;
  onSignInEnded: (cause: ApiError) => void;
};

export type TokenKeeper = ReturnType<typeof createTokenKeeper>;

/** Gives calls a working access token. The phone and the office share it. */
export function createTokenKeeper({ read, renew, onSignInEnded }: Parts) {
  let renewal: Promise<void> | null = null;

  /** Calls that meet a 401 together share one refresh. */
  async function replace(refusedToken: string) {
    if (read().accessToken !== refusedToken) return;
    renewal ??= renew(read().refreshToken).finally(() => {
      renewal = null;
    });
    await renewal;
  }

  async function tryTwice<Result>(call: (token: string) => Promise<Result>) {
    const { accessToken } = read();
    try {
      return await call(accessToken);
    } catch (error) {
      if (!hasCode(error, 'unauthorized')) throw error;
      await replace(accessToken);
      return call(read().accessToken);
    }
  }

  return {
    async withToken<Result>(call: (token: string) => Promise<Result>) {
      try {
        return await tryTwice(call);
      } catch (error) {
        if (endsSignIn(error)) onSignInEnded(error);
        throw error;
      }
    },
  };
}
