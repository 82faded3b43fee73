import type { Language } from '@kwian/core/language';
import type { QueryContext } from '../context';

/** An array is a list of lines. Line breaks inside a string become spaces. */
export type PdfText = string | string[];

export interface PdfColumn {
  heading: string;
  /** Relative to the table's other columns. */
  width: number;
  align?: 'right';
}

export type PdfBlock =
  | { kind: 'heading' | 'note'; text: string }
  | { kind: 'facts'; rows: [label: string, value: PdfText][] }
  | { kind: 'photos'; uploadIds: string[] }
  | {
      kind: 'table';
      columns: PdfColumn[];
      rows: PdfText[][];
      totalRow?: PdfText[];
    };

export interface PdfContent {
  format: 'pdf';
  language: Language;
  title: string;
  /** Printed under the title, and beside each page number. */
  subtitle: string;
  blocks: PdfBlock[];
}

/** A `time` cell holds an ISO 8601 time, and is written in Bangkok time. */
export type CellType = 'text' | 'number' | 'money' | 'time';
export type Cell = string | number | null | undefined;

export interface Sheet {
  name: string;
  columns: { heading: string; type: CellType }[];
  rows: Cell[][];
  /** Takes the place of the rows in a workbook, if there are none. */
  emptyMessage: string;
}

export type DocumentContent =
  | PdfContent
  | { format: 'xlsx'; sheets: Sheet[] }
  | { format: 'csv'; sheet: Sheet };

/** A file that the server makes. Each one is listed in `documentProcess.ts`. */
export interface DocumentDefinition<Input> {
  readonly name: string;
  /** Runs in the document process on one snapshot, so it may be slow. It may throw a Refusal. */
  readonly build: (context: QueryContext, input: Input) => DocumentContent;
}
