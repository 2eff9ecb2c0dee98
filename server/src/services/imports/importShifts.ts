import { newShiftSchema } from '@rotalight/core/shifts/schemas';
import type { Site } from '@rotalight/core/sites/schemas';
import { addDays } from '@rotalight/core/time/dates';
import { instantAt } from '@rotalight/core/time/zone';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { invalidFields, parseInput } from '../refusals';
import { createShifts, OverlappingShifts } from '../shifts/createShifts';
import { selectSites } from '../sites/queries';
import { selectUsersByEmail } from '../staff/queries';
import { openCsv } from './openCsv';
import { shiftLayout } from './shiftLayout';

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
  const { typedIn, read, ignoredColumns } = await openCsv(
    csv,
    shiftLayout(agency),
  );
  const findSite = siteFinder(await selectSites(db, agency.id));
  const users = await selectUsersByEmail(db, agency.id, typedIn('workerEmail'));

  const rowNumbers: number[] = [];
  const records = await read((row, rowNumber) => {
    rowNumbers.push(rowNumber);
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

  await createShifts(context, records).catch((error: unknown) => {
    if (!(error instanceof OverlappingShifts)) throw error;
    throw invalidFields(
      Object.fromEntries(
        error.indexes.map(index => [
          `Row ${rowNumbers[index]}, start`,
          error.message,
        ]),
      ),
    );
  });
  return { created: records.length, ignoredColumns };
}
