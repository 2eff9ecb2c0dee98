import Big from 'big.js';
import { z } from 'zod';
import { currency, decimal, says } from '../api/fields';

const MOST_CLAIMED = 10_000;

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

/** The amount with as many decimals as its currency has: 25.40, 1.234 or 500. */
export function inCurrencyDecimals(money: Money): string {
  const { maximumFractionDigits } = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: money.currency,
  }).resolvedOptions();
  return new Big(money.amount).toFixed(maximumFractionDigits);
}

/** Refuses an amount that its currency could only hold by rounding. */
export const fitsCurrency = z.refine<Money>(
  money => new Big(money.amount).eq(inCurrencyDecimals(money)),
  {
    path: ['amount'],
    ...says('invalid.amountDecimals'),
    when: ({ value }) => moneySchema.safeParse(value).success,
  },
);
