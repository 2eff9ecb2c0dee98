export const scheduleLabels = {
  'schedule.empty': 'Nothing in your {schedule} yet',

  'error.unavailable': 'You are unavailable at that time',

  'invalid.sameTimes': 'The end must differ from the start.',
  'invalid.repeatEndsBefore': 'A repeat can’t end before its first day.',
  'invalid.longerThanRepeat': 'These dates run into their own repeat.',
};
