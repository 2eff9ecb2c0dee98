export const timesheetScreens = {};
