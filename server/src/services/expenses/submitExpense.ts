import { says } from '@rotalight/core/api/fields';
import type { NewExpense } from '@rotalight/core/expenses/schemas';
import { inCurrencyDecimals } from '@rotalight/core/pay/money';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import { z } from 'zod';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { requireOwnFiles } from '../files/requireOwnFiles';
import { parseInput } from '../parseInput';
import { idTaken } from '../refusals';
import { requireEverHeld } from '../shifts/requireEverHeld';
import { insertExpense, selectOwnExpense } from './queries';

// The phone's engine has no list of currencies, so only the server can check.
const knownCurrency = z.enum(
  Intl.supportedValuesOf('currency'),
  says('invalid.currency'),
);

async function checkClaim({ db, caller }: CallerContext, claim: NewExpense) {
  const { config } = await selectAgency(db, caller.agencyId);
  const category = z.enum(config.expenseCategories, says('invalid.category'));
  parseInput(z.object({ category, currency: knownCurrency }), claim);

  await requireOwnFiles(db, caller.userId, [claim.receiptFileId]);
  if (claim.shiftId) await requireEverHeld(db, caller.userId, claim.shiftId);
}

export async function submitExpense(context: CallerContext, write: NewExpense) {
  const { db, clock, caller, clockAheadMs } = context;
  const first = await selectOwnExpense(db, caller.userId, write.id);
  if (first) return first;

  await checkClaim(context, write);
  await insertExpense(
    db,
    caller,
    { ...write, amount: inCurrencyDecimals(write) },
    correctDeviceTime(write.at, clockAheadMs, clock.now()),
  );

  const stored = await selectOwnExpense(db, caller.userId, write.id);
  if (!stored) throw idTaken();
  return stored;
}
