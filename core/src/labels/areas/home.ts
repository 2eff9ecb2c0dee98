export const homeLabels = {
  'home.noShifts': 'No upcoming {shifts}',
  'home.noShiftsHint': '{Shifts} that you take or are given will show here.',
  'home.comingUp': 'Coming up',
};
