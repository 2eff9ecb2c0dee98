export const payLabels = {
  'pay.netFor': 'Net {pay}, {{period}}',
  'pay.gross': 'Gross',
  'pay.deductions': 'Deductions',
  'pay.breakdown': 'Gross {{gross}} · deductions {{deductions}}',
  'pay.earlier': 'Earlier',
  'pay.open.payslip': 'Open {payslip}',
  'pay.open.invoice': 'Open {invoice}',
  'pay.payslipTitle': '{Payslip} {{period}}',
  'pay.print': 'Print',
  'pay.share': 'Share',
  'pay.empty': 'No {payslips} yet',
  'pay.emptyHint': 'Each {payslip} shows here once your {agency} has added it.',

  'invoice.title': '{Invoice} {{number}}',
  'invoice.withVat': '{{number}} · includes {{vat}} VAT',
  'invoice.empty': 'No {invoices} yet',
  'invoice.emptyHint':
    'Your {agency} makes them from your approved {timesheets}, with the address and any VAT number in your {profile}.',

  'invoice.selfBilling': 'Self-billing {invoice}',
  'invoice.issued': 'Date of issue',
  'invoice.period': 'Period',
  'invoice.supplier': 'Supplier',
  'invoice.customer': 'Customer',
  'invoice.vatNumber': 'VAT number',
  'invoice.date': 'Date',
  'invoice.hours': 'Hours',
  'invoice.rate': 'Rate',
  'invoice.per.hour': 'per hour',
  'invoice.per.shift': 'per {shift}',
  'invoice.amount': 'Amount',
  'invoice.subtotal': 'Subtotal',
  'invoice.vat': 'VAT',
  'invoice.total': 'Total',
  'invoice.selfBillingNote':
    'The customer issued this {invoice} on the supplier’s behalf, from approved {timesheets}.',
  'invoice.vatNote':
    'The VAT shown is the supplier’s output tax, due to the tax authority.',
  'invoice.noVatNote':
    'No VAT is charged, as the supplier has given no VAT number.',
};
