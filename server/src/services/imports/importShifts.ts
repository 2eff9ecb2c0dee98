import { newShiftSchema } from '@rotalight/core/shifts/schemas';
import { periodOn } from '@rotalight/core/shifts/series';
import type { Site } from '@rotalight/core/sites/schemas';
import type { User } from '@rotalight/core/staff/user';
import type { CallerContext } from '../../context';
import { selectAgency } from '../agency/queries';
import { parseInput } from '../parseInput';
import { invalidFields } from '../refusals';
import { createShifts, OverlappingShifts } from '../shifts/createShifts';
import { plainName } from '../sites/plainName';
import { selectSitesNamed } from '../sites/queries';
import { selectActiveWorkers } from '../staff/queries';
import { badRows, openCsv } from './openCsv';
import { shiftLayout } from './shiftLayout';

function siteFinder(sites: Site[]) {
  const byName = new Map<string, Site | 'several'>();
  for (const site of sites) {
    const name = plainName(site.name);
    byName.set(name, byName.has(name) ? 'several' : site);
  }

  return (name: string) => {
    const site = byName.get(plainName(name));
    if (!site)
      throw invalidFields({ site: `There is no site called "${name}".` });
    if (site === 'several')
      throw invalidFields({
        site: `Two sites are called "${name}". Rename one.`,
      });
    return site;
  };
}

function workerFinder(workers: Pick<User, 'id' | 'email'>[]) {
  const idsByEmail = new Map(workers.map(({ id, email }) => [email, id]));
  const ids = new Set(idsByEmail.values());

  return ({
    workerEmail,
    assigneeId,
  }: {
    workerEmail?: string;
    assigneeId?: string;
  }) => {
    if (workerEmail && !idsByEmail.has(workerEmail))
      throw invalidFields({
        workerEmail: 'No active worker has this address.',
      });
    if (assigneeId && !ids.has(assigneeId))
      throw invalidFields({ assigneeId: 'No active worker has this id.' });

    const workerId = workerEmail ? idsByEmail.get(workerEmail) : assigneeId;
    if (assigneeId && assigneeId !== workerId)
      throw invalidFields({
        assigneeId: 'The row’s address is another worker’s.',
      });
    return workerId;
  };
}

export async function importShifts(context: CallerContext, csv: string) {
  const { db, caller } = context;
  const agency = await selectAgency(db, caller.agencyId);
  const { typedIn, read, ignoredColumns } = await openCsv(
    csv,
    shiftLayout(agency),
  );
  const findSite = siteFinder(
    await selectSitesNamed(db, agency.id, typedIn('site')),
  );
  const named = [...typedIn('workerEmail'), ...typedIn('assigneeId')];
  const findWorker = workerFinder(
    await selectActiveWorkers(db, agency.id, named),
  );

  const rows: { rowNumber: number }[] = [];
  const records = await read((row, rowNumber) => {
    rows.push({ rowNumber });
    const site = findSite(row.site);
    if (row.end === row.start)
      throw invalidFields({ end: 'The end is the same as the start.' });
    const times = { startTime: row.start, endTime: row.end };
    return parseInput(newShiftSchema, {
      ...row,
      ...periodOn(row.date, times, site.timeZone),
      payRate: row.rate,
      siteId: site.id,
      assigneeId: findWorker(row),
    });
  });

  await createShifts(context, records).catch((error: unknown) => {
    if (!(error instanceof OverlappingShifts)) throw error;
    const overlapping = error.indexes.flatMap(index => rows[index] ?? []);
    throw badRows(overlapping, 'start', error.message);
  });
  return { created: records.length, ignoredColumns };
}
