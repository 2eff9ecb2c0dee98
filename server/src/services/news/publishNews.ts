import type { NewsDraft } from '@rotalight/core/news/schemas';
import type { CallerContext } from '../../context';
import { insertNews } from './queries';

export async function publishNews(
  { db, clock, live, caller }: CallerContext,
  draft: NewsDraft,
) {
  const item = await insertNews(db, caller, draft, clock.now());
  const { id, title } = item;
  live.staff(caller.agencyId).emit('news.published', { id, title });
  return item;
}
