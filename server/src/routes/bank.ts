import * as bank from '../controllers/bank';
import { forCoordinators, forStaff } from './route';

export const bankRoutes = [
  forStaff('get', '/profile/bank', bank.readOwn),
  forStaff('put', '/profile/bank', bank.changeOwn),
  forCoordinators('get', '/admin/bank-details', bank.listPending),
  forCoordinators('post', '/admin/bank-details/:id/review', bank.review),
  forCoordinators('post', '/admin/bank-details/:id/reveal', bank.reveal),
  forCoordinators('get', '/admin/staff/:id/bank', bank.readForWorker),
];
