import { createStackScreen } from '@react-navigation/stack';
import { CheckInScreen } from '../screens/attendance/CheckInScreen';
import { ScanScreen } from '../screens/attendance/ScanScreen';
import { ThreadScreen } from '../screens/chat/ThreadScreen';
import { ExpenseFormScreen } from '../screens/expenses/ExpenseFormScreen';
import { ExpenseScreen } from '../screens/expenses/ExpenseScreen';
import { ExpensesScreen } from '../screens/expenses/ExpensesScreen';
import { FileScreen } from '../screens/files/FileScreen';
import { NewsItemScreen } from '../screens/news/NewsItemScreen';
import { NewsScreen } from '../screens/news/NewsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OutboxScreen } from '../screens/outbox/OutboxScreen';
import { PayDocumentScreen } from '../screens/pay/PayDocumentScreen';
import { PayScreen } from '../screens/pay/PayScreen';
import { BankDetailsScreen } from '../screens/profile/BankDetailsScreen';
import { BankFormScreen } from '../screens/profile/BankFormScreen';
import { DocumentFormScreen } from '../screens/profile/DocumentFormScreen';
import { DocumentScreen } from '../screens/profile/DocumentScreen';
import { DocumentsScreen } from '../screens/profile/DocumentsScreen';
import { PasskeysScreen } from '../screens/profile/PasskeysScreen';
import { PersonalDetailsScreen } from '../screens/profile/PersonalDetailsScreen';
import { ProfileItemFormScreen } from '../screens/profile/ProfileItemFormScreen';
import { ProfileItemsScreen } from '../screens/profile/ProfileItemsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ReportFormScreen } from '../screens/reports/ReportFormScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { AvailabilityScreen } from '../screens/schedule/AvailabilityScreen';
import { CalendarFeedScreen } from '../screens/schedule/CalendarFeedScreen';
import { ReleaseScreen } from '../screens/shifts/ReleaseScreen';
import { ShiftScreen } from '../screens/shifts/ShiftScreen';
import { TimesheetScreen } from '../screens/timesheets/TimesheetScreen';
import { TimesheetsScreen } from '../screens/timesheets/TimesheetsScreen';
import { MenuDrawer } from './MenuDrawer';

/** The app opens on the first, which holds the tabs. */
export const screens = {
  Main: MenuDrawer,
  Shift: ShiftScreen,
  Release: ReleaseScreen,
  CheckIn: CheckInScreen,
  Scan: ScanScreen,
  CalendarFeed: CalendarFeedScreen,
  Timesheets: TimesheetsScreen,
  Timesheet: TimesheetScreen,
  Expenses: ExpensesScreen,
  Expense: ExpenseScreen,
  ExpenseForm: ExpenseFormScreen,
  Reports: ReportsScreen,
  Report: ReportScreen,
  ReportForm: ReportFormScreen,
  Outbox: OutboxScreen,
  News: NewsScreen,
  NewsItem: NewsItemScreen,
  Notifications: NotificationsScreen,
  Pay: PayScreen,
  PayDocument: PayDocumentScreen,
  Profile: ProfileScreen,
  PersonalDetails: PersonalDetailsScreen,
  ProfileItems: ProfileItemsScreen,
  ProfileItemForm: ProfileItemFormScreen,
  Documents: DocumentsScreen,
  Document: DocumentScreen,
  DocumentForm: DocumentFormScreen,
  BankDetails: BankDetailsScreen,
  BankForm: BankFormScreen,
  Passkeys: PasskeysScreen,
  File: FileScreen,
  Availability: createStackScreen({
    screen: AvailabilityScreen,
    options: { presentation: 'transparentModal' },
  }),
  Thread: createStackScreen({
    screen: ThreadScreen,
    // Another conversation opens over this one, and so leaves its draft alone.
    getId: ({ params }) => params.conversationId,
  }),
};
