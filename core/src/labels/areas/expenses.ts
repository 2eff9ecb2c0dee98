export const expenseLabels = {};
