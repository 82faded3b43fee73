import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { DetailRow } from '../display/DetailRow';

/** The lowest and highest winning price. Renders nothing unless they differ. */
export function PriceRangeRow({
  result,
}: Pick<Auction, 'result'>): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { lowTHB = null, highTHB = null } = result ?? {};
  if (lowTHB === null || highTHB === null || lowTHB === highTHB) return null;
  return (
    <DetailRow
      label={t('auctions.result.range')}
      value={`${format.baht(lowTHB)} – ${format.baht(highTHB)}`}
    />
  );
}
