import { createAgency } from '@rotalight/server/services/agency/createAgency';
import type { Backstage } from '../backstage';
import { recordFrom } from '../testing/client';
import { testLogins } from '../testLogins';
import { actAs } from './cast';

const staff = [
  {
    email: testLogins.employee.email,
    firstName: 'Amara',
    lastName: 'Okafor',
    employmentType: 'employee',
    phone: '+44 7700 900101',
  },
  {
    email: testLogins.subcontractor.email,
    firstName: 'Łukasz',
    lastName: 'Wójcik',
    employmentType: 'subcontractor',
    phone: '+44 7700 900102',
  },
  {
    email: testLogins.newStarter.email,
    firstName: 'Niamh',
    lastName: 'Doyle',
    employmentType: 'employee',
  },
];

export async function seedAgency(backstage: Backstage) {
  const details = {
    name: 'Harbourside Staffing',
    email: testLogins.coordinator.email,
    timeZone: 'Europe/London',
    currency: 'GBP',
    locale: 'en-GB',
  };
  await createAgency(backstage.db, details, backstage.clock.now());

  const coordinator = await actAs(backstage, testLogins.coordinator);
  await recordFrom(
    coordinator.patch('/admin/config', {
      emergencyNumber: '+44 20 7946 0999',
      invoiceAddress: '20 Dock Street\nLondon\nE1 0AA',
      vatNumber: 'GB 000 0000 00',
    }),
  );
  for (const person of staff)
    await recordFrom(coordinator.post('/admin/staff', person));
}
