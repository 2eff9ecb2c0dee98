import { ReportFormScreen } from './ReportFormScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

export const reportScreens = {
  Reports: ReportsScreen,
  Report: ReportScreen,
  ReportForm: ReportFormScreen,
};
