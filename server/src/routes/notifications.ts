import * as notifications from '../controllers/notifications';
import { forStaff } from './route';

export const notificationRoutes = [
  forStaff('get', '/notifications', notifications.list),
  forStaff('get', '/notifications/unread', notifications.countUnread),
  forStaff('post', '/notifications/:id/read', notifications.markRead),
  forStaff('put', '/push-token', notifications.registerInstall),
];
