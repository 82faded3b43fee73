import { formatNumber } from '@kwian/core/format/numbers';

/** "KW-100-042". People keep these in their books, so the form must never change. */
export const orderReference = (orderNumber: number): string =>
  `KW-${formatNumber(100_000 + orderNumber).replaceAll(',', '-')}`;
