export const chatWrites = {};
