import * as requests from '../controllers/requests';
import { forCoordinators, forStaff } from './route';

export const requestRoutes = [
  forStaff('post', '/shifts/:id/release', requests.release),
  forStaff('post', '/requests/:id/cancel', requests.cancel),
  forCoordinators('get', '/admin/requests', requests.list),
  forCoordinators('post', '/admin/requests/:id/review', requests.review),
];
