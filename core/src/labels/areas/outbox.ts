export const outboxLabels = {};
