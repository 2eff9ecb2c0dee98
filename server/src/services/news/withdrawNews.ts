import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { deleteNews } from './queries';

export async function withdrawNews(
  { db, live, caller }: CallerContext,
  newsId: string,
) {
  if (!(await deleteNews(db, caller.agencyId, newsId)))
    throw notFound('news item');
  live.staff(caller.agencyId).emit('news.withdrawn');
}
