import * as availability from '../controllers/availability';
import { forStaff } from './route';

export const availabilityRoutes = [
  forStaff('get', '/availability', availability.list),
  forStaff('get', '/availability/blocks', availability.listBlocks),
  forStaff('post', '/availability', availability.add),
  forStaff('put', '/availability/:id', availability.change),
  forStaff('delete', '/availability/:id', availability.remove),
  forStaff('put', '/availability/:id/days/:date', availability.changeOneDay),
  forStaff('delete', '/availability/:id/days/:date', availability.removeOneDay),
];
