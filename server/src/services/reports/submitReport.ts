import { answersTo } from '@rotalight/core/reports/answers';
import type { NewReport } from '@rotalight/core/reports/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import { z } from 'zod';
import type { CallerContext } from '../../context';
import { requireOwnFiles } from '../files/requireOwnFiles';
import { parseInput } from '../parseInput';
import { idTaken, orNotFound } from '../refusals';
import { requireEverHeld } from '../shifts/requireEverHeld';
import { selectFilledForm } from './formQueries';
import { insertReport, selectOwnReport } from './queries';

/** Its form may have been edited or withdrawn while the report was queued. */
export async function submitReport(
  { db, clock, caller, clockAheadMs }: CallerContext,
  write: NewReport,
) {
  const first = await selectOwnReport(db, caller.userId, write.id);
  if (first) return first;

  const made = correctDeviceTime(write.at, clockAheadMs, clock.now());
  const form = await orNotFound(
    'form',
    selectFilledForm(db, caller.agencyId, write, made.at),
  );

  const { answers } = parseInput(
    z.object({ answers: answersTo(form.fields) }),
    write,
  );
  const fileIds = [...new Set(write.fileIds)];
  await requireOwnFiles(db, caller.userId, fileIds);
  if (write.shiftId) await requireEverHeld(db, caller.userId, write.shiftId);

  const report = { ...write, formVersion: form.version, answers, fileIds };
  await insertReport(db, caller, report, made);

  const stored = await selectOwnReport(db, caller.userId, write.id);
  if (!stored) throw idTaken();
  return stored;
}
