import type { CallerContext } from '../../context';
import { notFound } from '../refusals';
import { selectNewsItem } from './queries';

export async function readNewsItem(
  { db, caller }: CallerContext,
  newsId: string,
) {
  const item = await selectNewsItem(db, caller, newsId);
  if (!item) throw notFound('news item');
  return item;
}
