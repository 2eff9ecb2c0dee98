import * as staff from '../controllers/staff';
import { forCoordinators } from './route';

export const staffRoutes = [
  forCoordinators('get', '/admin/staff', staff.list),
  forCoordinators('post', '/admin/staff', staff.inviteWorker),
  forCoordinators('patch', '/admin/staff/:id', staff.change),
  forCoordinators('post', '/admin/coordinators', staff.inviteCoordinator),
];
