import {
  inCurrencyDecimals,
  isExactInCurrency,
} from '@rotalight/core/pay/money';
import { invalidFields } from '../refusals';

/** The rate as it is stored, with as many decimals as its currency has. */
export function rateIn(currency: string, amount: string): string {
  if (!isExactInCurrency({ amount, currency })) {
    throw invalidFields({
      payRate: `This has more decimals than ${currency} does.`,
    });
  }
  return inCurrencyDecimals({ amount, currency });
}
