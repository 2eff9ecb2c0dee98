-- The sweep runs twice a second, so each of its indexes holds only the rows
-- that it has yet to act on.

create table alerts (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  user_id uuid not null,
  shift_id uuid references shifts,
  kind text not null
    check (kind in ('help', 'no_response', 'no_check_in', 'no_check_out')),
  raised_at timestamptz not null,
  next_mail_at timestamptz not null,
  acknowledged_at timestamptz,
  acknowledged_by uuid references users,
  note text,
  is_urgent boolean not null
    generated always as (kind = 'help' and acknowledged_at is null) stored,
  foreign key (user_id, agency_id) references users (id, agency_id),
  check (shift_id is not null or kind = 'help'),
  check (num_nulls(acknowledged_at, acknowledged_by, note) in (0, 3))
);
-- The worker stands in for a missing shift, as nulls never collide.
create unique index one_open_alert_of_a_kind
  on alerts (user_id, coalesce(shift_id, user_id), kind)
  where acknowledged_at is null;
create index on alerts (agency_id, is_urgent, raised_at, id);
create index on alerts (agency_id, is_urgent, raised_at, id)
  where acknowledged_at is null;
create index on alerts (next_mail_at) where acknowledged_at is null;

-- Phones choose these ids. Keyed by worker, nobody's id can block another's.
create table welfare_checks (
  user_id uuid not null references users,
  id uuid not null,
  shift_id uuid references shifts,
  due_at timestamptz not null,
  status text not null default 'due'
    check (status in ('due', 'answered', 'missed', 'escalated')),
  response text check (response in ('ok', 'help')),
  responded_at timestamptz,
  lat double precision,
  lng double precision,
  located_at timestamptz,
  alert_id uuid references alerts,
  primary key (user_id, id),
  check ((response is null) = (responded_at is null)),
  check ((status = 'escalated') = (alert_id is not null)),
  check (num_nulls(lat, lng, located_at) in (0, 3))
);
create index on welfare_checks (user_id, due_at, id);
create index on welfare_checks (shift_id, user_id, due_at, id);
create index on welfare_checks (alert_id) where alert_id is not null;
create index on welfare_checks (due_at) where status in ('due', 'missed');

-- Every answer as it arrived. A check can get several.
create table welfare_answers (
  user_id uuid not null,
  id uuid not null,
  response text not null check (response in ('ok', 'help')),
  check_id uuid not null,
  answered_at timestamptz not null,
  device_at timestamptz not null,
  is_clock_wrong boolean not null,
  received_at timestamptz not null,
  primary key (user_id, id, response),
  -- An answer is stored first, so that a repeat of it makes no second check.
  foreign key (user_id, check_id) references welfare_checks
    deferrable initially deferred
);
create index on welfare_answers (user_id, check_id);
create index on welfare_answers (user_id, answered_at);

alter table shifts
  add is_absence_alerted boolean not null default false,
  -- When its worker got it, unless it was entered with them.
  add assigned_at timestamptz;
create index on shifts (start_at)
  where lone_worker and status = 'assigned' and not is_absence_alerted
    and coalesce(assigned_at, created_at) < end_at;
create index on shifts (agency_id, start_at) include (end_at, assignee_id)
  where lone_worker and status not in ('cancelled', 'completed');
create index on users (agency_id, id) where phone is null;

create function expect_arrival_afresh() returns trigger language plpgsql as $$
begin
  new.is_absence_alerted = false;
  return new;
end $$;

create trigger expect_arrival_afresh before update on shifts for each row
  when (
    old.is_absence_alerted
    and (old.assignee_id, old.start_at) is distinct from (new.assignee_id, new.start_at)
  )
  execute function expect_arrival_afresh();

create function follow_shift_end() returns trigger language plpgsql as $$
begin
  update attendance set expected_end_at = new.end_at, is_overstay_swept = false
  where shift_id = new.id and user_id = new.assignee_id and check_out_at is null;
  return null;
end $$;

create trigger follow_shift_end after update on shifts for each row
  when (new.status = 'inProgress' and old.end_at <> new.end_at)
  execute function follow_shift_end();
