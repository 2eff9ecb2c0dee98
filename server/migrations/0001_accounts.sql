create extension if not exists pg_trgm;

create table agencies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  time_zone text not null,
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  locale text not null,
  config jsonb not null,
  updated_at timestamptz not null
);

create table users (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  role text not null check (role in ('staff', 'coordinator')),
  email text not null check (email = lower(btrim(email))),
  phone text,
  first_name text not null,
  last_name text not null,
  employment_type text not null
    check (employment_type in ('employee', 'subcontractor')),
  status text not null default 'active'
    check (status in ('active', 'suspended')),
  constraint one_account_an_agency unique (email, agency_id),
  -- Other tables refer to this pair, so that no row can span two agencies.
  unique (id, agency_id)
);
create index on users (agency_id, role, last_name, first_name, id);
-- A list of pending entries would make the planner pass this index over.
create index on users
  using gin ((first_name || ' ' || last_name || ' ' || email) gin_trgm_ops)
  with (fastupdate = off);

-- Kept for unknown addresses too, so that every address meets the same limit.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  email text not null,
  code_hash bytea not null,
  created_at timestamptz not null,
  wrong_tries integer not null default 0,
  is_spent boolean not null default false
);
create index on sign_in_codes (email, id);
create index on sign_in_codes (created_at);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  signed_in_at timestamptz not null,
  refreshed_at timestamptz not null,
  -- The number of the newest refresh token.
  generation integer not null default 0
);
create index on sessions (user_id);

-- An instant as the API writes it, for use inside JSON that SQL builds.
create function iso(instant timestamptz) returns text
  language sql stable
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
