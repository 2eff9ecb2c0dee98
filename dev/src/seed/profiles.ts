import { buffer } from 'node:stream/consumers';
import type { PersonalDetails } from '@rotalight/core/profile/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { addDays } from '@rotalight/core/time/dates';
import { wallClock } from '@rotalight/core/time/zone';
import PdfDocument from 'pdfkit';
import { recordFrom, type Client } from '../testing/client';
import { aFile } from '../testing/files';
import {
  aBankChange,
  aDocument,
  anActiveAccount,
  anItem,
  aVerifiedDocument,
} from '../testing/profile';
import type { Cast } from './cast';

function inDays(days: number): string {
  return addDays(wallClock(new Date(), 'Europe/London').date, days);
}

/** Uploads a PDF that is plainly no real document, and gives its id. */
async function specimen(holder: Client, title: string) {
  const page = new PdfDocument({ size: 'A5', layout: 'landscape' });
  const centred = { align: 'center' } as const;
  page.font('Helvetica-Bold', 28).text(title, centred).moveDown();
  page
    .font('Helvetica', 16)
    .text('Specimen: not a real document', centred)
    .end();
  return (await aFile(holder, await buffer(page))).id;
}

function fillIn(worker: Client, details: Partial<PersonalDetails>) {
  const { firstName, lastName, phone } = worker;
  return recordFrom(
    worker.put('/profile', { firstName, lastName, phone, ...details }),
  );
}

async function seedEmployeesItems(employee: Client) {
  await anItem(employee, {
    kind: 'experience',
    title: 'Retail security officer',
    issuer: 'Northgate Shopping Centre',
    validFrom: inDays(-1500),
    validTo: inDays(-400),
  });
  await anItem(employee, {
    kind: 'qualification',
    title: 'First aid at work',
    level: '3',
    issuer: 'Thames Training',
    validFrom: inDays(-1105),
    validTo: inDays(-10),
  });
  await anItem(employee, {
    kind: 'qualification',
    title: 'Door supervisor licence',
    issuer: 'Security Industry Authority',
    validFrom: inDays(-400),
    validTo: inDays(695),
    fileId: await specimen(employee, 'Door supervisor licence'),
  });
  await anItem(employee, {
    kind: 'skill',
    title: 'CCTV monitoring',
    level: 'Advanced',
  });
  await anItem(employee, {
    kind: 'result',
    title: 'Conflict management',
    level: '92%',
    issuer: 'Thames Training',
    validFrom: inDays(-420),
  });
  await anItem(employee, { kind: 'language', title: 'Igbo', level: 'Fluent' });
  await anItem(employee, {
    kind: 'language',
    title: 'English',
    level: 'Native',
  });
}

/** Her visa is about to expire, so Home warns her. */
async function seedEmployee(cast: Cast) {
  const { employee } = cast;
  await fillIn(employee, {
    dateOfBirth: '1993-06-14',
    address: {
      line1: 'Flat 4',
      line2: '18 Ropemakers Road',
      city: 'London',
      postcode: 'E14 0ZZ',
    },
  });
  await seedEmployeesItems(employee);
  await aVerifiedDocument(cast, employee, {
    docType: 'visa',
    expiresOn: inDays(21),
    fileId: await specimen(employee, 'Visa'),
  });
  await anActiveAccount(cast, employee, { accountName: fullName(employee) });
}

/** A document and a bank change of his wait in the office. */
async function seedSubcontractor(cast: Cast) {
  const { subcontractor } = cast;
  await fillIn(subcontractor, {
    dateOfBirth: '1986-11-02',
    address: { line1: '7 Canal Wharf', city: 'London', postcode: 'E3 0ZZ' },
    vatNumber: 'GB 000 0000 01',
  });
  await anItem(subcontractor, {
    kind: 'qualification',
    title: 'Counterbalance forklift',
    issuer: 'Thames Training',
    validTo: inDays(300),
  });
  await aDocument(subcontractor, {
    docType: 'passport',
    expiresOn: inDays(2400),
    fileId: await specimen(subcontractor, 'Passport'),
  });
  await anActiveAccount(cast, subcontractor, {
    accountName: fullName(subcontractor),
    accountNumber: '00003318',
  });
  await aBankChange(subcontractor, {
    accountName: 'Wójcik Logistics',
    sortCodeOrRouting: '00-33-44',
    accountNumber: '00007702',
  });
}

export async function seedProfiles(cast: Cast) {
  await seedEmployee(cast);
  await seedSubcontractor(cast);
}
