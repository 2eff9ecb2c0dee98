export const passkeyLabels = {};
