import * as staff from '../controllers/staff';
import { forCoordinators } from './route';

export const staffRoutes = [
  forCoordinators('post', '/admin/staff', staff.invite),
  forCoordinators('patch', '/admin/staff/:id', staff.change),
];
