import { z } from 'zod';
import { id, instant, shortText, text } from '../api/fields';

/** The body is Markdown. */
export const newsDraftSchema = z.object({ title: shortText, body: text });
export type NewsDraft = z.infer<typeof newsDraftSchema>;

export const newsItemSchema = newsDraftSchema.extend({
  id,
  /** Its place in the order of publishing. */
  position: z.string(),
  agencyId: id,
  publishedAt: instant,
  readAt: instant.nullable(),
});
export type NewsItem = z.infer<typeof newsItemSchema>;

export type Headline = Pick<NewsItem, 'id' | 'title'>;
