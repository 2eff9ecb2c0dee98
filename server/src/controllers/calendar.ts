import { shortText } from '@rotalight/core/api/fields';
import { calendarFeedSchema } from '@rotalight/core/schedule/schemas';
import { z } from 'zod';
import { createFeedLink, readFeedLink } from '../services/calendar/feedLink';
import { deleteFeed } from '../services/calendar/queries';
import { writeFeed } from '../services/calendar/writeFeed';
import { controller, publicController } from './controller';

export const read = controller({
  summary: 'One’s private iCalendar link, if there is one',
  answer: calendarFeedSchema,
  handle: readFeedLink,
});

export const create = controller({
  summary: 'Make one’s private iCalendar link, unless there is one',
  answer: calendarFeedSchema,
  handle: createFeedLink,
});

export const revoke = controller({
  summary: 'Stop one’s iCalendar link working, for good',
  handle: ({ db, caller }) => deleteFeed(db, caller.userId),
});

export const download = publicController({
  summary: 'A worker’s shifts as iCalendar, for whoever has the link',
  params: z.object({ token: shortText }),
  sends: 'text/calendar',
  async handle(context, { params, response }) {
    const feed = await writeFeed(context, params.token);
    response.type('text/calendar').send(feed);
  },
});
