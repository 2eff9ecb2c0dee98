import * as sites from '../controllers/sites';
import { forCoordinators } from './route';

export const siteRoutes = [
  forCoordinators('post', '/admin/sites', sites.create),
  forCoordinators(
    'post',
    '/admin/sites/:id/checkpoints',
    sites.createCheckpoint,
  ),
];
