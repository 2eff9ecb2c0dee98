create table attendance (
  id uuid primary key,
  shift_id uuid not null references shifts,
  user_id uuid not null,
  agency_id uuid not null,
  -- Where and until when the worker is working. The shift may say otherwise,
  -- if it changed before their phone heard.
  site_id uuid not null references sites,
  expected_end_at timestamptz not null,
  check_in_at timestamptz not null,
  check_in_device_at timestamptz not null,
  received_at timestamptz not null,
  check_in_lat double precision,
  check_in_lng double precision,
  accuracy_m double precision,
  inside_fence boolean not null,
  outside_reason text,
  flags text[] not null
    check (flags <@ '{outside,no_location,mocked,clock,shift_changed}'),
  welfare_interval_min integer check (welfare_interval_min > 0),
  next_check_at timestamptz,
  is_overstay_swept boolean not null default false,
  check_out_at timestamptz check (check_out_at >= check_in_at),
  check_out_device_at timestamptz,
  -- The coordinator who checked the worker out, and why.
  checked_out_by uuid references users,
  check_out_note text,
  unique (shift_id, user_id),
  foreign key (user_id, agency_id) references users (id, agency_id),
  check ((checked_out_by is null) = (check_out_note is null)),
  check (check_out_at is null or next_check_at is null),
  check (inside_fence or outside_reason is not null),
  check (num_nulls(check_in_lat, check_in_lng, accuracy_m) in (0, 3))
);
create index on attendance (user_id) where 'shift_changed' = any (flags);
create index on attendance (user_id) where check_out_at is null;
create index on attendance (agency_id, check_in_at, id) where check_out_at is null;
create index on attendance (agency_id, check_in_at, id)
  where flags <> '{}' or checked_out_by is not null;
create index on attendance (next_check_at) where next_check_at is not null;
create index on attendance (expected_end_at)
  where welfare_interval_min is not null and check_out_at is null
    and not is_overstay_swept;

create table checkpoint_scans (
  id uuid primary key,
  attendance_id uuid not null references attendance,
  checkpoint_id uuid not null references checkpoints,
  scanned_at timestamptz not null,
  device_at timestamptz not null,
  is_clock_wrong boolean not null
);
create index on checkpoint_scans (attendance_id, scanned_at);
