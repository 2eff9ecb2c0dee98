import sql from 'sql-template-tag';

/** Instants are written out, as a shift carries these inside its JSON. */
export const requestColumns = sql`
  shift_requests.id, shift_requests.shift_id as "shiftId",
  shift_requests.user_id as "userId", shift_requests.kind, shift_requests.status,
  shift_requests.reason, shift_requests.reviewer_note as "reviewerNote",
  iso(shift_requests.created_at) as "createdAt"`;
