import { id } from '@rotalight/core/api/fields';
import { occurrencesOf } from '@rotalight/core/availability/occurrences';
import type { OccurrenceQuery } from '@rotalight/core/availability/schemas';
import { addDays, toMs } from '@rotalight/core/time/dates';
import { z } from 'zod';
import type { CallerContext } from '../../context';
import { readCursor, toPage } from '../../database/paging';
import { selectBlocksReaching } from './queries';

const sortKey = z.tuple([z.iso.datetime().transform(toMs), id]);

export async function listOccurrences(
  { db, caller }: CallerContext,
  query: OccurrenceQuery,
) {
  const [afterMs, afterId] = readCursor(query.cursor, sortKey) ?? [
    -Infinity,
    '',
  ];
  // The night before may run into the first day.
  const blocks = await selectBlocksReaching(db, caller.userId, {
    from: addDays(query.from, -1),
    to: query.to,
  });
  const occurrences = occurrencesOf(blocks, query)
    .filter(each =>
      each.startMs === afterMs ? each.id > afterId : each.startMs > afterMs,
    )
    .slice(0, query.limit + 1)
    .map(({ startMs, endMs, ...block }) => ({
      ...block,
      startAt: new Date(startMs).toISOString(),
      endAt: new Date(endMs).toISOString(),
    }));
  return toPage(occurrences, query.limit, each => [each.startAt, each.id]);
}
