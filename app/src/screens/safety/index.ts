export const safetyScreens = {};
