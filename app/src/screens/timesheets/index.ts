import { TimesheetScreen } from './TimesheetScreen';
import { TimesheetsScreen } from './TimesheetsScreen';

export const timesheetScreens = {
  Timesheets: TimesheetsScreen,
  Timesheet: TimesheetScreen,
};
