create table report_forms (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null references agencies,
  current_version integer not null default 1,
  -- A withdrawn form stays, for the reports that were or will be sent on it.
  is_withdrawn boolean not null default false,
  unique (id, agency_id)
);
create index on report_forms (agency_id);

-- An edit adds a version, so that a report always reads as it was filled in.
create table report_form_versions (
  form_id uuid references report_forms,
  version integer,
  title text not null,
  fields jsonb not null,
  created_at timestamptz not null,
  primary key (form_id, version)
);

create table report_submissions (
  id uuid primary key,
  agency_id uuid not null,
  user_id uuid not null,
  form_id uuid not null,
  form_version integer not null,
  shift_id uuid references shifts,
  answers jsonb not null,
  submitted_at timestamptz not null,
  device_at timestamptz not null,
  is_clock_wrong boolean not null default false,
  foreign key (user_id, agency_id) references users (id, agency_id),
  foreign key (form_id, agency_id) references report_forms (id, agency_id),
  foreign key (form_id, form_version) references report_form_versions
);
create index on report_submissions (user_id, submitted_at, id);
create index on report_submissions (agency_id, submitted_at, id);
create index on report_submissions (form_id, submitted_at, id);

create table report_files (
  report_id uuid references report_submissions,
  position integer,
  file_id uuid not null references files,
  primary key (report_id, position)
);
