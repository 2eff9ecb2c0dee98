import { ApiError } from '@rotalight/core/api/ApiError';
import { addMinutes } from '@rotalight/core/time/dates';
import type { Context } from '../../context';
import { CODE_LIFETIME_MIN, hashCode, makeCode } from './codes';
import {
  countCodesSince,
  deleteCodesBefore,
  insertCode,
  lockAddress,
  selectAccounts,
} from './queries';

const MOST_CODES = 5;
const WINDOW_MIN = 15;

export async function sendCode(context: Context, email: string) {
  const { db, clock, settings, mailer, log } = context;
  const now = clock.now();
  const windowStart = addMinutes(now, -WINDOW_MIN);
  const code = makeCode();

  await deleteCodesBefore(db, windowStart);
  await db.transaction(async tx => {
    await lockAddress(tx, email);
    if ((await countCodesSince(tx, email, windowStart)) >= MOST_CODES) {
      const message = `An address is sent ${MOST_CODES} codes in ${WINDOW_MIN} minutes at most.`;
      throw new ApiError(429, { code: 'too_many_codes', message });
    }
    await insertCode(tx, email, hashCode(settings, email, code), now);
  });

  const accounts = await selectAccounts(db, email);
  if (accounts.length === 0) return;
  // Not awaited, or the delay would tell who works here. Not queued, or the
  // code would sit in the database unhashed.
  mailer
    .send({
      to: email,
      subject: `${code} is your Rotalight code`,
      text: `Your Rotalight code is ${code}. It works once, for ${CODE_LIFETIME_MIN} minutes.\n\nIf you didn't ask for it, you can ignore this e-mail.`,
    })
    .catch((error: unknown) => log.error('A sign-in code was not sent', error));
}
