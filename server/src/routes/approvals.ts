import * as approvals from '../controllers/approvals';
import { forCoordinators } from './route';

export const approvalRoutes = [
  forCoordinators('get', '/admin/approvals', approvals.count),
];
