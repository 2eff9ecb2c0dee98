import { id, text } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { InvoiceDue, NewInvoice } from '@rotalight/core/pay/invoices';
import { inCurrencyDecimals } from '@rotalight/core/pay/money';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor } from '../../database/paging';
import { payRecordColumns } from '../pay/columns';
import { unpaidWork, type Work } from '../pay/unpaidWork';
import { userColumns } from '../staff/columns';
import type { Invoice, Supplier } from './Invoice';

const byName = z.tuple([text, text, id]);

export function selectInvoicesDue(db: Db, agencyId: string, query: PageQuery) {
  const after = readCursor(query.cursor, byName);
  return db.many<Omit<InvoiceDue, 'gross'> & { work: Work[] }>(sql`
    select users.id, first_name as "firstName", last_name as "lastName",
      address is not null as "hasAddress", due.*
    from users join lateral (
      select count(*)::integer as "timesheetCount", min(date) as "firstDate",
        max(date) as "lastDate", json_agg(work) as work
      from (${unpaidWork(agencyId)}) work where "userId" = users.id
    ) due on due."timesheetCount" > 0
    where agency_id = ${agencyId} and role = 'staff'
      and employment_type = 'subcontractor'
      ${after ? sql`and (last_name, first_name, id) > (${after[0]}, ${after[1]}, ${after[2]})` : empty}
    order by last_name, first_name, id
    limit ${query.limit + 1}`);
}

export function selectSupplier(db: Db, agencyId: string, userId: string) {
  return db.maybeOne<Supplier>(sql`
    select ${userColumns}, nullif(vat_number, '') as "vatNumber"
    from users
    where id = ${userId} and agency_id = ${agencyId}
      and employment_type = 'subcontractor'`);
}

export function selectWorkToInvoice(
  db: Db,
  agencyId: string,
  { userId, from, to }: NewInvoice,
) {
  return db.many<Work>(sql`
    select * from (${unpaidWork(agencyId)}) work
    where "userId" = ${userId} and date between ${from} and ${to}
    order by "startAt", id`);
}

export async function selectNextSerial(db: Db, agencyId: string) {
  const { serial } = await db.one<{ serial: number }>(sql`
    select coalesce(max(invoice_serial), 0) + 1 as serial
    from pay_records where agency_id = ${agencyId}`);
  return serial;
}

/** Stores the invoice, and ties its timesheets to it. */
export function insertInvoice(db: Db, invoice: Invoice, fileId: string) {
  return db.one<PayRecord>(sql`
    with issued as (
      insert into pay_records (agency_id, user_id, kind, period_start,
        period_end, gross, deductions, vat, net, invoice_serial, invoice_number,
        document_file_id, created_at)
      values (${invoice.agency.id}, ${invoice.supplier.id}, 'invoice',
        ${invoice.periodStart}, ${invoice.periodEnd}, ${invoice.gross},
        ${inCurrencyDecimals({ amount: '0', currency: invoice.agency.currency })},
        ${invoice.vat}, ${invoice.net}, ${invoice.serial}, ${invoice.number},
        ${fileId}, ${invoice.issuedAt})
      returning *
    ), tied as (
      update timesheets set invoice_id = (select id from issued)
      where id = any (${invoice.work.map(timesheet => timesheet.id)})
    )
    select ${payRecordColumns} from issued`);
}
