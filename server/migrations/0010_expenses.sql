-- A draft stays on the worker's phone, so a claim starts here as submitted.
create table expense_claims (
  id uuid primary key,
  agency_id uuid not null,
  user_id uuid not null,
  shift_id uuid references shifts,
  date date not null,
  category text not null,
  -- It has no fixed scale, and so keeps its currency's number of decimals.
  amount numeric not null check (amount > 0 and amount <= 10000),
  currency text not null check (currency ~ '^[A-Z]{3}$'),
  description text not null,
  receipt_file_id uuid not null references files,
  status text not null default 'submitted'
    check (status in ('submitted', 'approved', 'rejected', 'paid')),
  rejection_reason text,
  reviewed_by uuid references users,
  reviewed_at timestamptz,
  submitted_at timestamptz not null,
  device_at timestamptz not null,
  is_clock_wrong boolean not null default false,
  check ((status = 'rejected') = (rejection_reason is not null)),
  foreign key (user_id, agency_id) references users (id, agency_id)
);
create index on expense_claims (user_id, submitted_at, id);
create index on expense_claims (agency_id, status, submitted_at, id);
