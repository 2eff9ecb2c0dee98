import Big from 'big.js';
import { z } from 'zod';
import { currency, decimal, says } from '../api/fields';

const MOST_CLAIMED = 10_000;
const USUAL_DECIMALS = 2;

export const moneySchema = z.object({
  amount: decimal
    .refine(amount => new Big(amount).gt(0), says('invalid.amountTooSmall'))
    .refine(
      amount => new Big(amount).lte(MOST_CLAIMED),
      says('invalid.amountTooLarge'),
    ),
  currency,
});
type Money = z.infer<typeof moneySchema>;

function decimalsOf(code: string): number {
  const format = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: code,
  });
  return format.resolvedOptions().maximumFractionDigits ?? USUAL_DECIMALS;
}

/** The amount with as many decimals as its currency has: 25.40, 1.234 or 500. */
export function inCurrencyDecimals(money: Money): string {
  return new Big(money.amount).toFixed(decimalsOf(money.currency));
}

function needsRounding(money: Money): boolean {
  return !new Big(money.amount).eq(inCurrencyDecimals(money));
}

/** Whoever types 1,200 pounds doesn't mean 1.20. */
function looksLikeThousands(money: Money): boolean {
  return (
    /\.\d{3}$/.test(money.amount) &&
    decimalsOf(money.currency) <= USUAL_DECIMALS
  );
}

export const fitsCurrency = z.refine<Money>(
  money => !needsRounding(money) && !looksLikeThousands(money),
  {
    path: ['amount'],
    ...says('invalid.amountDecimals'),
    when: ({ value }) => moneySchema.safeParse(value).success,
  },
);
