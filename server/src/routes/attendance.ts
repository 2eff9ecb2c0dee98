import * as attendance from '../controllers/attendance';
import { forStaff } from './route';

export const attendanceRoutes = [
  forStaff('post', '/attendance', attendance.arrive),
  forStaff('post', '/attendance/check-out', attendance.leave),
];
