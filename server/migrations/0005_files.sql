create table files (
  id uuid primary key,
  agency_id uuid not null,
  owner_id uuid not null,
  mime text not null
    check (mime in ('image/jpeg', 'image/png', 'image/heic', 'application/pdf')),
  size_bytes integer not null check (size_bytes between 1 and 15 * 1048576),
  storage_key text not null unique,
  foreign key (owner_id, agency_id) references users (id, agency_id)
);

-- The workers who were sent a file that somebody else owns.
create table file_recipients (
  file_id uuid references files,
  user_id uuid references users,
  primary key (file_id, user_id)
);
