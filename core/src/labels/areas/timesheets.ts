export const timesheetLabels = {
  'timesheets.toSign': 'To sign',
  'timesheets.signed': 'Signed',
  'timesheets.unsigned': '{Timesheets} to sign',
  'timesheets.empty': 'No {timesheets} yet',
  'timesheets.emptyHint':
    'When you finish your {shift}, it shows here to sign.',

  'timesheet.start': 'Start',
  'timesheet.end': 'End',
  'timesheet.break': 'Break in minutes',
  'timesheet.notes': 'Notes',
  'timesheet.signature': 'Type your name to confirm',
  'timesheet.signatureHint': 'Full name',
  'timesheet.submit': 'Submit {timesheet}',
  'timesheet.saved': '{Timesheet} signed',
  'timesheet.signedBy': 'Signed by',
  'timesheet.signedOn': 'Signed on',
  'timesheet.checkOutFirst': '{CheckOut} first',
  'timesheet.checkOutFirstHint': 'Your times are then filled in for you.',
  'timesheet.notYet': 'You can sign this once your {shift} has started.',
  'timesheet.noAttendance':
    'You did not {checkIn}, so these are the planned times. Your {agency} will see that.',
  'timesheet.rejectedBecause': 'Reason: {{reason}}',

  'timesheet.status.draft': 'Draft',
  'timesheet.status.submitted': 'Submitted',
  'timesheet.status.approved': 'Approved',
  'timesheet.status.rejected': 'Rejected',

  'invalid.minutes': 'Enter whole minutes, like 30.',
  'invalid.longBreak': 'A break can take half of the time at most.',
  'invalid.longHours': 'Claim 24 hours at most.',

  'error.already_submitted':
    'Your {agency} already has your {timesheet} for this {shift}.',
};
