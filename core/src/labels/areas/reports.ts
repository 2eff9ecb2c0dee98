export const reportLabels = {
  'report.new': 'New {report}',
  'report.yours': 'Your {reports}',
  'report.none': 'No {reports} yet',
  'report.noneHint': 'Each form that you fill in is kept here.',
  'report.noForms': 'Your {agency} has no forms to fill in.',
  'report.withdrawn': 'Your {agency} no longer uses this form.',

  'report.optionalField': '{{label}} (optional)',
  'report.yes': 'Yes',
  'report.no': 'No',
  'report.noAnswer': 'Not answered',
  'report.attachments': 'Attachments',
  'report.submit': 'Submit {report}',
  'report.submitted': 'Submitted',

  'invalid.yesOrNo': 'Choose yes or no.',
  'invalid.option': 'Choose one of the options.',
};
