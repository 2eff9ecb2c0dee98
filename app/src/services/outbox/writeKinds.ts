import type { ApiErrorBody } from '@rotalight/core/api/ApiError';
import { attendanceWrites } from '../attendance/writes';
import { chatWrites } from '../chat/writes';
import { expenseWrites } from '../expenses/writes';
import type { KeptAttachment } from '../files/attachments';
import { reportWrites } from '../reports/writes';
import { safetyWrites } from '../safety/writes';
import { timesheetWrites } from '../timesheets/writes';
import type { WriteKind } from './WriteKind';

/** These names are stored on phones: never rename or remove one. */
const kinds = {
  ...attendanceWrites,
  ...safetyWrites,
  ...timesheetWrites,
  ...expenseWrites,
  ...reportWrites,
  ...chatWrites,
};

export type Kind = keyof typeof kinds;
type Bodies = { [K in Kind]: Parameters<(typeof kinds)[K]['send']>[1] };

export const writeKinds: { [K in Kind]: WriteKind<Bodies[K]> } = kinds;

/** A write as the outbox stores it. */
export type Write<Kinds extends Kind = Kind> = {
  [K in Kinds]: {
    format: 1;
    kind: K;
    /** Its place in the queue. A phone's clock can go backwards; this can't. */
    position: number;
    body: Bodies[K];
    /** Uploaded before the body is sent. */
    attachments: KeptAttachment[];
    /** Once refused it is no longer sent, and waits to be mended or discarded. */
    refusal: ApiErrorBody | null;
  };
}[Kinds];
