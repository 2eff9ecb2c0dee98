export const attendanceLabels = {
  'checkIn.opensAt': 'You can {checkIn} from {{time}}',
  'checkIn.opensOn': 'You can {checkIn} from {{time}} on {{day}}',
  'checkIn.locating': 'Finding your position',
  'checkIn.skipPosition': 'Carry on without it',
  'checkIn.outside': 'You seem to be {{distance}} from {{site}}',
  'checkIn.outsideHint':
    'You need to be within {{radius}}. Your position is accurate to {{accuracy}}. Try again, or give a reason.',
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
    'Your {shift} runs until {{time}}. You won’t be able to {checkIn} again.',
  'checkOut.done': 'You are checked out',

  'attendance.title': 'Attendance',
  'attendance.in': 'Checked in',
  'attendance.out': 'Checked out',
  'attendance.outByAgency': 'Checked out by your {agency}',
  'attendance.flag.outside': 'Outside the {site}',
  'attendance.flag.no_location': 'No position',
  'attendance.flag.mocked': 'Simulated position',
  'attendance.flag.clock': 'Phone’s clock corrected',
  'attendance.flag.shift_changed': '{Shift} had changed',

  'checkpoints.progress': '{{scanned}} of {{total}}',
  'checkpoints.scannedAt': '{{label}}, scanned at {{time}}',
  'checkpoints.notScanned': '{{label}}, not scanned',

  'scan.action': 'Scan {checkpoint}',
  'scan.hint': 'Point the camera at the {checkpoint}’s QR code.',
  'scan.done': '{{label}} scanned',
  'scan.torchOn': 'Turn the torch on',
  'scan.torchOff': 'Turn the torch off',
  'scan.denied': 'The camera is off for this app',
  'scan.deniedHint': 'Allow it in settings to scan {checkpoints}.',
  'scan.broken': 'The camera has stopped',
  'scan.brokenHint': 'Close any other app that is using it, and try again.',

  'error.wrong_checkpoint': 'Wrong {checkpoint}',
  'error.not_checked_in': 'You are not checked in.',
  'error.reason_required': 'Give a reason, as you are not at the {site}.',
  'error.already_worked':
    'You are not checked in, and nobody is watching. You worked this {shift} at its old time, so ask your {agency} to add it again.',
  'error.outside_window':
    'You can {checkIn} from 30 minutes before the start until the end.',
};
