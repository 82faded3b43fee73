import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { makeStyles } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';
import { AuctionSummary } from './AuctionSummary';

interface AuctionCardProps {
  auction: Auction;
  /** Keep it stable, so that a quote redraws only its own lot. */
  onOpen?: (auctionId: string) => void;
  /** Shown under the summary. */
  children?: ReactNode;
}

const arePropsEqual = (
  before: AuctionCardProps,
  after: AuctionCardProps,
): boolean =>
  before.onOpen === after.onOpen &&
  before.children === after.children &&
  shallow(before.auction, after.auction);

export const AuctionCard = memo(function AuctionCard({
  auction,
  onOpen,
  children,
}: AuctionCardProps): ReactElement {
  return (
    <Card
      onPress={onOpen && (() => onOpen(auction.id))}
      style={useStyles().card}
    >
      <AuctionSummary auction={auction} />
      {children}
    </Card>
  );
}, arePropsEqual);

/** As `AuctionCard`, from edge to edge, so that more lots fit. */
export const AuctionRow = memo(function AuctionRow({
  auction,
  onOpen,
  children,
}: AuctionCardProps): ReactElement {
  return (
    <Touchable onPress={() => onOpen?.(auction.id)} style={useStyles().row}>
      <AuctionSummary auction={auction} />
      {children}
    </Touchable>
  );
}, arePropsEqual);

const useStyles = makeStyles(({ colors, space }) => ({
  card: { padding: space.md },
  row: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
}));
