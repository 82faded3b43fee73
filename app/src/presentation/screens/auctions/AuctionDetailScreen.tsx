import type { Auction } from '@kwian/core/contract/auctions/auctions';
import {
  CommonActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionHeader } from '../../components/auction/AuctionHeader';
import { QueryView } from '../../components/data/QueryView';
import { Screen } from '../../components/layout/Screen';
import { useCachedAuction } from '../../hooks/auctions/useCachedAuction';
import { useLiveAuction } from '../../hooks/auctions/useLiveAuction';
import { BidBar, type BidBarProps } from './bidding/BidBar';
import { useBidTarget } from './bidding/useBidTarget';
import { AuctionBody, AuctionPreview } from './components/AuctionBody';
import { OtherLots } from './components/OtherLots';

type AuctionDetailProps = StaticScreenProps<{
  auctionId: string;
  opensAutoBid?: boolean;
}>;

function LoadedAuction({
  newest,
  ...bar
}: Omit<BidBarProps, 'target'> & { newest: Auction }): ReactElement {
  const { auction, freshness } = bar;
  const target = useBidTarget(auction);
  return (
    <>
      <AuctionBody
        auction={auction}
        newest={newest}
        isLive={freshness === 'live'}
        target={target}
      />
      <BidBar {...bar} target={target} />
    </>
  );
}

export function AuctionDetailScreen({
  route,
}: AuctionDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { auctionId, opensAutoBid = false } = route.params;
  const { query, freshness } = useLiveAuction(auctionId);
  const row = useCachedAuction(auctionId);
  // The tapped row is newer than a copy from an earlier visit.
  const isRowNewer =
    freshness === 'saved' && row && query.data && row.seq > query.data.seq;
  const newest = isRowNewer ? row : (query.data ?? row);
  return (
    <Screen brand scroll={false} header={!newest} title={t('auctions.auction')}>
      {newest && <AuctionHeader auction={newest} />}
      <OtherLots besidesId={auctionId} />
      {!query.data && row && <AuctionPreview auction={row} />}
      {/* Keyed, so that no auction inherits a bid typed for another. */}
      <QueryView key={auctionId} query={query}>
        {auction => (
          <LoadedAuction
            auction={auction}
            newest={newest ?? auction}
            freshness={freshness}
            opensAutoBid={opensAutoBid}
            onAutoBidOpened={() =>
              navigation.dispatch(
                CommonActions.setParams({ opensAutoBid: false }),
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
