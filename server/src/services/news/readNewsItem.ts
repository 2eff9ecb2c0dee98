import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { selectNewsItem } from './queries';

export function readNewsItem({ db, caller }: CallerContext, newsId: string) {
  return orNotFound('news item', selectNewsItem(db, caller, newsId));
}
