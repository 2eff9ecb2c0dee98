import * as shifts from '../controllers/shifts';
import { forCoordinators, forStaff } from './route';

export const shiftRoutes = [
  forStaff('get', '/shifts', shifts.list),
  forStaff('get', '/shifts/:id', shifts.read),
  forStaff('post', '/shifts/:id/accept', shifts.accept),
  forCoordinators('post', '/admin/shifts', shifts.create),
];
