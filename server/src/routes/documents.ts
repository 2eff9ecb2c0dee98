import * as documents from '../controllers/documents';
import { forCoordinators, forStaff } from './route';

export const documentRoutes = [
  forStaff('get', '/profile/documents', documents.listOwn),
  forStaff('post', '/profile/documents', documents.add),
  forCoordinators('get', '/admin/documents', documents.listPending),
  forCoordinators('post', '/admin/documents/:id/review', documents.review),
  forCoordinators('get', '/admin/staff/:id/documents', documents.listForWorker),
  forCoordinators('get', '/admin/expiring', documents.expiring),
];
