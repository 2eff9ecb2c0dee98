import * as pay from '../controllers/pay';
import { forCoordinators, forStaff } from './route';

export const payRoutes = [
  forStaff('get', '/pay', pay.listOwn),
  forCoordinators('get', '/admin/pay', pay.listForAgency),
  forCoordinators('get', '/admin/invoices/due', pay.listDue),
  forCoordinators('post', '/admin/invoices', pay.issue),
  forCoordinators('post', '/admin/pay-runs/preview', pay.previewRun),
  forCoordinators('post', '/admin/pay-runs', pay.addRun),
  forCoordinators('delete', '/admin/payslips/:id', pay.remove),
];
