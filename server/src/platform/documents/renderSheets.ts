import { bangkokStamp } from '@kwian/core/format/time';
import { stringify } from 'csv-stringify/sync';
import writeExcelFile, { type Cell as ExcelCell } from 'write-excel-file/node';
import type { Cell, CellType, Sheet } from './content';

// In characters.
const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 45;
const COLUMN_PADDING = 3;

/** The default height clips Thai tone marks in bold. */
const HEADER_HEIGHT_PT = 22;

function toCsvCell(cell: Cell, type: CellType): Cell {
  if (cell === null || cell === undefined) return null;
  if (type === 'time') return bangkokStamp(cell);
  return type === 'money' ? Number(cell).toFixed(2) : cell;
}

export const renderCsv = ({ columns, rows }: Sheet): Buffer =>
  Buffer.from(
    stringify(
      [
        columns.map(({ heading }) => heading),
        ...rows.map(row =>
          columns.map(({ type }, index) => toCsvCell(row[index], type)),
        ),
      ],
      {
        // Excel reads UTF-8, and so Thai, only after a byte-order mark.
        bom: true,
        escape_formulas: true,
        quoted_string: true,
        record_delimiter: 'windows',
      },
    ),
  );

function toExcelCell(cell: Cell, type: CellType): ExcelCell {
  if (cell === null || cell === undefined) return null;
  switch (type) {
    case 'text':
      // With the text format, the value stays text even after the cell is edited.
      return { type: String, value: String(cell), format: '@' };
    case 'number':
      return { type: Number, value: Number(cell) };
    case 'money':
      return { type: Number, value: Number(cell), format: '#,##0.00' };
    case 'time':
      // A cell has no time zone, and the library writes a Date's UTC fields.
      return {
        type: Date,
        value: new Date(`${bangkokStamp(cell)}Z`),
        format: 'yyyy-mm-dd hh:mm',
      };
  }
}

const getColumnWidths = ({ columns, rows }: Sheet): { width: number }[] =>
  columns.map(({ heading, type }, index) => {
    const maxLength = rows.reduce(
      (length, row) =>
        Math.max(length, String(toCsvCell(row[index], type)).length),
      Math.max(heading.length, MIN_COLUMN_WIDTH),
    );
    return { width: Math.min(maxLength + COLUMN_PADDING, MAX_COLUMN_WIDTH) };
  });

const toExcelRows = ({ columns, rows, emptyMessage }: Sheet): ExcelCell[][] => [
  columns.map(({ heading, type }) => ({
    value: heading,
    fontWeight: 'bold',
    align: type === 'text' ? 'left' : 'right',
    height: HEADER_HEIGHT_PT,
  })),
  ...rows.map(row =>
    columns.map(({ type }, index) => toExcelCell(row[index], type)),
  ),
  ...(rows.length === 0 ? [[emptyMessage]] : []),
];

export const renderWorkbook = (sheets: Sheet[]): Promise<Buffer> =>
  writeExcelFile(
    sheets.map(sheet => ({
      sheet: sheet.name,
      data: toExcelRows(sheet),
      columns: getColumnWidths(sheet),
      stickyRowsCount: 1,
    })),
  ).toBuffer();
