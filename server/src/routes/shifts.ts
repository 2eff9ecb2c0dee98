import * as rota from '../controllers/rota';
import * as shifts from '../controllers/shifts';
import { forCoordinators, forStaff } from './route';

export const shiftRoutes = [
  forStaff('get', '/shifts', shifts.list),
  forStaff('get', '/shifts/filters', shifts.listFilters),
  forStaff('get', '/shifts/:id', shifts.read),
  forStaff('post', '/shifts/:id/accept', shifts.accept),
  forCoordinators('get', '/admin/shifts', rota.list),
  forCoordinators('get', '/admin/shifts/days', rota.listDays),
  forCoordinators('post', '/admin/shifts', rota.create),
  forCoordinators('post', '/admin/shifts/series', rota.createMany),
  forCoordinators('patch', '/admin/shifts/:id', rota.change),
  forCoordinators('get', '/admin/shifts/:id/candidates', rota.candidates),
  forCoordinators('post', '/admin/shifts/:id/assign', rota.assign),
  forCoordinators('post', '/admin/shifts/:id/cancel', rota.cancel),
];
