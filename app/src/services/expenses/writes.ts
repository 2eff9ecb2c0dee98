export const expenseWrites = {};
