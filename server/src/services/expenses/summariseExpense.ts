import type { Expense } from '@rotalight/core/expenses/schemas';
import type { Format } from '@rotalight/core/format/createFormat';

export function summariseExpense({
  amount,
  currency,
  date,
}: Pick<Expense, 'amount' | 'currency' | 'date'>) {
  return (format: Format) =>
    `${format.money(amount, currency)}, ${format.date(date, 'short')}`;
}
