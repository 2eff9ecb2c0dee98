import { invoiceTotals, type NewInvoice } from '@rotalight/core/pay/invoices';
import { estimatePay } from '@rotalight/core/shifts/pay';
import { fullName } from '@rotalight/core/staff/user';
import type { Db } from '../../database/database';
import { selectAgency } from '../agency/queries';
import { brokenRule, conflict, orNotFound } from '../refusals';
import type { Invoice } from './Invoice';
import {
  selectNextSerial,
  selectSupplier,
  selectWorkToInvoice,
} from './queries';

const SERIAL_DIGITS = 5;

/** Refuses whatever would make a faulty invoice, as none can be mended later. */
export async function draftInvoice(
  db: Db,
  agencyId: string,
  request: NewInvoice,
  now: Date,
): Promise<Invoice> {
  const supplier = await orNotFound(
    'subcontractor',
    selectSupplier(db, agencyId, request.userId),
  );

  const work = await selectWorkToInvoice(db, agencyId, request);
  if (work.length === 0) {
    const message = `${fullName(supplier)} has no approved timesheets left to invoice in this period.`;
    throw conflict('nothing_to_invoice', message);
  }

  const agency = await selectAgency(db, agencyId);
  const { invoiceAddress, invoicePrefix, vatPercent } = agency.config;
  if (!invoiceAddress) {
    const message = 'Add the agency’s invoice address under Customise first.';
    throw brokenRule('no_agency_address', message);
  }
  const { address, vatNumber } = supplier;
  if (!address) {
    const message = `${fullName(supplier)} has to add an address to their profile first.`;
    throw brokenRule('no_supplier_address', message);
  }

  const serial = await selectNextSerial(db, agencyId);
  return {
    agency,
    supplier: { ...supplier, address },
    serial,
    number: invoicePrefix + String(serial).padStart(SERIAL_DIGITS, '0'),
    issuedAt: now,
    periodStart: request.from,
    periodEnd: request.to,
    work,
    ...invoiceTotals(work.map(estimatePay), vatNumber ? vatPercent : null),
  };
}
