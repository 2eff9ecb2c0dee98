import * as alerts from '../controllers/alerts';
import { forCoordinators } from './route';

export const alertRoutes = [
  forCoordinators('get', '/admin/alerts', alerts.list),
  forCoordinators('post', '/admin/alerts/:id/acknowledge', alerts.acknowledge),
];
