export const timesheetLabels = {};
