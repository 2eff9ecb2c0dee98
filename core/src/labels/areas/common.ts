export const commonLabels = {
  'action.back': 'Back',
  'action.cancel': 'Cancel',
  'action.clear': 'Clear {{field}}',
  'action.close': 'Close',
  'action.done': 'Done',
  'action.openMenu': 'Open the menu',
  'action.openSettings': 'Open settings',
  'action.retry': 'Retry',
  'action.seeAll': 'See all',

  'field.choose': 'Choose',
  'field.optional': 'Optional',

  'discard.title': 'Discard your changes?',
  'discard.message': 'What you entered here has not been saved.',
  'discard.confirm': 'Discard',

  'state.loading': 'Loading',
  'state.offline': 'Offline. Showing what is saved on this phone.',
  'state.offlineWaiting': 'Offline. {{n}} to send when you reconnect.',
  'state.waiting': '{{n}} waiting to be sent.',

  'unit.hours': '{{hours}} h',
  'unit.minutes': '{{minutes}} min',
  'unit.hoursAndMinutes': '{{hours}} h {{minutes}} min',
  'unit.metres': '{{n}} m',
  'unit.kilometres': '{{n}} km',

  'crash.title': 'Something went wrong',
  'crash.message': 'Anything waiting to be sent is still saved on this phone.',

  'error.unknown': 'Something went wrong. Try again.',
  'error.unreachable':
    'This needs a connection. Try again when you have signal.',
  'error.service_unavailable': 'The service is busy. Try again in a moment.',
  'error.too_many_requests': 'Too many tries. Wait a few minutes.',
  'error.not_found': 'This is no longer available.',
  'error.invalid': 'Some of this was not accepted. Check it and try again.',
  'error.storage_full':
    'This could not be saved, as your phone’s storage is full. Free some space and try again.',

  'invalid.required': 'Fill this in.',
  'invalid.textTooLong': 'Use 10,000 characters at most.',
  'invalid.nameTooLong': 'Use 200 characters at most.',
  'invalid.character': 'This holds a character that can’t be saved.',
  'invalid.email': 'Enter an e-mail address, like name@example.com.',
  'invalid.phone': 'Enter a phone number, like +44 7700 900123.',
  'invalid.date': 'Enter a date, like 2027-01-31.',
  'invalid.year': 'Use a year from 1900 to 2199.',
  'invalid.time': 'Enter a time, like 09:30.',
  'invalid.timeZone': 'Enter a time zone, like Europe/London.',
  'invalid.currency': 'Enter a currency’s three letters, like GBP.',
  'invalid.number': 'Enter a number, like 25.40.',
  'invalid.endsBefore': 'The end must come after the start.',
  'invalid.longRange': 'A range covers 400 days at most.',
  'invalid.reason': 'Give a reason.',
};
