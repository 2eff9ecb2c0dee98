export const safetyLabels = {};
