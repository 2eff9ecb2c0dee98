export const payLabels = {};
