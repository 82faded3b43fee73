import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderClock } from '../../components/auction/HeaderClock';
import { QueryView } from '../../components/data/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useLiveAuction } from '../../hooks/auctions/useLiveAuction';
import { useFormat } from '../../i18n/useFormat';
import { BidBar } from './bidding/BidBar';
import { AuctionBody } from './components/AuctionBody';
import { OtherLots } from './components/OtherLots';

type AuctionDetailProps = StaticScreenProps<{
  auctionId: string;
  opensAutoBid?: boolean;
}>;

export function AuctionDetailScreen({
  route,
}: AuctionDetailProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { auctionId } = route.params;
  const { query, freshness } = useLiveAuction(auctionId);
  const { symbol, cooperative } = query.data ?? {};
  return (
    <Screen
      brand
      scroll={false}
      title={symbol?.code ?? t('auctions.auction')}
      subtitle={
        symbol &&
        format.join(cooperative?.province, format.localized(symbol.name))
      }
      actions={query.data && <HeaderClock auction={query.data} />}
    >
      <OtherLots besidesId={auctionId} />
      {/* Keyed, so that no auction inherits a bid typed for another. */}
      <QueryView key={auctionId} query={query}>
        {auction => (
          <>
            <AuctionBody auction={auction} isLive={freshness === 'live'} />
            <BidBar auction={auction} freshness={freshness} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
