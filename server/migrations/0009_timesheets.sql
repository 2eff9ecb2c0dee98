create table timesheets (
  id uuid primary key,
  agency_id uuid not null,
  user_id uuid not null,
  shift_id uuid not null references shifts,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  break_min integer not null check (break_min >= 0),
  notes text not null,
  signed_name text not null,
  submitted_at timestamptz not null,
  device_at timestamptz not null,
  is_clock_wrong boolean not null,
  status text not null check (status in ('submitted', 'approved', 'rejected')),
  rejection_reason text,
  reviewed_by uuid references users,
  reviewed_at timestamptz,
  -- Copied from the shift on approval, so that a later change alters no pay.
  pay_rate numeric,
  rate_unit text check (rate_unit in ('hour', 'shift')),
  -- A corrected timesheet stays, so that a late repeat of it is recognised.
  is_replaced boolean not null default false,
  foreign key (user_id, agency_id) references users (id, agency_id),
  check ((status = 'rejected') = (rejection_reason is not null)),
  check ((status = 'approved') = (pay_rate is not null and rate_unit is not null)),
  check (status = 'rejected' or not is_replaced)
);
create unique index one_timesheet_a_shift on timesheets (shift_id, user_id)
  where not is_replaced;
create index on timesheets (user_id, start_at, id);
create index on timesheets (agency_id, status, start_at, id);
create index on timesheets (shift_id) where is_replaced;
