import * as news from '../controllers/news';
import { forCoordinators, forStaff } from './route';

export const newsRoutes = [
  forStaff('get', '/news', news.list),
  forStaff('get', '/news/unread', news.countUnread),
  forStaff('get', '/news/:id', news.read),
  forStaff('post', '/news/:id/read', news.markRead),
  forCoordinators('get', '/admin/news', news.list),
  forCoordinators('post', '/admin/news', news.publish),
  forCoordinators('delete', '/admin/news/:id', news.withdraw),
];
