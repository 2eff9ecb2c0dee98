import sql from 'sql-template-tag';
import type { Backstage } from '../backstage';
import { seedAgency } from './agency';
import { seedAvailability } from './availability';
import { gatherCast } from './cast';
import { seedChat } from './chat';
import { seedExpenses } from './expenses';
import { seedNews } from './news';
import { seedPay } from './pay';
import { seedProfiles } from './profiles';
import { seedReports } from './reports';
import { seedRequests } from './requests';
import { ensureShiftNow } from './shiftNow';
import { seedShifts } from './shifts';
import { seedTimesheets } from './timesheets';
import { seedToday } from './today';

/** Fills an empty database, relative to today. One with data keeps it. */
export async function seed(backstage: Backstage) {
  const isEmpty = (await backstage.db.run(sql`select from agencies`)) === 0;
  if (isEmpty) await seedAgency(backstage);

  const cast = await gatherCast(backstage);
  if (isEmpty) {
    await seedShifts(cast);
    await seedAvailability(cast);
    await seedRequests(cast);
    await seedProfiles(cast);
    await seedTimesheets(cast);
    await seedExpenses(cast);
    await seedReports(cast);
    await seedPay(cast);
    await seedChat(cast);
    await seedNews(cast);
    await seedToday(backstage, cast);
  }

  await ensureShiftNow(backstage, cast.coordinator, cast.employee, {
    role: 'Security officer',
    payRate: '13.80',
    loneWorker: true,
    notes: 'Walk the yard every two hours, and scan each checkpoint.',
  });
  await ensureShiftNow(backstage, cast.coordinator, cast.subcontractor, {
    role: 'Forklift driver',
    payRate: '18.00',
  });
}
