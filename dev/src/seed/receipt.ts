import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';

const TILL_ROLL = { size: [226, 260], margin: 20 };
const LINE_CHARACTERS = 30;

type Sale = { shop: string; item: string; amount: string; date: string };

/** A till receipt, as a PDF. */
export function drawReceipt({ shop, item, amount, date }: Sale) {
  const priced = (name: string) =>
    name + `£${amount}`.padStart(LINE_CHARACTERS - name.length);
  const rule = '-'.repeat(LINE_CHARACTERS);

  const receipt = new PdfDocument(TILL_ROLL);
  receipt
    .font('Courier-Bold', 13)
    .text(shop.toUpperCase(), { align: 'center' });
  receipt.font('Courier', 10).text(date, { align: 'center' }).moveDown();
  for (const line of [
    rule,
    priced(item),
    rule,
    priced('TOTAL'),
    priced('Card **** 4417'),
    rule,
  ]) {
    receipt.text(line).moveDown(0.5);
  }
  receipt
    .moveDown()
    .text('Please keep your receipt', { align: 'center' })
    .end();
  return buffer(receipt);
}
