import type { Tokens } from '@rotalight/core/auth/schemas';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { JsonWebTokenError, sign, verify } from 'jsonwebtoken';
import type { Context } from '../../context';
import { unauthorized } from '../refusals';
import type { Session } from './queries';

export const LIFETIME_MIN = { access: 15, refresh: 90 * 24 * 60 };

type Use = keyof typeof LIFETIME_MIN;
type Signer = Pick<Context, 'settings' | 'clock'>;

function secondsNow({ clock }: Signer): number {
  return Math.floor(clock.now().getTime() / SECOND_MS);
}

export function signTokens(signer: Signer, session: Session): Tokens {
  const signFor = (use: Use) =>
    sign({ ...session, iat: secondsNow(signer) }, signer.settings.JWT_SECRET, {
      audience: use,
      expiresIn: LIFETIME_MIN[use] * 60,
    });
  return { accessToken: signFor('access'), refreshToken: signFor('refresh') };
}

export function readToken(signer: Signer, token: unknown, use: Use) {
  if (typeof token !== 'string') throw unauthorized();
  try {
    return verify(token, signer.settings.JWT_SECRET, {
      algorithms: ['HS256'],
      audience: use,
      clockTimestamp: secondsNow(signer),
    }) as Session & { exp: number };
  } catch (error) {
    // A token whose payload isn't JSON fails before its signature is checked.
    const isBadToken =
      error instanceof JsonWebTokenError || error instanceof SyntaxError;
    throw isBadToken ? unauthorized() : error;
  }
}
