import type { Page } from '@rotalight/core/api/paging';
import type { z } from 'zod';
import { invalidFields } from '../services/refusals';

// A cursor is the sort key of the last row that was sent, so a page costs the
// same however deep it lies. A statement asks for one row more than the limit.

export function readCursor<Key>(
  cursor: string | undefined,
  key: z.ZodType<Key>,
) {
  if (!cursor) return null;
  const values = cursor
    .split('.')
    .map(value => Buffer.from(value, 'base64url').toString());
  const result = key.safeParse(values);
  if (result.success) return result.data;
  throw invalidFields({ cursor: 'Use a nextCursor from this list.' });
}

export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => string[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (!last || rows.length <= limit) return { items, nextCursor: null };

  const values = keyOf(last).map(value =>
    Buffer.from(value).toString('base64url'),
  );
  return { items, nextCursor: values.join('.') };
}
