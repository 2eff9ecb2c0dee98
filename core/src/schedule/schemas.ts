import { z } from 'zod';

/** `url` is null while the worker has no link. */
export const calendarFeedSchema = z.object({ url: z.url().nullable() });
export type CalendarFeed = z.infer<typeof calendarFeedSchema>;
