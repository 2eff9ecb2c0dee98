import * as calendar from '../controllers/calendar';
import { forAnyone, forStaff } from './route';

export const calendarRoutes = [
  forStaff('get', '/calendar', calendar.read),
  forStaff('post', '/calendar', calendar.create),
  forStaff('delete', '/calendar', calendar.revoke),
  forAnyone('get', '/calendar/:token/shifts.ics', calendar.download),
];
