import * as welfare from '../controllers/welfare';
import { forStaff } from './route';

export const welfareRoutes = [
  forStaff('get', '/welfare', welfare.list),
  forStaff('post', '/welfare/:id/respond', welfare.respond),
  forStaff('post', '/welfare/:id/position', welfare.locate),
];
