import { createFormat } from '@rotalight/core/format/createFormat';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import { addressLines } from '@rotalight/core/profile/address';
import { estimatePay, paidMinutes } from '@rotalight/core/shifts/pay';
import { fullName } from '@rotalight/core/staff/user';
import type { Invoice } from './Invoice';

export type InvoiceWords = ReturnType<typeof wordInvoice>;

/** 7:20, since 7.33 times the rate would not give the line's amount. */
function hoursAndMinutes(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Everything that an invoice says, in the agency's labels and formats. */
export function wordInvoice({ agency, supplier, ...invoice }: Invoice) {
  const { config } = agency;
  const labels = resolveLabels(config.labels);
  const format = createFormat(agency, agency.timeZone);

  function detailsOf(address: string[], vatNumber: string | null) {
    const vatLine = vatNumber && `${labels['invoice.vatNumber']} ${vatNumber}`;
    return [...address, vatLine].filter(Boolean).join('\n');
  }

  return {
    title: labels['invoice.selfBilling'],
    number: invoice.number,
    parties: {
      captions: [labels['invoice.supplier'], labels['invoice.customer']],
      names: [fullName(supplier), agency.name],
      details: [
        detailsOf(addressLines(supplier.address), supplier.vatNumber),
        detailsOf(config.invoiceAddress.split(/\r?\n/), config.vatNumber),
      ],
    },
    dates: {
      captions: [labels['invoice.issued'], labels['invoice.period']],
      values: [
        format.day(invoice.issuedAt, 'withYear'),
        [invoice.periodStart, invoice.periodEnd]
          .map(date => format.date(date, 'withYear'))
          .join(' – '),
      ],
    },
    headings: [
      labels['invoice.date'],
      labels.shift,
      labels['invoice.hours'],
      labels['invoice.rate'],
      labels['invoice.amount'],
    ],
    lines: invoice.work.map(work => [
      `${format.date(work.date, 'medium')}\n${format.times(work, work.timeZone)}`,
      `${work.role}\n${work.siteName}`,
      hoursAndMinutes(paidMinutes(work)),
      `${format.money(work.payRate)}\n${labels[`invoice.per.${work.rateUnit}`]}`,
      format.money(estimatePay(work)),
    ]),
    subtotals: invoice.vat
      ? [
          [labels['invoice.subtotal'], format.money(invoice.gross)],
          [
            `${labels['invoice.vat']} ${config.vatPercent}%`,
            format.money(invoice.vat),
          ],
        ]
      : [],
    total: [labels['invoice.total'], format.money(invoice.net)],
    notes: [
      labels['invoice.selfBillingNote'],
      labels[invoice.vat ? 'invoice.vatNote' : 'invoice.noVatNote'],
    ],
  };
}
