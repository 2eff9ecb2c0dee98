import type { NewsDraft, NewsItem } from '@rotalight/core/news/schemas';
import { recordFrom, type Client } from './client';

export function aNewsItem(
  { coordinator }: { coordinator: Client },
  draft?: Partial<NewsDraft>,
) {
  return recordFrom<NewsItem>(
    coordinator.post('/admin/news', {
      title: 'New uniforms',
      body: 'Collect yours from the office.',
      ...draft,
    }),
  );
}
