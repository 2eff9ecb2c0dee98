export const reportWrites = {};
