export const attendanceLabels = {
  'checkIn.opensAt': 'You can {checkIn} from {{time}}',
  'checkIn.opensOn': 'You can {checkIn} from {{time}} on {{day}}',
  'checkIn.locating': 'Finding your position',
  'checkIn.skipPosition': 'Carry on without it',
  'checkIn.outside': 'You seem to be {{distance}} from {{site}}',
  'checkIn.outsideHint':
    'You need to be within {{radius}}. Your phone is sure to {{accuracy}}. Try again, or give a reason.',
  'checkIn.denied': 'Location is off for this app',
  'checkIn.deniedHint': 'Allow it in settings and try again, or give a reason.',
  'checkIn.noFix': 'Your phone can’t find your position',
  'checkIn.noFixHint': 'Try again outdoors or by a window, or give a reason.',
  'checkIn.tryAgain': 'Try again',
  'checkIn.reason': 'Reason',
  'checkIn.reasonHint': 'Your {agency} will see this',
  'checkIn.withReason': '{CheckIn} anyway',
  'checkIn.done': 'You are checked in',
  'checkIn.queued': 'Queued. This is saved on your phone and will be sent.',
  'checkIn.refused': 'You are not checked in. {{why}}',

  'checkOut.title': '{CheckOut} now?',
  'checkOut.early':
    'Your {shift} runs until {{time}}. You can’t {checkIn} to it again.',
  'checkOut.done': 'You are checked out',

  'attendance.title': 'Attendance',
  'attendance.in': 'Checked in',
  'attendance.out': 'Checked out',
  'attendance.flag.outside': 'Outside the {site}',
  'attendance.flag.no_location': 'No position',
  'attendance.flag.mocked': 'Simulated position',
  'attendance.flag.clock': 'Phone’s clock corrected',
  'attendance.flag.shift_changed': '{Shift} had changed',

  'error.reason_required': 'Give a reason, as you are not at the {site}.',
  'error.outside_window':
    'You can {checkIn} from 30 minutes before the start until the end.',
};
