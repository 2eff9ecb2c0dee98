import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { v4 as uuid } from 'uuid';
import type { Device } from '../../device/types';
import type { Account } from '../account';
import { Problem } from '../problem';
import type { UnansweredCheck } from './unansweredChecks';
import { safetyWrites } from './writes';

export async function answerOk(
  account: Account,
  { system }: Device,
  check: UnansweredCheck,
) {
  const answer = {
    response: 'ok',
    checkId: check.id,
    shiftId: check.shiftId,
  } as const;
  try {
    await account.outbox.add('welfareOk', answer);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    // A full disk must not raise a false alarm, so the answer goes unqueued.
    const stamp = { id: uuid(), at: system.now().toISOString() };
    await safetyWrites.welfareOk.send(
      { ...account, system },
      { ...answer, ...stamp },
    );
  }
}

function lastKnownPosition(shift?: ShiftDetail) {
  const { checkInLat, checkInLng, checkInDeviceAt } = shift?.attendance ?? {};
  return {
    lat: checkInLat ?? undefined,
    lng: checkInLng ?? undefined,
    locatedAt: checkInDeviceAt,
  };
}

async function sendFreshPosition(
  { outbox }: Account,
  { location }: Device,
  call: { checkId: string; shiftId?: string },
) {
  const fix = (await location.requestPermission()) && (await location.getFix());
  if (fix)
    await outbox.add('helpPosition', { ...call, lat: fix.lat, lng: fix.lng });
}

/** With no shift, the server finds the one that the worker is on. */
export type HelpOccasion = { shift?: ShiftDetail; checkId?: string };

/** Resolves once the call is on its way. It never waits for a position. */
export async function callForHelp(
  account: Account,
  device: Device,
  { shift, checkId = uuid() }: HelpOccasion,
) {
  const call = { checkId, shiftId: shift?.id };
  await account.outbox.add('help', {
    response: 'help',
    ...call,
    ...lastKnownPosition(shift),
  });
  sendFreshPosition(account, device, call).catch(device.crashReporter.report);
}
