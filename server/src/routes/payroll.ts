import * as payroll from '../controllers/payroll';
import { forCoordinators } from './route';

export const payrollRoutes = [
  forCoordinators('get', '/admin/payroll/waiting', payroll.countWaiting),
  forCoordinators('get', '/admin/payroll/exports', payroll.listExports),
  forCoordinators('post', '/admin/payroll/exports', payroll.createExport),
  forCoordinators(
    'get',
    '/admin/payroll/exports/:id/csv',
    payroll.downloadExport,
  ),
  forCoordinators('post', '/admin/payroll/exports/:id/paid', payroll.markPaid),
];
