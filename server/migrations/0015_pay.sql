create table pay_records (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  agency_id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('payslip', 'invoice')),
  period_start date not null,
  period_end date not null check (period_end >= period_start),
  gross numeric not null,
  -- Negative when a tax refund outweighs what was taken off.
  deductions numeric not null,
  vat numeric check (vat is null or kind = 'invoice'),
  net numeric not null check (net = gross - deductions + coalesce(vat, 0)),
  -- Not from a sequence, which would leave a gap after every rollback.
  invoice_serial integer check ((invoice_serial is not null) = (kind = 'invoice')),
  invoice_number text check ((invoice_number is not null) = (kind = 'invoice')),
  document_file_id uuid not null references files,
  created_at timestamptz not null,
  foreign key (user_id, agency_id) references users (id, agency_id),
  unique (agency_id, invoice_serial)
);
create unique index one_payslip_a_period
  on pay_records (user_id, period_start, period_end) where kind = 'payslip';
create index on pay_records (user_id, period_end, position);
create index on pay_records (agency_id, kind, position);

create table payroll_exports (
  id uuid primary key default gen_random_uuid(),
  agency_id uuid not null,
  number integer not null,
  kind text not null check (kind in ('timesheets', 'expenses')),
  up_to date not null,
  row_count integer not null check (row_count > 0),
  csv text not null,
  exported_by uuid not null,
  exported_at timestamptz not null,
  paid_at timestamptz check (paid_at is null or kind = 'expenses'),
  foreign key (exported_by, agency_id) references users (id, agency_id),
  unique (agency_id, number)
);

alter table timesheets
  add column export_id uuid references payroll_exports,
  add column invoice_id uuid references pay_records,
  add constraint paid_one_way check (export_id is null or invoice_id is null),
  add check (status = 'approved' or num_nonnulls(export_id, invoice_id) = 0);
create index on timesheets (invoice_id) where invoice_id is not null;
create index on timesheets (agency_id, user_id, start_at)
  where status = 'approved' and export_id is null and invoice_id is null;
create index on users (agency_id, id) where employment_type <> 'employee';

alter table expense_claims
  add column export_id uuid references payroll_exports,
  add check (status in ('approved', 'paid') or export_id is null);
create index on expense_claims (export_id) where export_id is not null;
create index on expense_claims (agency_id, date)
  where status = 'approved' and export_id is null;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise integrity_constraint_violation
    using message = format('This row of %s is final.', tg_table_name);
end $$;

create trigger invoice_is_final before update or delete on pay_records
  for each row when (old.kind = 'invoice')
  execute function refuse_change();

create trigger export_is_final before update of csv or delete on payroll_exports
  for each row execute function refuse_change();

create trigger paid_timesheet_is_final before update or delete on timesheets
  for each row when (old.export_id is not null or old.invoice_id is not null)
  execute function refuse_change();
