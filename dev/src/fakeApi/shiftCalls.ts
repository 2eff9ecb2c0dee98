import { randomUUID } from 'node:crypto';
import { idParams } from '@rotalight/core/api/fields';
import {
  isInCheckInWindow,
  judgePosition,
} from '@rotalight/core/attendance/checkIn';
import { checkInSchema } from '@rotalight/core/attendance/schemas';
import { answerParams, answerSchema } from '@rotalight/core/safety/schemas';
import { shiftQuerySchema } from '@rotalight/core/shifts/schemas';
import { parseInput } from '@rotalight/server/services/parseInput';
import { brokenRule, notFound } from '@rotalight/server/services/refusals';
import type { Request } from 'express';
import { storeOnce, type Memory } from './memory';

export function heldShift({ shift }: Memory, shiftId: string) {
  if (shift.id !== shiftId || !shift.assigneeId) throw notFound('shift');
  return shift;
}

export function listShifts({ shift }: Memory, request: Request) {
  const { scope } = parseInput(shiftQuerySchema, request.query);
  const isListed = scope === (shift.assigneeId ? 'mine' : 'open');
  return { items: isListed ? [shift] : [], nextCursor: null };
}

export function acceptShift({ shift, user }: Memory, request: Request) {
  const { id } = parseInput(idParams, request.params);
  if (id !== shift.id) throw notFound('shift');
  if (shift.status === 'open') {
    shift.status = 'assigned';
    shift.assigneeId = user.id;
  }
  return shift;
}

export function checkIn(memory: Memory, request: Request) {
  const write = parseInput(checkInSchema, request.body);
  const shift = heldShift(memory, write.shiftId);
  if (shift.attendance) return shift.attendance;

  if (!isInCheckInWindow(shift, new Date(write.at))) {
    throw brokenRule('outside_window', 'It is too early or too late.');
  }
  const position = judgePosition(shift.site, write);
  if (!position.insideFence && !write.outsideReason) {
    throw brokenRule('reason_required', 'Give a reason.');
  }
  shift.status = 'inProgress';
  shift.attendance = {
    ...position,
    id: write.id,
    shiftId: shift.id,
    userId: memory.user.id,
    checkInAt: write.at,
    checkInDeviceAt: write.at,
    checkInLat: write.lat,
    checkInLng: write.lng,
    accuracyM: write.accuracyM,
    outsideReason: write.outsideReason || null,
    welfareIntervalMin: null,
    expectedEndAt: shift.endAt,
    checkOutAt: null,
    checkedOutBy: null,
    checkpointScans: [],
  };
  return shift.attendance;
}

/** No check ever falls due here, so only a call for help is taken. */
export function respond({ checks, user, now }: Memory, request: Request) {
  const { id = randomUUID() } = parseInput(answerParams, request.params);
  const answer = parseInput(answerSchema, request.body);
  if (answer.response === 'ok') throw notFound('welfare check');

  return storeOnce(checks, id, () => ({
    id,
    shiftId: answer.shiftId ?? null,
    userId: user.id,
    dueAt: now,
    respondedAt: answer.at ?? now,
    response: answer.response,
    lat: answer.lat ?? null,
    lng: answer.lng ?? null,
    status: 'escalated' as const,
    acknowledgedAt: null,
  }));
}
