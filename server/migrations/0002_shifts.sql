create extension if not exists btree_gist;

create table sites (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  name text not null,
  -- What an import matches. The server folds it, as `lower` varies with the locale.
  plain_name text not null,
  address text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  -- Raises on a zone that PostgreSQL lacks, as the rota and the payroll would.
  time_zone text not null check (timezone(time_zone, timestamptz 'epoch') is not null),
  geofence_radius_m integer not null check (geofence_radius_m > 0),
  unique (id, agency_id)
);
create index on sites (agency_id, name, id);
create index on sites using gin ((name || ' ' || address) gin_trgm_ops);
create index on sites (agency_id, lat);
create index on sites (agency_id, time_zone);
create index on sites (agency_id, plain_name);

-- Steps through the index from one zone to the next, as `distinct` would read
-- every site.
create function zones_of(agency uuid) returns setof text language sql stable as $$
  with recursive zones (zone) as (
    select min(time_zone) from sites where agency_id = agency
    union all
    select (select min(time_zone) from sites where agency_id = agency and time_zone > zone)
    from zones where zone is not null
  )
  select zone from zones where zone is not null
$$;

create table checkpoints (
  id uuid primary key default gen_random_uuid(),
  site_id uuid not null references sites,
  position bigint generated always as identity,
  label text not null,
  code text not null unique,
  code_hash uuid not null,
  lat double precision,
  lng double precision,
  -- A removed checkpoint stays, for the scans that refer to it.
  is_removed boolean not null default false
);
create index on checkpoints (site_id, position);

create table shifts (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  site_id uuid not null,
  role text not null,
  start_at timestamptz not null,
  end_at timestamptz not null,
  break_min integer not null check (break_min >= 0),
  -- It has no fixed scale, and so keeps its currency's number of decimals.
  pay_rate numeric not null check (pay_rate >= 0),
  rate_unit text not null check (rate_unit in ('hour', 'shift')),
  -- Lets a rate for the whole shift be compared with hourly ones.
  hourly_rate numeric not null generated always as (
    case rate_unit when 'hour' then pay_rate else round(
      pay_rate * 3600 / (extract(epoch from end_at - start_at) - break_min * 60),
      scale(pay_rate)
    ) end
  ) stored,
  status text not null check (status in
    ('open', 'requested', 'assigned', 'inProgress', 'completed', 'cancelled')),
  assignee_id uuid,
  lone_worker boolean not null,
  needs_approval boolean not null,
  notes text not null,
  created_at timestamptz not null,
  check (end_at > start_at),
  -- Searches by a shift's end rely on this to narrow an index of starts.
  constraint lasts_a_day_at_most check (end_at - start_at <= interval '25 hours'),
  check (status = 'cancelled' or (status = 'open') = (assignee_id is null)),
  constraint site_is_the_agencys
    foreign key (site_id, agency_id) references sites (id, agency_id),
  constraint assignee_is_the_agencys
    foreign key (assignee_id, agency_id) references users (id, agency_id),
  constraint one_shift_at_a_time
    exclude using gist (assignee_id with =, tstzrange(start_at, end_at) with &&)
    where (status not in ('open', 'cancelled'))
);
create index on shifts (agency_id, start_at, id);
create index on shifts (agency_id, status, start_at, id) include (site_id, end_at);
create index on shifts (site_id, start_at, id);
create index on shifts (assignee_id, start_at, id);
-- The search for open shifts, and the roles and rates that it offers.
create index on shifts (agency_id, start_at, id, hourly_rate) where status = 'open';
create index on shifts (agency_id, lower(role), start_at, id) where status = 'open';
create index on shifts (agency_id, floor(hourly_rate), start_at) where status = 'open';

-- A shift as its holder's phone may still know it, so that work done before
-- the phone heard of a change is kept.
create table former_assignments (
  id bigint generated always as identity primary key,
  shift_id uuid not null references shifts,
  user_id uuid not null references users,
  site_id uuid not null references sites,
  start_at timestamptz not null,
  end_at timestamptz not null,
  lone_worker boolean not null,
  lat double precision not null,
  lng double precision not null,
  geofence_radius_m integer not null
);
create index on former_assignments (shift_id, user_id);

create function remember_assignment() returns trigger language plpgsql as $$
begin
  insert into former_assignments
    (shift_id, user_id, site_id, start_at, end_at, lone_worker, lat, lng, geofence_radius_m)
  select old.id, old.assignee_id, old.site_id, old.start_at, old.end_at, old.lone_worker,
    lat, lng, geofence_radius_m
  from sites where id = old.site_id;
  return null;
end $$;

create trigger remember_assignment after update on shifts for each row
  when (
    old.status = 'assigned' and (
      new.status = 'cancelled'
      or (old.assignee_id, old.site_id, old.start_at, old.end_at)
        is distinct from (new.assignee_id, new.site_id, new.start_at, new.end_at)
    )
  )
  execute function remember_assignment();

create function remember_fence() returns trigger language plpgsql as $$
begin
  insert into former_assignments
    (shift_id, user_id, site_id, start_at, end_at, lone_worker, lat, lng, geofence_radius_m)
  select id, assignee_id, site_id, start_at, end_at, lone_worker,
    old.lat, old.lng, old.geofence_radius_m
  from shifts where site_id = old.id and status = 'assigned';
  return null;
end $$;

create trigger remember_fence after update on sites for each row
  when (
    (old.lat, old.lng, old.geofence_radius_m) <> (new.lat, new.lng, new.geofence_radius_m)
  )
  execute function remember_fence();
