export const profileLabels = {};
