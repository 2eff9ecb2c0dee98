create table attendance (
  id uuid primary key,
  shift_id uuid not null references shifts,
  user_id uuid not null references users,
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
  check_out_at timestamptz check (check_out_at >= check_in_at),
  check_out_device_at timestamptz,
  unique (shift_id, user_id),
  check (inside_fence or outside_reason is not null),
  check (num_nulls(check_in_lat, check_in_lng, accuracy_m) in (0, 3))
);
create index on attendance (user_id) where 'shift_changed' = any (flags);

create table checkpoint_scans (
  id uuid primary key,
  attendance_id uuid not null references attendance,
  checkpoint_id uuid not null references checkpoints,
  scanned_at timestamptz not null,
  device_at timestamptz not null
);
create index on checkpoint_scans (attendance_id);
