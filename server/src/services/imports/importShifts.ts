import type { Agency } from '@rotalight/core/agency/schemas';
import { email, freeText, shortText } from '@rotalight/core/api/fields';
import { newShiftSchema } from '@rotalight/core/shifts/schemas';
import type { Site } from '@rotalight/core/sites/schemas';
import { addDays } from '@rotalight/core/time/dates';
import { instantAt } from '@rotalight/core/time/zone';
import { z } from 'zod';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { invalidFields, parseInput } from '../refusals';
import { createShifts } from '../shifts/createShifts';
import { selectSites } from '../sites/queries';
import { selectUsersByEmail } from '../staff/queries';
import {
  amountCell,
  timeCell,
  wholeNumberCell,
  wordCell,
  yesNoCell,
} from './cells';
import { dateCell } from './dateCell';
import { readCsv } from './readCsv';

function layoutFor(agency: Agency) {
  return {
    cells: z.object({
      site: shortText,
      role: shortText,
      date: dateCell(agency.locale),
      startAt: timeCell,
      endAt: timeCell,
      payRate: amountCell(agency),
      rateUnit: wordCell([
        ['hour', 'hour', 'hourly', 'per hour', 'hr', 'h'],
        ['shift', 'shift', 'per shift'],
      ]).default('hour'),
      breakMin: wholeNumberCell.optional(),
      loneWorker: yesNoCell.optional(),
      needsApproval: yesNoCell.optional(),
      workerEmail: email.optional(),
      notes: freeText.optional(),
    }),
    aliases: {
      site: ['site', 'site name', 'location'],
      role: ['role', 'job', 'position'],
      startAt: ['start', 'start time', 'from'],
      endAt: ['end', 'end time', 'finish', 'to'],
      payRate: ['rate'],
      rateUnit: ['unit', 'per'],
      breakMin: ['break', 'break mins', 'break minutes', 'unpaid break'],
      loneWorker: ['lone', 'lone working'],
      needsApproval: ['approval'],
      workerEmail: [
        'worker',
        'email',
        'assignee',
        'assignee email',
        'assigned to',
      ],
      notes: ['note', 'comments'],
    },
  };
}

function siteFinder(sites: Site[]) {
  const keyOf = (name: string) =>
    name.normalize().toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'");
  const byName = new Map<string, Site | 'several'>();
  for (const site of sites)
    byName.set(
      keyOf(site.name),
      byName.has(keyOf(site.name)) ? 'several' : site,
    );

  return (name: string) => {
    const site = byName.get(keyOf(name));
    if (!site)
      throw invalidFields({ site: `There is no site called "${name}".` });
    if (site === 'several')
      throw invalidFields({
        site: `Two sites are called "${name}". Rename one.`,
      });
    return site;
  };
}

export async function importShifts(context: CallerContext, csv: string) {
  const { db, caller } = context;
  const agency = await selectAgency(db, caller.agencyId);
  const findSite = siteFinder(await selectSites(db, agency.id));
  const users = await selectUsersByEmail(db, agency.id);

  const { records, ignoredColumns } = readCsv(csv, layoutFor(agency), row => {
    const site = findSite(row.site);
    const worker = row.workerEmail ? users.get(row.workerEmail) : undefined;
    if (
      row.workerEmail &&
      (worker?.role !== 'staff' || worker.status !== 'active')
    ) {
      throw invalidFields({
        workerEmail: 'No active worker has this address.',
      });
    }
    const endDate = row.endAt > row.startAt ? row.date : addDays(row.date, 1);
    return parseInput(newShiftSchema, {
      ...row,
      siteId: site.id,
      assigneeId: worker?.id,
      startAt: instantAt(
        { date: row.date, time: row.startAt },
        site.timeZone,
      ).toISOString(),
      endAt: instantAt(
        { date: endDate, time: row.endAt },
        site.timeZone,
      ).toISOString(),
    });
  });

  await createShifts(context, records);
  return { created: records.length, ignoredColumns };
}
