create table availability_blocks (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null check (kind in ('available', 'unavailable')),
  -- The first occurrence, as the zone's clocks show it. No times is all day.
  from_date date not null,
  to_date date not null,
  start_time time,
  end_time time,
  time_zone text not null,
  rrule text,
  -- One cycle of the rule, expanded when it is saved.
  repeat jsonb,
  skipped_dates date[] not null default '{}',
  -- No occurrence has a later day.
  last_date date not null default 'infinity',
  check (to_date >= from_date and last_date >= to_date),
  check ((start_time is null) = (end_time is null) and start_time <> end_time),
  check ((rrule is null) = (repeat is null))
);
create index on availability_blocks (user_id, from_date, id);
create index on availability_blocks (user_id, last_date);

create table calendar_feeds (
  user_id uuid primary key references users,
  token text not null unique
);
