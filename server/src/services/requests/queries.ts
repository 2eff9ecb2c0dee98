import { id, instant } from '@rotalight/core/api/fields';
import type {
  RequestQuery,
  ShiftRequest,
} from '@rotalight/core/shifts/requests';
import type { PendingRequest } from '@rotalight/core/shifts/rota';
import type { Shift } from '@rotalight/core/shifts/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { rotaColumns, withPay, type Row } from '../shifts/columns';
import { requestColumns } from './columns';

const sortKey = z.tuple([instant, id]);

/** From the shift's holder. Does nothing while another of theirs waits. */
export function insertRequest(
  db: Db,
  shift: Shift,
  { kind, reason }: Pick<ShiftRequest, 'kind' | 'reason'>,
  now: Date,
) {
  return db.run(sql`
    insert into shift_requests
      (agency_id, user_id, shift_id, kind, reason, created_at)
    values (${shift.agencyId}, ${shift.assigneeId}, ${shift.id}, ${kind},
      ${reason}, ${now})
    on conflict do nothing`);
}

export function selectRequest(db: Db, agencyId: string, requestId: string) {
  return db.maybeOne<ShiftRequest>(sql`
    select ${requestColumns} from shift_requests
    where id = ${requestId} and agency_id = ${agencyId}`);
}

/** Returns nothing unless the request was waiting. */
export function closeRequest(
  db: Db,
  requestId: string,
  status: ShiftRequest['status'],
  reviewerNote?: string | null,
) {
  return db.maybeOne<ShiftRequest>(sql`
    update shift_requests
    set status = ${status}, reviewer_note = ${reviewerNote || null}
    where id = ${requestId} and status = 'pending'
    returning ${requestColumns}`);
}

type PendingRow = Row<Shift> & {
  request: ShiftRequest;
  assignee: PendingRequest['worker'];
};

export async function selectPendingRequests(
  db: Db,
  agencyId: string,
  { kind, cursor, limit }: RequestQuery,
) {
  const after = readCursor(cursor, sortKey);
  const rows = await db.many<PendingRow>(sql`
    select ${rotaColumns},
      (select to_json(request) from (select ${requestColumns}) request) as request
    from shift_requests
    join shifts on shifts.id = shift_requests.shift_id
    join sites on sites.id = shifts.site_id
    where shift_requests.agency_id = ${agencyId} and shift_requests.kind = ${kind}
      and shift_requests.status = 'pending'
      ${after ? sql`and (shift_requests.created_at, shift_requests.id) > (${after[0]}, ${after[1]})` : empty}
    order by shift_requests.created_at, shift_requests.id
    limit ${limit + 1}`);

  const requests = rows.map(({ request, assignee, ...shift }) => ({
    ...request,
    worker: assignee,
    shift: withPay(shift),
  }));
  return toPage(requests, limit, request => [request.createdAt, request.id]);
}
