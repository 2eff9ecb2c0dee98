export const scheduleLabels = {
  'schedule.empty': 'Nothing in your {schedule} yet',

  'error.unavailable': 'You are unavailable at that time',
};
