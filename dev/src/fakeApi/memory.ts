import { randomUUID } from 'node:crypto';
import { defaultConfig, type Agency } from '@rotalight/core/agency/schemas';
import type { Expense } from '@rotalight/core/expenses/schemas';
import type { StoredFile } from '@rotalight/core/files/schemas';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import { reportFormSchema } from '@rotalight/core/reports/forms';
import type { Report } from '@rotalight/core/reports/schemas';
import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import type { User } from '@rotalight/core/staff/user';
import type { Timesheet } from '@rotalight/core/timesheets/schemas';
import { START_TIME, today } from '../testing/time';

export type Memory = ReturnType<typeof createMemory>;

function anOpenShift(agencyId: string): ShiftDetail {
  const site = {
    id: randomUUID(),
    name: 'Harbour House',
    address: '12 Quay Street',
    lat: 51.5,
    lng: -0.12,
    timeZone: 'Europe/London',
    geofenceRadiusM: defaultConfig.geofenceDefaultM,
  };
  return {
    id: randomUUID(),
    agencyId,
    siteId: site.id,
    site,
    role: 'Receptionist',
    startAt: today('09:00'),
    endAt: today('17:00'),
    breakMin: 0,
    payRate: '12.50',
    rateUnit: 'hour',
    estimatedPay: '100.00',
    loneWorker: false,
    needsApproval: false,
    notes: '',
    status: 'open',
    assigneeId: null,
    blockedReason: null,
    checkpoints: [],
    attendance: null,
    request: null,
  };
}

/** One agency with one worker, one open shift and one report form. */
export function createMemory() {
  const agency: Agency = {
    id: randomUUID(),
    name: 'Harbour Staffing',
    timeZone: 'Europe/London',
    currency: 'GBP',
    locale: 'en-GB',
    config: defaultConfig,
    updatedAt: START_TIME,
  };
  const userId = randomUUID();
  const user: User = {
    id: userId,
    authSubject: userId,
    agencyId: agency.id,
    role: 'staff',
    email: 'ana@example.com',
    phone: null,
    firstName: 'Ana',
    lastName: 'Silva',
    dateOfBirth: null,
    address: null,
    employmentType: 'employee',
    status: 'active',
  };
  return {
    /** The fake's clock stands still. */
    now: START_TIME,
    agency,
    user,
    tokens: { accessToken: randomUUID(), refreshToken: randomUUID() },
    /** The unspent sign-in code of each address, in place of a mail. */
    codes: new Map<string, string>(),
    shift: anOpenShift(agency.id),
    form: reportFormSchema.parse({
      id: randomUUID(),
      agencyId: agency.id,
      version: 1,
      isWithdrawn: false,
      title: 'Incident',
      fields: [
        { key: 'what', label: 'What?', type: 'longText', required: true },
      ],
    }),
    pay: new Array<PayRecord>(),
    files: new Map<string, StoredFile>(),
    checks: new Map<string, WelfareCheck>(),
    timesheets: new Map<string, Timesheet>(),
    expenses: new Map<string, Expense>(),
    reports: new Map<string, Report>(),
  };
}

/** Applies an id once: a repeat gets the stored record. */
export function storeOnce<Record>(
  records: Map<string, Record>,
  id: string,
  create: () => NoInfer<Record>,
) {
  const record = records.get(id) ?? create();
  records.set(id, record);
  return record;
}
