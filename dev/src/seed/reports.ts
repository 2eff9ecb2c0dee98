import { aReport, aReportForm } from '../testing/reports';
import type { Cast } from './cast';
import { workedShift } from './workedShift';

async function seedIncident(cast: Cast) {
  const form = await aReportForm(cast, {
    title: 'Incident',
    fields: [
      {
        key: 'kind',
        label: 'Kind of incident',
        type: 'choice',
        required: true,
        options: [
          'Accident',
          'Near miss',
          'Damage',
          'Theft',
          'Abuse or threat',
        ],
      },
      {
        key: 'where',
        label: 'Where was it?',
        type: 'shortText',
        required: true,
      },
      {
        key: 'what',
        label: 'What happened?',
        type: 'longText',
        required: true,
      },
      { key: 'hurt', label: 'Was anyone hurt?', type: 'yesNo', required: true },
    ],
  });
  const shift = await workedShift(cast.employee, 2);
  await aReport(cast.employee, form, {
    at: shift.endAt,
    shiftId: shift.id,
    answers: {
      kind: 'Near miss',
      where: 'Main lobby',
      what: 'A visitor slipped on the wet floor by the door and caught the rail. I put out a sign and called the cleaners.',
      hurt: 'no',
    },
  });
}

async function seedEquipmentCheck(cast: Cast) {
  const form = await aReportForm(cast, {
    title: 'Equipment check',
    fields: [
      { key: 'item', label: 'Equipment', type: 'shortText', required: true },
      {
        key: 'safe',
        label: 'Is it safe to use?',
        type: 'yesNo',
        required: true,
      },
      { key: 'meter', label: 'Meter reading', type: 'number' },
      { key: 'service', label: 'Next service', type: 'date' },
      { key: 'faults', label: 'Faults found', type: 'longText' },
    ],
  });
  const shift = await workedShift(cast.subcontractor, 1);
  await aReport(cast.subcontractor, form, {
    at: shift.startAt,
    shiftId: shift.id,
    answers: {
      item: 'Forklift 3',
      safe: 'yes',
      meter: '4182.5',
      faults: 'The left rear light is dim.',
    },
  });
}

export async function seedReports(cast: Cast) {
  await seedIncident(cast);
  await seedEquipmentCheck(cast);
}
