import { formatNumber } from '@kwian/core/format/numbers';

const REFERENCE_OFFSET = 100_000;

/** "KW-100-042". People keep these in their books, so the form must never change. */
export const orderReference = (orderNumber: number): string =>
  `KW-${formatNumber(REFERENCE_OFFSET + orderNumber).replaceAll(',', '-')}`;

/** The order number in a search key such as "kw100042" or "100042". */
export function parseOrderReference(key: string): number | undefined {
  const digits = /^(?:kw)?(\d{6,9})$/.exec(key)?.[1];
  return digits ? Number(digits) - REFERENCE_OFFSET : undefined;
}
