export const safetyWrites = {};
