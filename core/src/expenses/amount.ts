import Big from 'big.js';
import { z } from 'zod';
import { currency, decimal, says } from '../api/fields';
import { isExactInCurrency, type Money } from '../pay/money';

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

export const fitsCurrency = z.refine<Money>(isExactInCurrency, {
  path: ['amount'],
  ...says('invalid.amountDecimals'),
  when: ({ value }) => moneySchema.safeParse(value).success,
});
