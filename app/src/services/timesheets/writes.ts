export const timesheetWrites = {};
