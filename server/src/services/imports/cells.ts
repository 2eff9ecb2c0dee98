import type { Agency } from '@rotalight/core/agency/schemas';
import { says, timeOfDay } from '@rotalight/core/api/fields';
import {
  inCurrencyDecimals,
  isExactInCurrency,
} from '@rotalight/core/pay/money';
import { z } from 'zod';

/** A cell that `read` turns into a value, or into null with `advice` on why. */
export function cell<Value>(
  read: (typed: string) => Value | null | undefined,
  advice: string,
) {
  return z.string(says('invalid.required')).transform((typed, context) => {
    const value =
      typed.length > 320
        ? null
        : read(typed.toLowerCase().replace(/\s+/g, ' '));
    if (value !== null && value !== undefined) return value;
    context.addIssue({
      code: 'custom',
      message: `"${typed.slice(0, 60)}" ${advice}`,
    });
    return z.NEVER;
  });
}

/** One of a few values, each under the words that people use for it. */
export function wordCell<const Value>(meanings: [Value, ...string[]][]) {
  const choices = meanings.map(([, word]) => word).join(' or ');
  return cell(
    typed => meanings.find(([, ...words]) => words.includes(typed))?.[0],
    `should be ${choices}.`,
  );
}

export const yesNoCell = wordCell([
  [true, 'yes', 'y', 'true', '1', 'x'],
  [false, 'no', 'n', 'false', '0'],
]);

export const wholeNumberCell = cell(
  typed => (/^\d{1,6}([.,]0{1,2})?$/.test(typed) ? parseInt(typed) : null),
  'should be a whole number.',
);

/** 9:00, 09:00:00, 9.00, 0900 and 9 am are all 09:00. */
export const timeCell = cell(typed => {
  const [, hour, minute = '00', half] =
    /^(\d{1,2})(?:[:.h]?(\d\d)(?::00)?)? ?(?:([ap])\.?m\.?)?$/.exec(typed) ??
    [];
  if (!hour || Number(hour) > (half ? 12 : 24)) return null;
  const afternoon = half === 'p' ? 12 : 0;
  const hours = half ? (Number(hour) % 12) + afternoon : Number(hour) % 24;
  return timeOfDay.safeParse(`${String(hours).padStart(2, '0')}:${minute}`)
    .data;
}, 'should be a time, like 09:30.');

/** A decimal string from 12,50 or £1,234.50 or 1.234,50. A bare 1,234 could be either. */
export function amountCell({
  locale,
  currency,
}: Pick<Agency, 'locale' | 'currency'>) {
  const parts = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  }).formatToParts(10_000);
  const symbol =
    parts.find(part => part.type === 'currency')?.value ?? currency;
  const groupMark = parts.find(part => part.type === 'group')?.value;
  const example = inCurrencyDecimals({ amount: '1250', currency });

  return cell(typed => {
    const digits = typed
      .replace(currency.toLowerCase(), '')
      .replace(symbol.toLowerCase(), '')
      .trim();
    const [, whole, mark, fraction = '0'] =
      /^(\d{1,9}|\d{1,3}(?:[ '’]\d{3}){1,2})(?:([.,])(\d{1,3}))?$/.exec(
        digits,
      ) ??
      /^(\d{1,3}(?:,\d{3}){1,2})(\.)(\d{1,3})$/.exec(digits) ??
      /^(\d{1,3}(?:\.\d{3}){1,2})(,)(\d{1,3})$/.exec(digits) ??
      [];
    if (!whole || (mark === groupMark && fraction.length === 3)) return null;

    const money = {
      amount: `${whole.replace(/\D/g, '')}.${fraction}`,
      currency,
    };
    return isExactInCurrency(money) ? inCurrencyDecimals(money) : null;
  }, `should be an amount in ${currency}, like ${example}.`);
}
