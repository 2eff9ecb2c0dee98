import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

/** A payslip such as a payroll bureau might send, as a PDF. */
export function drawPayslip(lines: [label: string, value: string][]) {
  const payslip = new PdfDocument({ size: 'A5', margin: 36 });
  payslip.font('Helvetica-Bold', 18).text('Payslip');
  payslip.font('Helvetica', 11).text('Harbourside Staffing').moveDown(2);
  payslip.table({
    defaultStyle: { border: [0, 0, 0.5, 0], padding: [8, 0] },
    columnStyles: [{}, { align: { x: 'right' } }],
    data: lines,
  });
  payslip.end();
  return buffer(payslip);
}
