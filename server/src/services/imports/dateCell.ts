import { date } from '@rotalight/core/api/fields';
import { cell } from './cells';

type Part = 'year' | 'month' | 'day';

function partsInOrder(locale: string): string[] {
  return new Intl.DateTimeFormat(locale)
    .formatToParts(0)
    .map(part => part.type)
    .filter(type => type !== 'literal');
}

function monthNames(locale: string): string[] {
  const format = new Intl.DateTimeFormat(locale, {
    month: 'long',
    timeZone: 'UTC',
  });
  return Array.from({ length: 12 }, (_, month) =>
    format.format(Date.UTC(2000, month)).toLowerCase(),
  );
}

/** A date that is ISO, has its month in words, or is in the locale's order. */
export function dateCell(locale: string) {
  const localOrder = partsInOrder(locale);
  const names = [...monthNames(locale), ...monthNames('en')];

  function namedMonth(typed: string) {
    const words = typed.match(/\p{L}{3,}/gu) ?? [];
    const index = names.findIndex(name =>
      words.some(word => name.startsWith(word)),
    );
    return index < 0 ? undefined : String((index % 12) + 1);
  }

  return cell(
    typed => {
      // A spreadsheet may write a date as its midnight.
      const bare = typed
        .replace(/[ t]0?0:00(:00)?(\.0+)?z?$/, '')
        .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
      const numbers = bare.match(/\d+/g) ?? [];
      const month = namedMonth(bare);

      const yearLast = month ? ['day', 'year'] : localOrder;
      const yearFirst = month ? ['year', 'day'] : ['year', 'month', 'day'];
      const order = numbers[0]?.length === 4 ? yearFirst : yearLast;
      if (numbers.length !== order.length) return null;

      const part = (name: Part) =>
        (numbers[order.indexOf(name)] ?? month ?? '').padStart(2, '0');
      return date.safeParse(
        `${part('year').padStart(4, '20')}-${part('month')}-${part('day')}`,
      ).data;
    },
    `should be a date, like 2027-01-31 or as ${localOrder.join('/')}.`,
  );
}
