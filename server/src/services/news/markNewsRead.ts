import type { ReadMark } from '@rotalight/core/notifications/schemas';
import type { CallerContext } from '../../context';
import { insertNewsReads } from './queries';
import { readNewsItem } from './readNewsItem';

export async function markNewsRead(
  context: CallerContext,
  newsId: string,
  mark: ReadMark,
) {
  const { db, clock, caller } = context;
  const { position } = await readNewsItem(context, newsId);
  await insertNewsReads(db, caller, { position, ...mark }, clock.now());
}
