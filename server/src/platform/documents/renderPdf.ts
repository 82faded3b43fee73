import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { MAX_PHOTOS } from '@kwian/core/limits';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { PACKAGE_DIR, photoPath } from '../paths';
import type { PdfBlock, PdfColumn, PdfContent, PdfText } from './content';

type Pdf = PDFKit.PDFDocument;

const FONTS_DIR = join(PACKAGE_DIR, 'assets', 'fonts');
const STYLES = {
  title: { font: 'SemiBold', size: 18, color: '#21357C' },
  heading: { font: 'SemiBold', size: 11.5, color: '#21357C' },
  strong: { font: 'SemiBold', size: 9, color: '#0F172A' },
  body: { font: 'Regular', size: 9, color: '#0F172A' },
  muted: { font: 'Regular', size: 9, color: '#566A89' },
};
type Style = keyof typeof STYLES;

const RULE_COLOR = '#E5E7EB';
const HEADER_FILL = '#E9EEFF';

// In points.
const MARGIN = 44;
const CELL_PADDING_X = 5;
const CELL_PADDING_Y = 1.5;
const BLOCK_GAP = 9;
/** A heading moves to the next page unless this much fits, so that it never ends a page. */
const MIN_SECTION_HEIGHT = 90;

/** Over 300 dpi in print, at a fraction of a stored photo's bytes. */
const PHOTO_EDGE_PX = 480;

const FACT_COLUMNS = [{ width: 1, style: 'muted' }, { width: 3 }] as const;

const thaiWords = new Intl.Segmenter('th', { granularity: 'word' });

function applyStyle(pdf: Pdf, style: Style): Pdf {
  const { font, size, color } = STYLES[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** pdfkit knows no Thai word boundaries, so a line that must wrap gets zero-width spaces. */
const prepareText = (pdf: Pdf, text: PdfText, width: number): string =>
  [text]
    .flat()
    .map(line => line.replace(/\s+/g, ' '))
    .map(line =>
      pdf.widthOfString(line) <= width
        ? line
        : line.replace(/\p{Script=Thai}+/gu, run =>
            Array.from(thaiWords.segment(run), word => word.segment).join(
              '\u200B',
            ),
          ),
    )
    .join('\n');

const getContentWidth = (pdf: Pdf): number => pdf.page.width - 2 * MARGIN;

const hasRoomFor = (pdf: Pdf, height: number): boolean =>
  pdf.y + height <= pdf.page.maxY();

/** Shaping reorders Thai marks, so the text is also stored as typed, for copying and searching. */
function drawText(
  pdf: Pdf,
  text: string,
  x: number,
  y: number,
  options: PDFKit.Mixins.TextOptions,
): void {
  const actual = text.replaceAll('\u200B', '').replaceAll('\n', ' ');
  pdf
    .markContent('Span', { actual })
    .text(text, x, y, options)
    .endMarkedContent();
}

function drawParagraph(pdf: Pdf, text: string, style: Style): void {
  const width = getContentWidth(pdf);
  applyStyle(pdf, style);
  drawText(pdf, prepareText(pdf, text, width), MARGIN, pdf.y, { width });
}

type Column = Omit<PdfColumn, 'heading'> & { style?: Style };

interface Row {
  height: number;
  cells: (Column & { style: Style; text: string; x: number })[];
}

function layOutRow(
  pdf: Pdf,
  columns: readonly Column[],
  texts: PdfText[],
  rowStyle: Style,
): Row {
  const pointsPerUnit =
    getContentWidth(pdf) / columns.reduce((sum, { width }) => sum + width, 0);
  const row: Row = { height: 0, cells: [] };
  let x = MARGIN + CELL_PADDING_X;
  for (const [index, column] of columns.entries()) {
    const { align, style = rowStyle } = column;
    const width = column.width * pointsPerUnit - 2 * CELL_PADDING_X;
    const text = prepareText(applyStyle(pdf, style), texts[index] ?? '', width);
    const height = pdf.heightOfString(text, { width }) + 2 * CELL_PADDING_Y;
    row.height = Math.max(row.height, height);
    row.cells.push({ text, x, width, align, style });
    x += column.width * pointsPerUnit;
  }
  return row;
}

function drawRow(pdf: Pdf, { height, cells }: Row, fill?: string): void {
  const top = pdf.y;
  const rowWidth = getContentWidth(pdf);
  if (fill) pdf.rect(MARGIN, top, rowWidth, height).fill(fill);
  for (const { text, x, width, align, style } of cells) {
    applyStyle(pdf, style);
    drawText(pdf, text, x, top + CELL_PADDING_Y, { width, align });
  }
  pdf.rect(MARGIN, top + height, rowWidth, 0.5).fill(RULE_COLOR);
  pdf.y = top + height;
}

/** Keeps each row on one page, and repeats `header` at the top of each page. */
function drawRows(pdf: Pdf, rows: Row[], header?: Row): void {
  for (const [index, row] of rows.entries()) {
    const headerHeight = index === 0 ? (header?.height ?? 0) : 0;
    const startsPage = !hasRoomFor(pdf, headerHeight + row.height);
    if (startsPage) pdf.addPage();
    if (header && (startsPage || index === 0))
      drawRow(pdf, header, HEADER_FILL);
    drawRow(pdf, row);
  }
}

/** Draws up to `MAX_PHOTOS` in one row, uncropped. */
async function drawPhotos(pdf: Pdf, paths: string[]): Promise<void> {
  const cellWidth = getContentWidth(pdf) / MAX_PHOTOS;
  const edge = cellWidth - 2 * CELL_PADDING_X;
  pdf.y += BLOCK_GAP;
  if (!hasRoomFor(pdf, edge)) pdf.addPage();
  const top = pdf.y;
  // A restore with --allow-missing-photos can leave an upload without its file.
  for (const [index, path] of paths.filter(existsSync).entries()) {
    const jpeg = await sharp(path)
      .resize(PHOTO_EDGE_PX, PHOTO_EDGE_PX, { fit: 'inside' })
      .toBuffer();
    pdf.image(jpeg, MARGIN + CELL_PADDING_X + index * cellWidth, top, {
      fit: [edge, edge],
    });
  }
  pdf.y = top + edge;
}

async function drawBlock(
  pdf: Pdf,
  block: PdfBlock,
  dataDir: string,
): Promise<void> {
  switch (block.kind) {
    case 'heading':
      pdf.y += BLOCK_GAP;
      if (!hasRoomFor(pdf, MIN_SECTION_HEIGHT)) pdf.addPage();
      return drawParagraph(pdf, block.text, 'heading');
    case 'note':
      pdf.y += BLOCK_GAP;
      return drawParagraph(pdf, block.text, 'muted');
    case 'facts':
      return drawRows(
        pdf,
        block.rows.map(texts => layOutRow(pdf, FACT_COLUMNS, texts, 'body')),
      );
    case 'photos':
      return drawPhotos(
        pdf,
        block.uploadIds.map(id => photoPath(dataDir, id)),
      );
    case 'table': {
      const { columns, totalRow } = block;
      const headings = columns.map(({ heading }) => heading);
      const rows = block.rows.map(texts =>
        layOutRow(pdf, columns, texts, 'body'),
      );
      if (totalRow) rows.push(layOutRow(pdf, columns, totalRow, 'strong'));
      return drawRows(pdf, rows, layOutRow(pdf, columns, headings, 'strong'));
    }
  }
}

function drawFooters(pdf: Pdf, { subtitle, language }: PdfContent): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 1; page <= count; page++) {
    pdf.switchToPage(page - 1);
    const pageNumber = {
      en: `Page ${page} of ${count}`,
      th: `หน้า ${page} จาก ${count}`,
    }[language];
    // With a height, pdfkit writes in the bottom margin and starts no new page.
    applyStyle(pdf, 'muted').text(
      `${pageNumber} · ${subtitle}`,
      MARGIN,
      pdf.page.maxY() + BLOCK_GAP,
      {
        width: getContentWidth(pdf),
        height: pdf.currentLineHeight(true),
        ellipsis: true,
      },
    );
  }
}

export async function renderPdf(
  content: PdfContent,
  dataDir: string,
): Promise<Buffer> {
  const { title, subtitle, language, blocks } = content;
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    lang: language,
    info: { Title: title, Creator: 'Kwian' },
  });
  for (const weight of ['Regular', 'SemiBold']) {
    pdf.registerFont(weight, join(FONTS_DIR, `NotoSansThai-${weight}.ttf`));
  }
  drawParagraph(pdf, title, 'title');
  drawParagraph(pdf, subtitle, 'muted');
  for (const block of blocks) await drawBlock(pdf, block, dataDir);
  drawFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}
