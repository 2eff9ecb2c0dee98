import * as profile from '../controllers/profile';
import { forCoordinators, forStaff } from './route';

export const profileRoutes = [
  forStaff('get', '/profile', profile.readOwn),
  forStaff('put', '/profile', profile.changeOwn),
  forStaff('put', '/profile/items/:id', profile.putItem),
  forStaff('delete', '/profile/items/:id', profile.removeItem),
  forCoordinators('get', '/admin/staff/:id/profile', profile.readForWorker),
];
