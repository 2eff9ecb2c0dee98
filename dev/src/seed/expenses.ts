import type { Review } from '@rotalight/core/api/review';
import type { Expense } from '@rotalight/core/expenses/schemas';
import { wallClock } from '@rotalight/core/time/zone';
import { recordFrom, type Client } from '../testing/client';
import { anExpense } from '../testing/expenses';
import { aFile } from '../testing/files';
import { exportForPayroll } from '../testing/pay';
import type { Cast } from './cast';
import { drawReceipt } from './receipt';
import { workedShift } from './workedShift';

const purchases = {
  train: {
    shop: 'Estuary Rail',
    item: 'Day return',
    amount: '25.40',
    category: 'travel',
    description: 'Train to the site during the bus strike',
  },
  boots: {
    shop: 'Dockside Workwear',
    item: 'Safety boots',
    amount: '42.99',
    category: 'equipment',
    description: 'Safety boots for the warehouse',
  },
  lunch: {
    shop: 'Quay Street Kitchen',
    item: 'Lunch and a drink',
    amount: '14.20',
    category: 'meals',
    description: 'Lunch on the training day',
  },
  parking: {
    shop: 'Wharf Road Car Park',
    item: 'All day',
    amount: '8.50',
    category: 'parking',
    description: 'The staff car park was closed',
  },
};

async function claim(
  worker: Client,
  purchase: keyof typeof purchases,
  shiftsAgo: number,
) {
  const { shop, item, ...details } = purchases[purchase];
  const shift = await workedShift(worker, shiftsAgo);
  const { date } = wallClock(shift.startAt, shift.site.timeZone);
  const receipt = await drawReceipt({ shop, item, date, ...details });
  return anExpense(worker, {
    ...details,
    date,
    at: shift.endAt,
    shiftId: shift.id,
    receiptFileId: (await aFile(worker, receipt)).id,
  });
}

export async function seedExpenses({
  coordinator,
  employee,
  subcontractor,
}: Cast) {
  const decide = ({ id }: Expense, review: Review) =>
    recordFrom(coordinator.post(`/admin/expenses/${id}/review`, review));

  const boots = await claim(employee, 'boots', 9);
  await decide(boots, { decision: 'approved' });
  const batch = await recordFrom<{ id: string }>(
    exportForPayroll({ coordinator }, 'expenses', boots.date),
  );
  await recordFrom(coordinator.post(`/admin/payroll/exports/${batch.id}/paid`));

  await decide(await claim(employee, 'parking', 4), { decision: 'approved' });
  await decide(await claim(employee, 'lunch', 3), {
    decision: 'rejected',
    reason: 'Meals are covered up to £10. Please claim that much.',
  });
  await claim(employee, 'train', 1);
  await claim(subcontractor, 'parking', 2);
}
