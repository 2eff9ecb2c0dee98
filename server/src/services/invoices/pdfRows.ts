import { colors } from '@rotalight/core/look/colors';

// pdfkit's own tables cut text short in a cell of several lines.

export type Pdf = PDFKit.PDFDocument;

// A PDF's built-in fonts have no Polish, Greek or Cyrillic letters.
const REGULAR = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');
const BOLD = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf');

const CELL_PADDING = 6;

export type RowLook = {
  size?: number;
  color?: string;
  /** Above and below the text. */
  padding?: number;
  isBold?: boolean;
  isTinted?: boolean;
  isRuled?: boolean;
};

const plain = { size: 9, color: colors.text, padding: CELL_PADDING };

/** Its left edge is measured from the page's, in points. */
export type Column = { x: number; width: number; align?: 'right' };

/** Draws texts side by side, on a new page when they don't fit on this one. */
export function drawRow(
  pdf: Pdf,
  columns: Column[],
  texts: string[],
  ownLook: RowLook = {},
) {
  const look = { ...plain, ...ownLook };
  const cells = columns.map(({ x, width, align }, index) => ({
    text: texts[index] ?? '',
    x: x + CELL_PADDING,
    options: { width: width - 2 * CELL_PADDING, align, lineGap: 1.5 },
  }));
  const font = look.isBold ? BOLD : REGULAR;

  pdf.font(font, look.size);
  const heights = cells.map(cell =>
    pdf.heightOfString(cell.text, cell.options),
  );
  const height = Math.max(...heights) + 2 * look.padding;
  makeRoom(pdf, height);

  const top = pdf.y;
  const left = Math.min(...columns.map(({ x }) => x));
  const right = Math.max(...columns.map(({ x, width }) => x + width));
  if (look.isTinted)
    pdf.rect(left, top, right - left, height).fill(colors.tint);
  if (look.isRuled) {
    pdf.rect(left, top + height, right - left, 0.5).fill(colors.border);
  }

  // A new page may have begun with a row in another font.
  pdf.font(font, look.size).fillColor(look.color);
  for (const { text, x, options } of cells) {
    pdf.text(text, x, top + look.padding, options);
  }
  pdf.y = top + height;
}

export function makeRoom(pdf: Pdf, height: number) {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}
