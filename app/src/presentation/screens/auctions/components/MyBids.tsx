import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { getAddableT } from '@kwian/core/rules/auctions/bidSuggestions';
import { isStanding } from '@kwian/core/rules/auctions/ownBids';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  asLastKnown,
  describePosition,
  type PositionLook,
} from '../../../components/auction/describePosition';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { Section } from '../../../components/layout/Section';
import { Row, Stack } from '../../../components/layout/Stack';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import type { BidTarget } from '../bidding/useBidTarget';

interface MyBidRowProps extends PositionLook {
  bidId: string;
  terms: string;
  /** Present if the bid box can be switched to this bid. */
  onRaise?: (bidId: string) => void;
}

const MyBidRow = memo(function MyBidRow({
  bidId,
  terms,
  onRaise,
  ...look
}: MyBidRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row role="listitem" justify="space-between" gap="xs" wrap>
      <AppText variant="strong">{terms}</AppText>
      <Badge {...look} />
      {onRaise && (
        <Button
          variant="link"
          label={t('bidding.raiseThis')}
          aria-label={`${t('bidding.raiseThis')}: ${terms}`}
          onPress={() => onRaise(bidId)}
        />
      )}
    </Row>
  );
});

interface MyBidsProps {
  auction: AuctionDetail;
  isLive: boolean;
  target: BidTarget;
}

/** The buyer's bids in this lot, with the rare choices: an extra bid, or raising another than the weakest. */
export function MyBids({
  auction,
  isLive,
  target,
}: MyBidsProps): ReactElement | null {
  const { t } = useTranslation();
  const lot = useQuoteFormat(auction.symbol);
  const bids = auction.myBids.filter(bid => bid.state !== 'replaced');
  if (bids.length === 0) return null;

  const isRunning = auction.status === 'live';
  const canBid = isRunning && auction.heldAt === null;
  const canAdd =
    canBid &&
    target.raised !== undefined &&
    getAddableT(auction) >= auction.minBidT;

  function describeBid({ state, isVoided, qtyT, filledT }: Bid): PositionLook {
    if (state === 'withdrawn')
      return {
        label: t(`auctions.position.${isVoided ? 'voided' : 'withdrawn'}`),
        tone: 'neutral',
        icon: CircleMinus,
      };
    const known = describePosition(
      { askedT: qtyT, winningT: filledT },
      auction.status,
      lot,
    );
    return isRunning && !isLive ? asLastKnown(known) : known;
  }

  return (
    <Section
      title={t('auctions.myBids.title')}
      action={
        canAdd && (
          <Button
            variant="link"
            label={t('bidding.addAnother')}
            onPress={() => target.choose(null)}
          />
        )
      }
    >
      <Stack gap="sm" role="list" aria-label={t('auctions.myBids.title')}>
        {bids.map(bid => (
          <MyBidRow
            key={bid.id}
            {...describeBid(bid)}
            bidId={bid.id}
            terms={lot.terms(bid)}
            onRaise={
              canBid && isStanding(bid) && bid.id !== target.raised?.id
                ? target.choose
                : undefined
            }
          />
        ))}
      </Stack>
    </Section>
  );
}
