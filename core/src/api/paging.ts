import { z } from 'zod';
import { daysBetween } from '../time/dates';
import { freeText, says } from './fields';
import { limits } from './limits';

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const pageQuery = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(limits.pageRows, `A page holds ${limits.pageRows} rows at most.`)
    .default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const searchQuery = pageQuery.extend({
  search: freeText
    .max(limits.nameCharacters, says('invalid.nameTooLong'))
    .optional(),
});
export type SearchQuery = z.infer<typeof searchQuery>;

/** For `superRefine`, on a query with `from` and `to` dates. */
export function checkDateRange(
  { from, to }: { from?: string; to?: string },
  context: z.RefinementCtx,
) {
  if (!from || !to) return;
  const days = daysBetween(from, to) + 1;
  if (days >= 1 && days <= limits.rangeDays) return;
  const { error } = says(days < 1 ? 'invalid.endsBefore' : 'invalid.longRange');
  context.addIssue({ code: 'custom', path: ['to'], message: error });
}
