import * as timesheets from '../controllers/timesheets';
import { forCoordinators, forStaff } from './route';

export const timesheetRoutes = [
  forStaff('get', '/timesheets', timesheets.list),
  forStaff('get', '/timesheets/unsigned', timesheets.listUnsigned),
  forStaff('post', '/timesheets', timesheets.submit),
  forCoordinators('get', '/admin/timesheets', timesheets.listForAgency),
  forCoordinators('post', '/admin/timesheets/approve', timesheets.approveMany),
  forCoordinators('post', '/admin/timesheets/:id/review', timesheets.review),
];
