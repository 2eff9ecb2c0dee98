import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import {
  notificationSchema,
  pushTokenSchema,
  readMarkSchema,
  unreadCountSchema,
} from '@rotalight/core/notifications/schemas';
import { markNotificationRead } from '../services/notifications/markNotificationRead';
import {
  countUnreadNotifications,
  selectNotifications,
  upsertPushToken,
} from '../services/notifications/queries';
import { controller } from './controller';

export const list = controller({
  summary: 'What the agency has decided for one, newest first',
  query: pageQuery,
  answer: pageOf(notificationSchema),
  handle: ({ db, caller }, { query }) =>
    selectNotifications(db, caller.userId, query),
});

export const countUnread = controller({
  summary: 'How many notifications one has not read',
  answer: unreadCountSchema,
  handle: ({ db, caller }) => countUnreadNotifications(db, caller.userId),
});

export const markRead = controller({
  summary: 'Mark a notification as read',
  params: idParams,
  body: readMarkSchema,
  handle: (context, { params, body }) =>
    markNotificationRead(context, params.id, body),
});

export const registerInstall = controller({
  summary: 'Register this install of the app, until it signs out',
  body: pushTokenSchema,
  handle: ({ db, caller }, { body }) => upsertPushToken(db, caller, body),
});
