import * as chat from '../controllers/chat';
import { forCoordinators, forStaff } from './route';

export const chatRoutes = [
  forStaff('get', '/conversations', chat.list),
  forStaff('get', '/conversations/:id/messages', chat.messages),
  forStaff('post', '/conversations/:id/messages', chat.send),
  forStaff('post', '/conversations/:id/read', chat.markRead),
  forCoordinators('get', '/admin/conversations', chat.list),
  forCoordinators('post', '/admin/conversations', chat.start),
  forCoordinators('get', '/admin/conversations/:id', chat.read),
  forCoordinators('get', '/admin/conversations/:id/messages', chat.messages),
  forCoordinators('post', '/admin/conversations/:id/messages', chat.send),
  forCoordinators('post', '/admin/conversations/:id/read', chat.markRead),
];
