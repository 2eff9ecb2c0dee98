create table shift_requests (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  agency_id uuid not null,
  user_id uuid not null,
  shift_id uuid not null references shifts,
  kind text not null check (kind in ('take', 'release')),
  status text not null default 'pending'
    check (status in ('pending', 'approved', 'rejected', 'withdrawn')),
  reason text,
  reviewer_note text,
  created_at timestamptz not null,
  check (kind = 'take' or reason is not null),
  check (status <> 'rejected' or reviewer_note is not null),
  foreign key (user_id, agency_id) references users (id, agency_id)
);
create unique index on shift_requests (shift_id) where status = 'pending';
create index on shift_requests (agency_id, kind, created_at, id)
  where status = 'pending';
create index on shift_requests (user_id, shift_id, position);
create index on shift_requests (user_id) where status = 'rejected';

-- A request waits only while its shift stands as it did. Once the shift is
-- begun, cancelled or handed on, nothing is left to decide.
create function withdraw_request() returns trigger language plpgsql as $$
begin
  update shift_requests set status = 'withdrawn'
  where shift_id = old.id and status = 'pending';
  return null;
end $$;

create trigger withdraw_request after update on shifts for each row
  when (
    old.status in ('requested', 'assigned')
    and (old.status, old.assignee_id) is distinct from (new.status, new.assignee_id)
  )
  execute function withdraw_request();
