export const scheduleScreens = {};
