import * as reports from '../controllers/reports';
import { forCoordinators, forStaff } from './route';

export const reportRoutes = [
  forStaff('get', '/report-forms', reports.listFormsInUse),
  forStaff('post', '/reports', reports.submit),
  forStaff('get', '/reports', reports.listOwn),
  forStaff('get', '/reports/:id', reports.read),
  forCoordinators('get', '/admin/reports', reports.list),
  forCoordinators('get', '/admin/report-forms', reports.listForms),
  forCoordinators('post', '/admin/report-forms', reports.createForm),
  forCoordinators('put', '/admin/report-forms/:id', reports.replaceForm),
  forCoordinators('patch', '/admin/report-forms/:id', reports.withdrawForm),
];
