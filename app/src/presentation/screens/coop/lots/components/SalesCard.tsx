import type { Auction } from '@kwian/core/contract/auctions';
import { cancelReasonIn } from '@kwian/core/rules/callOffReasons';
import { gainOverMinimumTHB } from '@kwian/core/rules/offers';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotFormat } from '../../../../components/auction/useLotFormat';
import { Callout } from '../../../../components/common/Callout';
import { Card } from '../../../../components/common/Card';
import { DetailRow } from '../../../../components/common/DetailRow';
import { useFormat } from '../../../../i18n/useFormat';
import { Proceeds } from './Proceeds';

interface SalesCardProps {
  auction: Auction;
  stale: boolean;
}

/** What is offered and, once bidding has opened, what it fetches. */
export function SalesCard({ auction, stale }: SalesCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  const { status, result, cancelReason } = auction;
  const volume = lot.tonnes(auction.volumeT);
  const gainTHB = gainOverMinimumTHB(auction);
  const priceRow = (
    label: string,
    priceTHB: number | null,
  ): ReactElement | null =>
    priceTHB === null ? null : (
      <DetailRow
        label={label}
        value={lot.price(priceTHB)}
        hint={lot.perKg(priceTHB)}
      />
    );

  return (
    <Card
      variant="raised"
      role="group"
      aria-label={t(result ? 'coop.result.title' : 'coop.lot.title')}
    >
      {status === 'cancelled' && (
        <Callout
          tone="neutral"
          icon={Ban}
          title={t('auctions.result.cancelled')}
          message={
            cancelReason === null
              ? t('auctions.result.missed')
              : cancelReasonIn(cancelReason, format.language)
          }
        />
      )}
      {(status === 'live' || status === 'closed') && (
        <Proceeds auction={auction} stale={stale} large />
      )}
      {result ? (
        <>
          <DetailRow
            label={t('auctions.result.sold')}
            value={t('auctions.result.soldOf', {
              part: format.number(result.soldT),
              tonnes: volume,
            })}
          />
          {priceRow(t('coop.result.averagePrice'), result.clearingPriceTHB)}
        </>
      ) : (
        <>
          <DetailRow label={t('auctions.volume')} value={volume} />
          {priceRow(t('auctions.highBid'), auction.highBidTHB)}
        </>
      )}
      {priceRow(t('auctions.minimum'), auction.minPriceTHB)}
      {auction.coveredT > 0 && (
        <DetailRow
          label={t('coop.result.gain')}
          value={format.baht(gainTHB)}
          tone={gainTHB > 0 ? 'success' : undefined}
        />
      )}
    </Card>
  );
}
