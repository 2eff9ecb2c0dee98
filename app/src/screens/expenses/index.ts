export const expenseScreens = {};
