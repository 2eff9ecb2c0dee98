import * as imports from '../controllers/imports';
import { forCoordinators } from './route';

export const importRoutes = [
  forCoordinators('post', '/admin/imports/staff', imports.staff),
  forCoordinators('post', '/admin/imports/shifts', imports.shifts),
];
