import sql from 'sql-template-tag';

export const payRecordColumns = sql`
  id, user_id as "userId", kind, period_start as "periodStart",
  period_end as "periodEnd", gross, deductions, vat, net,
  invoice_number as "invoiceNumber", document_file_id as "documentFileId",
  created_at as "createdAt",
  (select json_build_object('firstName', first_name, 'lastName', last_name)
    from users where users.id = user_id) as "user"`;
