import * as agency from '../controllers/agency';
import { forCoordinators, forSignedIn } from './route';

export const agencyRoutes = [
  forSignedIn('get', '/config', agency.read),
  forCoordinators('patch', '/admin/config', agency.change),
];
