import * as sites from '../controllers/sites';
import { forCoordinators } from './route';

export const siteRoutes = [
  forCoordinators('get', '/admin/sites', sites.list),
  forCoordinators('post', '/admin/sites', sites.create),
  forCoordinators('put', '/admin/sites/:id', sites.change),
  forCoordinators('get', '/admin/sites/:id/checkpoints', sites.checkpoints),
  forCoordinators(
    'post',
    '/admin/sites/:id/checkpoints',
    sites.createCheckpoint,
  ),
  forCoordinators('delete', '/admin/checkpoints/:id', sites.removeCheckpoint),
];
