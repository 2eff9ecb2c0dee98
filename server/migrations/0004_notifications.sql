create table notifications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null,
  record_id uuid not null,
  summary text not null,
  reason text,
  created_at timestamptz not null,
  read_at timestamptz
);
create index on notifications (user_id, position);
create index on notifications (user_id) where read_at is null;

-- One install of the app, for as long as its sign-in lasts.
create table push_tokens (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users,
  token text not null,
  platform text not null check (platform in ('android', 'ios'))
);

-- Where socket.io's adapter passes events that are too large for NOTIFY.
create table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
