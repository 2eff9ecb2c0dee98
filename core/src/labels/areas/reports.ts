export const reportLabels = {};
