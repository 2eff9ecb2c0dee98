import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import { newsDraftSchema, newsItemSchema } from '@rotalight/core/news/schemas';
import {
  readMarkSchema,
  unreadCountSchema,
} from '@rotalight/core/notifications/schemas';
import { markNewsRead } from '../services/news/markNewsRead';
import { publishNews } from '../services/news/publishNews';
import { countUnreadNews, selectNews } from '../services/news/queries';
import { readNewsItem } from '../services/news/readNewsItem';
import { withdrawNews } from '../services/news/withdrawNews';
import { controller } from './controller';

export const list = controller({
  summary: 'The agency’s news, newest first',
  query: pageQuery,
  answer: pageOf(newsItemSchema),
  handle: ({ db, caller }, { query }) => selectNews(db, caller, query),
});

export const countUnread = controller({
  summary: 'How many news items one has not read',
  answer: unreadCountSchema,
  handle: ({ db, caller }) => countUnreadNews(db, caller),
});

export const read = controller({
  summary: 'One news item',
  params: idParams,
  answer: newsItemSchema,
  handle: (context, { params }) => readNewsItem(context, params.id),
});

export const markRead = controller({
  summary: 'Mark a news item as read',
  params: idParams,
  body: readMarkSchema,
  handle: (context, { params, body }) => markNewsRead(context, params.id, body),
});

export const publish = controller({
  summary: 'Publish a news item to all staff',
  body: newsDraftSchema,
  answer: newsItemSchema,
  handle: (context, { body }) => publishNews(context, body),
});

export const withdraw = controller({
  summary: 'Take a news item off every phone',
  params: idParams,
  handle: (context, { params }) => withdrawNews(context, params.id),
});
