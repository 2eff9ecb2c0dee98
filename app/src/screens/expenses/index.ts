import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpenseScreen } from './ExpenseScreen';
import { ExpensesScreen } from './ExpensesScreen';

export const expenseScreens = {
  Expenses: ExpensesScreen,
  Expense: ExpenseScreen,
  ExpenseForm: ExpenseFormScreen,
};
