import type { NewAgency } from '@rotalight/core/agency/schemas';
import type { Database } from '../../database/database';
import { insertUsers } from '../staff/queries';
import { insertAgency } from './queries';

export function createAgency(db: Database, details: NewAgency, now: Date) {
  return db.transaction(async tx => {
    const agency = await insertAgency(tx, details, now);
    await insertUsers(tx, agency.id, 'coordinator', [
      {
        email: details.email,
        firstName: agency.name,
        lastName: 'Office',
        employmentType: 'employee',
      },
    ]);
    return agency;
  });
}
