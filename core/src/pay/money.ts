import Big from 'big.js';

// An amount is given its currency's decimals as it comes in, and is stored so.
// Whatever is worked out from it is rounded to as many.

export type Money = { amount: string; currency: string };

const USUAL_DECIMALS = 2;
const decimalsByCurrency = new Map<string, number>();

/** Making a format is slow, so each currency is asked about once. */
function decimalsOf(currency: string): number {
  const decimals =
    decimalsByCurrency.get(currency) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
    }).resolvedOptions().maximumFractionDigits ??
    USUAL_DECIMALS;
  decimalsByCurrency.set(currency, decimals);
  return decimals;
}

export function decimalsIn(amount: string): number {
  return amount.split('.')[1]?.length ?? 0;
}

/** The amount with as many decimals as its currency has: 25.40, 1.234 or 500. */
export function inCurrencyDecimals({ amount, currency }: Money): string {
  return new Big(amount).toFixed(decimalsOf(currency));
}

/** Whoever types 1,200 pounds doesn't mean 1.20. */
function looksLikeThousands({ amount, currency }: Money): boolean {
  return decimalsIn(amount) === 3 && decimalsOf(currency) <= USUAL_DECIMALS;
}

/** Whether it can be given its currency's decimals and still mean the same. */
export function isExactInCurrency(money: Money): boolean {
  return (
    new Big(money.amount).eq(inCurrencyDecimals(money)) &&
    !looksLikeThousands(money)
  );
}

export function sumOf(amounts: string[]): string {
  return amounts
    .reduce((sum, amount) => sum.plus(amount), new Big(0))
    .toFixed(Math.max(0, ...amounts.map(decimalsIn)));
}
