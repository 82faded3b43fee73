import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderClock } from '../../components/auction/HeaderClock';
import { Screen } from '../../components/common/Screen';
import { QueryView } from '../../components/data/QueryView';
import { useLiveAuction } from '../../hooks/useLiveAuction';
import { useFormat } from '../../i18n/useFormat';
import { BidBar } from './bidding/BidBar';
import { AuctionBody } from './components/AuctionBody';

type AuctionDetailProps = StaticScreenProps<{ auctionId: string }>;

export function AuctionDetailScreen({
  route,
}: AuctionDetailProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { auctionId } = route.params;
  const { query, freshness, takeMyBid } = useLiveAuction(auctionId);
  const symbol = query.data?.symbol;
  return (
    // An alert can point this screen at another auction, which must not inherit a typed bid.
    <Screen
      key={auctionId}
      brand
      scroll={false}
      title={symbol?.code ?? t('auctions.auction')}
      subtitle={symbol && format.localized(symbol.name)}
      actions={query.data && <HeaderClock auction={query.data} />}
    >
      <QueryView query={query}>
        {auction => (
          <>
            <AuctionBody auction={auction} isLive={freshness === 'live'} />
            <BidBar
              auction={auction}
              freshness={freshness}
              onPlaced={takeMyBid}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
