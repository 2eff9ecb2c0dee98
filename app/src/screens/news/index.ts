export const newsScreens = {};
