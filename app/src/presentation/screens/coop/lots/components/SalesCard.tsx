import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatCancelReason } from '@kwian/core/format/cancellation';
import { gainOverMinimumTHB } from '@kwian/core/rules/offers/offers';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceRangeRow } from '../../../../components/auction/PriceRangeRow';
import { PriceRow } from '../../../../components/auction/PriceRow';
import { Callout } from '../../../../components/display/Callout';
import { DetailRow } from '../../../../components/display/DetailRow';
import { Card } from '../../../../components/layout/Card';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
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
  const { symbol, status, result } = auction;
  const volume = lot.tonnes(auction.volumeT);
  const gainTHB = gainOverMinimumTHB(auction);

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
          message={formatCancelReason(auction, format.language)}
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
          <PriceRow
            label={t('coop.result.averagePrice')}
            symbol={symbol}
            priceTHB={result.clearingPriceTHB}
          />
          <PriceRangeRow result={result} />
        </>
      ) : (
        <>
          <DetailRow label={t('auctions.volume')} value={volume} />
          <PriceRow
            label={t('auctions.highBid')}
            symbol={symbol}
            priceTHB={auction.highBidTHB}
          />
        </>
      )}
      <PriceRow
        label={t('auctions.minimum')}
        symbol={symbol}
        priceTHB={auction.minPriceTHB}
      />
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
