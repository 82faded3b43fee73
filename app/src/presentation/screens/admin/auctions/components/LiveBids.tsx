import type { Bidder } from '@kwian/core/contract/admin/auctions';
import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { Chip, ChipRow } from '../../../../components/controls/Chip';
import { AppText } from '../../../../components/display/AppText';
import { BidRow } from './BidRow';
import { VoidBidSheet } from './VoidBidSheet';

const ROWS_PER_STEP = 5;

interface LiveBidsProps {
  auction: AuctionDetail;
  bidders: ReadonlyMap<string, Bidder>;
}

/** The winning or the latest bids, as the auction's room keeps them. */
export function LiveBids({ auction, bidders }: LiveBidsProps): ReactElement {
  const { t } = useTranslation();
  const [isLatestSelected, setLatestSelected] = useState(false);
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);
  const [seqToVoid, setSeqToVoid] = useState<number>();
  const isLive = auction.status === 'live';
  const showsLatest = isLive && isLatestSelected;
  const bids = showsLatest ? auction.ladder : auction.book;
  const hiddenCount = Math.min(bids.length - rowCount, ROWS_PER_STEP);
  return (
    <View>
      {isLive ? (
        <ChipRow wrap>
          <Chip
            label={t('auctions.winners.title')}
            selected={!showsLatest}
            onPress={() => setLatestSelected(false)}
          />
          <Chip
            label={t('auctions.ladder.title')}
            selected={showsLatest}
            onPress={() => setLatestSelected(true)}
          />
        </ChipRow>
      ) : (
        <AppText variant="section" role="heading">
          {t('auctions.winners.closedTitle')}
        </AppText>
      )}
      {bids.length === 0 && (
        <AppText color="muted">{t('adminAuctions.bids.noWinner')}</AppText>
      )}
      {bids.slice(0, rowCount).map(bid => (
        <BidRow
          key={bid.seq}
          flush
          auction={auction}
          bid={bid}
          buyer={bidders.get(bid.bidderCode)}
          onVoid={setSeqToVoid}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('auctions.winners.showMore', { hiddenCount })}
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
      {seqToVoid !== undefined && (
        <VoidBidSheet
          auction={auction}
          seq={seqToVoid}
          onClose={() => setSeqToVoid(undefined)}
        />
      )}
    </View>
  );
}
