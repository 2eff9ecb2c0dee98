import sql from 'sql-template-tag';
import { nameJson } from '../staff/columns';

export const payRecordColumns = sql`
  id, user_id as "userId", kind, period_start as "periodStart",
  period_end as "periodEnd", gross, deductions, vat, net,
  invoice_number as "invoiceNumber", document_file_id as "documentFileId",
  created_at as "createdAt",
  ${nameJson()} as "user"`;
