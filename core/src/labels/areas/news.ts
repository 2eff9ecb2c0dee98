export const newsLabels = {};
