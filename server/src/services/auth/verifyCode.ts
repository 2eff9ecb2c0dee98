import { ApiError } from '@rotalight/core/api/ApiError';
import type { CodeProof } from '@rotalight/core/auth/schemas';
import { addMinutes } from '@rotalight/core/time/dates';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import { suspended } from '../refusals';
import { CODE_LIFETIME_MIN, hashCode } from './codes';
import { selectAccounts, spendCode, tryNewestCode } from './queries';
import { startSession } from './startSession';

const MOST_WRONG_TRIES = 5;

function wrongCode() {
  const message = 'That code is wrong or has expired.';
  return new ApiError(401, { code: 'wrong_code', message });
}

async function chooseAccount(db: Db, { email, agencyId }: CodeProof) {
  const all = await selectAccounts(db, email);
  const meant = all.filter(
    ({ user }) => !agencyId || user.agencyId === agencyId,
  );
  if (meant.length === 0) throw wrongCode();

  const active = meant.filter(({ user }) => user.status === 'active');
  const [first] = active;
  if (!first) throw suspended();
  if (active.length === 1) return first.user;

  throw new ApiError(409, {
    code: 'choose_agency',
    message: 'This address belongs to several agencies. Send an agencyId.',
    agencies: active.map(({ user, agencyName }) => ({
      id: user.agencyId,
      name: agencyName,
    })),
  });
}

export async function verifyCode(context: Context, proof: CodeProof) {
  const { db, clock, settings } = context;
  const code = await tryNewestCode(db, {
    email: proof.email,
    hash: hashCode(settings, proof.email, proof.code),
    madeAfter: addMinutes(clock.now(), -CODE_LIFETIME_MIN),
    mostWrongTries: MOST_WRONG_TRIES,
  });
  if (!code?.isRight) throw wrongCode();

  const user = await chooseAccount(db, proof);
  if (!(await spendCode(db, code.id))) throw wrongCode();
  return startSession(context, user);
}
