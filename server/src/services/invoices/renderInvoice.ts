import { buffer } from 'node:stream/consumers';
import { colors } from '@rotalight/core/look/colors';
import PDFDocument from 'pdfkit';
import {
  drawRow,
  makeRoom,
  type Column,
  type Pdf,
  type RowLook,
} from './pdfRows';
import type { InvoiceWords } from './wordInvoice';

// In points, on a page that is 595 wide.
const MARGIN = 45;
const GAP = 16;
const LAST_LINE_TO_END_HEIGHT = 170;

const wholeWidth: Column[] = [{ x: MARGIN, width: 505 }];
const halves: Column[] = [
  { x: MARGIN, width: 250 },
  { x: 300, width: 250 },
];
const lineColumns: Column[] = [
  { x: MARGIN, width: 105 },
  { x: 150, width: 175 },
  { x: 325, width: 55, align: 'right' },
  { x: 380, width: 80, align: 'right' },
  { x: 460, width: 90, align: 'right' },
];
const totalColumns: Column[] = [
  { x: 300, width: 120 },
  { x: 420, width: 130, align: 'right' },
];

const looks = {
  title: { size: 20, isBold: true, color: colors.primaryDark, padding: 1 },
  number: { size: 12, color: colors.primaryDark, padding: 1 },
  caption: { color: colors.muted, padding: 1 },
  name: { size: 11, isBold: true, padding: 1 },
  detail: { padding: 1 },
  headings: { isBold: true, isTinted: true, color: colors.primaryDark },
  line: { isRuled: true, padding: 3 },
  subtotal: { padding: 4 },
  total: { size: 11, isBold: true, isTinted: true, color: colors.primaryDark },
} satisfies Record<string, RowLook>;

function drawTitle(pdf: Pdf, { title, number }: InvoiceWords) {
  drawRow(pdf, wholeWidth, [title], looks.title);
  drawRow(pdf, wholeWidth, [number], looks.number);
}

function drawParties(pdf: Pdf, { parties }: InvoiceWords) {
  drawRow(pdf, halves, parties.captions, looks.caption);
  drawRow(pdf, halves, parties.names, looks.name);
  drawRow(pdf, halves, parties.details, looks.detail);
}

function drawDates(pdf: Pdf, { dates }: InvoiceWords) {
  drawRow(pdf, halves, dates.captions, looks.caption);
  drawRow(pdf, halves, dates.values, looks.detail);
}

function drawLines(pdf: Pdf, { headings, lines }: InvoiceWords) {
  const drawHeadings = () =>
    drawRow(pdf, lineColumns, headings, looks.headings);
  drawHeadings();
  pdf.on('pageAdded', drawHeadings);
  for (const line of lines) {
    // So that the totals never stand alone on a page.
    if (line === lines.at(-1)) makeRoom(pdf, LAST_LINE_TO_END_HEIGHT);
    drawRow(pdf, lineColumns, line, looks.line);
  }
  pdf.off('pageAdded', drawHeadings);
}

function drawTotals(pdf: Pdf, { subtotals, total }: InvoiceWords) {
  for (const row of subtotals) drawRow(pdf, totalColumns, row, looks.subtotal);
  drawRow(pdf, totalColumns, total, looks.total);
}

function drawNotes(pdf: Pdf, { notes }: InvoiceWords) {
  for (const note of notes) drawRow(pdf, wholeWidth, [note], looks.caption);
}

function drawFooters(pdf: Pdf, { number }: InvoiceWords) {
  const { count } = pdf.bufferedPageRange();
  for (let page = 1; page <= count; page++) {
    pdf.switchToPage(page - 1);
    pdf.y = pdf.page.maxY() + GAP / 2;
    pdf.page.margins.bottom = 0;
    drawRow(pdf, wholeWidth, [`${number} · ${page} / ${count}`], looks.caption);
  }
}

const sections = [
  drawTitle,
  drawParties,
  drawDates,
  drawLines,
  drawTotals,
  drawNotes,
];

export function renderInvoice(words: InvoiceWords): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    info: { Title: `${words.title} ${words.number}` },
  });
  for (const draw of sections) {
    draw(pdf, words);
    pdf.y += GAP;
  }
  drawFooters(pdf, words);
  pdf.end();
  return buffer(pdf);
}
