import * as expenses from '../controllers/expenses';
import { forCoordinators, forStaff } from './route';

export const expenseRoutes = [
  forStaff('post', '/expenses', expenses.submit),
  forStaff('get', '/expenses', expenses.listOwn),
  forStaff('get', '/expenses/:id', expenses.read),
  forCoordinators('get', '/admin/expenses', expenses.list),
  forCoordinators('post', '/admin/expenses/:id/review', expenses.review),
];
