create table conversations (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  user_id uuid not null,
  title text not null,
  -- Raising this locks the row, so messages commit in the order of their
  -- positions. A sequence would let a reader see 8 before 7, and skip 7.
  last_position integer not null default 0,
  active_at timestamptz(3) not null default 'epoch',
  foreign key (user_id, agency_id) references users (id, agency_id),
  unique (user_id, title)
);
create index on conversations (agency_id, active_at, id);

create table messages (
  id uuid primary key,
  conversation_id uuid not null references conversations,
  position integer not null,
  sender_id uuid not null references users,
  is_from_staff boolean not null,
  body text not null,
  attachment_file_id uuid references files,
  sent_at timestamptz not null,
  device_at timestamptz not null,
  is_clock_wrong boolean not null default false,
  read_at timestamptz,
  unique (conversation_id, position),
  check (body <> '' or attachment_file_id is not null)
);
create index on messages (is_from_staff, conversation_id, position)
  where read_at is null;

-- A trigger, so that a worker can write to the agency however they were added.
create function open_first_conversations() returns trigger
language plpgsql as $$
begin
  insert into conversations (agency_id, user_id, title)
  select added.agency_id, added.id, agencies.name
  from added join agencies on agencies.id = added.agency_id
  where added.role = 'staff';
  return null;
end $$;

create trigger open_first_conversations after insert on users
  referencing new table as added
  for each statement execute function open_first_conversations();

create table news (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  agency_id uuid not null references agencies,
  title text not null,
  body text not null,
  published_at timestamptz not null
);
create index on news (agency_id, position);

create table news_reads (
  news_id uuid references news on delete cascade,
  user_id uuid references users,
  read_at timestamptz not null,
  primary key (user_id, news_id)
);
create index on news_reads (news_id);
