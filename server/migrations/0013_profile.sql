alter table users
  add column date_of_birth date,
  add column address jsonb,
  add column vat_number text;

create table profile_items (
  id uuid primary key,
  position bigint generated always as identity,
  agency_id uuid not null,
  user_id uuid not null,
  kind text not null
    check (kind in ('experience', 'qualification', 'skill', 'result', 'language')),
  title text not null,
  level text,
  issuer text,
  valid_from date,
  valid_to date,
  file_id uuid references files,
  check (valid_to >= valid_from),
  foreign key (user_id, agency_id) references users (id, agency_id)
);
create index on profile_items (user_id, position);
create index on profile_items (agency_id, valid_to, id)
  where kind = 'qualification';

-- "Expired" is never stored: it follows from the date in the agency's zone.
create table right_to_work_docs (
  id uuid primary key,
  position bigint generated always as identity,
  agency_id uuid not null,
  user_id uuid not null,
  doc_type text not null,
  file_id uuid not null references files,
  expires_on date,
  status text not null default 'pending'
    check (status in ('pending', 'verified', 'rejected')),
  reviewer_note text,
  uploaded_at timestamptz not null,
  -- A document that was uploaded later has been verified too.
  is_superseded boolean not null default false,
  reviewed_by uuid references users,
  reviewed_at timestamptz,
  check (status <> 'rejected' or reviewer_note is not null),
  foreign key (user_id, agency_id) references users (id, agency_id)
);
create index on right_to_work_docs (user_id, position);
create index on right_to_work_docs (agency_id, position)
  where status = 'pending';
create index on right_to_work_docs (agency_id, expires_on, id)
  where status = 'verified' and not is_superseded;

-- A row for each change, so that the details in use stay until it is confirmed.
create table bank_details (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  agency_id uuid not null,
  user_id uuid not null,
  account_name text not null,
  sort_code_or_routing text not null check (sort_code_or_routing ~ '^[0-9]+$'),
  encrypted_account_number bytea not null,
  last_four text not null check (last_four ~ '^[0-9]{4}$'),
  status text not null default 'pending'
    check (status in ('pending', 'active', 'rejected', 'replaced')),
  reviewer_note text,
  updated_at timestamptz not null,
  reviewed_by uuid references users,
  reviewed_at timestamptz,
  check (status <> 'rejected' or reviewer_note is not null),
  foreign key (user_id, agency_id) references users (id, agency_id)
);
create unique index one_active_and_one_pending_account
  on bank_details (user_id, status) where status in ('pending', 'active');
create index on bank_details (user_id, position);
create index on bank_details (agency_id, position) where status = 'pending';

-- Each time that a coordinator was shown a full account number.
create table bank_number_looks (
  id bigint generated always as identity primary key,
  bank_details_id uuid not null references bank_details,
  coordinator_id uuid not null references users,
  looked_at timestamptz not null
);
create index on bank_number_looks (bank_details_id, id);
