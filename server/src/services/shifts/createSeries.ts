import { limits } from '@rotalight/core/api/limits';
import { newShiftSchema } from '@rotalight/core/shifts/schemas';
import {
  datesIn,
  periodOn,
  type ShiftSeries,
} from '@rotalight/core/shifts/series';
import type { CallerContext } from '../../context';
import { parseInput } from '../parseInput';
import { invalidFields, orNotFound } from '../refusals';
import { selectSite } from '../sites/queries';
import { createShifts } from './createShifts';

export async function createSeries(
  context: CallerContext,
  series: ShiftSeries,
) {
  const { db, caller } = context;
  const site = await orNotFound(
    'site',
    selectSite(db, caller.agencyId, series.siteId),
  );

  const dates = datesIn(series);
  if (dates.length === 0) {
    throw invalidFields({
      weekdays: 'None of these days is within the dates.',
    });
  }
  if (dates.length * series.headcount > limits.importRows) {
    throw invalidFields({
      headcount: `A series holds ${limits.importRows} shifts at most.`,
    });
  }

  const terms = dates.flatMap(date => {
    const period = periodOn(date, series, site.timeZone);
    const shift = parseInput(newShiftSchema, { ...series, ...period });
    return Array.from({ length: series.headcount }, () => shift);
  });
  const added = await createShifts(context, terms);
  return { created: added.length };
}
