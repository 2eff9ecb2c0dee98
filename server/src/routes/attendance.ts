import * as attendance from '../controllers/attendance';
import { forCoordinators, forStaff } from './route';

export const attendanceRoutes = [
  forStaff('post', '/attendance', attendance.arrive),
  forStaff('post', '/attendance/check-out', attendance.leave),
  forStaff('post', '/attendance/scan', attendance.scan),
  forCoordinators('post', '/admin/attendance/:id/check-out', attendance.end),
  forCoordinators('get', '/admin/today', attendance.today),
  forCoordinators('get', '/admin/today/shifts', attendance.listToday),
];
