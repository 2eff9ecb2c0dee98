/**
 * The names of things. Other labels use them as `{Shift}`, or as `{shift}` in
 * the middle of a sentence, so an agency renames each thing once.
 */
export const terms = {
  home: 'Home',
  schedule: 'Schedule',
  availability: 'Availability',
  shift: 'Shift',
  shifts: 'Shifts',
  site: 'Site',
  agency: 'Agency',
  checkpoint: 'Checkpoint',
  checkpoints: 'Checkpoints',
  welfareCheck: 'Welfare check',
  welfareChecks: 'Welfare checks',
  timesheet: 'Timesheet',
  timesheets: 'Timesheets',
  expense: 'Expense',
  expenses: 'Expenses',
  report: 'Report',
  reports: 'Reports',
  chat: 'Chat',
  news: 'News',
  notifications: 'Notifications',
  pay: 'Pay',
  payslip: 'Payslip',
  payslips: 'Payslips',
  invoice: 'Invoice',
  invoices: 'Invoices',
  profile: 'Profile',
  rightToWork: 'Right to work',
  bankDetails: 'Bank details',
  outbox: 'Outbox',
  checkIn: 'Check in',
  checkOut: 'Check out',
};

type Term = keyof typeof terms;

/** Renaming only one of a pair renames both. */
export const singularAndPlural: [Term, Term][] = [
  ['shift', 'shifts'],
  ['checkpoint', 'checkpoints'],
  ['welfareCheck', 'welfareChecks'],
  ['timesheet', 'timesheets'],
  ['expense', 'expenses'],
  ['report', 'reports'],
  ['payslip', 'payslips'],
  ['invoice', 'invoices'],
];
