import type { Order } from '@kwian/core/contract/orders/orders';
import { formatNumber } from '@kwian/core/format/numbers';
import { formatBangkok, type Instant } from '@kwian/core/format/time';
import type { Language, Localized } from '@kwian/core/language';
import type { PdfBlock, PdfText } from '../../platform/documents/content';

export type Fact = [
  label: Localized,
  value: PdfText | null | undefined | false,
];

/** Leaves out each fact that has no value. */
export const buildFacts = (facts: Fact[], language: Language): PdfBlock => ({
  kind: 'facts',
  rows: facts.flatMap(([label, value]): [string, PdfText][] =>
    value ? [[label[language], value]] : [],
  ),
});

export const buildHeading = (
  text: Localized,
  language: Language,
): PdfBlock => ({
  kind: 'heading',
  text: text[language],
});

export const toLines = (
  ...lines: (string | null | undefined | false)[]
): string[] => lines.filter(line => typeof line === 'string');

export const formatTime = (
  instant: Instant | null,
  language: Language,
): string | null =>
  instant === null ? null : formatBangkok(instant, 'dateTime', language);

export function formatTonnes(
  qtyT: number,
  { symbol }: Pick<Order, 'symbol'>,
  language: Language,
): string {
  const dryUnit = {
    en: 'dry t',
    th: symbol.commodity === 'rubber' ? 'ตัน (เนื้อยางแห้ง)' : 'ตัน (น้ำหนักแห้ง)',
  };
  const unit = symbol.weightBasis === 'dry' ? dryUnit : { en: 't', th: 'ตัน' };
  return `${formatNumber(qtyT)} ${unit[language]}`;
}
