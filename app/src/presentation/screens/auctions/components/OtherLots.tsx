import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { MINUTE_MS } from '@kwian/core/limits';
import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';
import {
  asLastKnown,
  describePosition,
} from '../../../components/auction/describePosition';
import { Touchable } from '../../../components/controls/Touchable';
import { Countdown } from '../../../components/data/Countdown';
import {
  AppText,
  MAX_FIXED_FONT_SCALE,
} from '../../../components/display/AppText';
import { Gradient } from '../../../components/display/Gradient';
import { Icon } from '../../../components/display/Icon';
import { Row } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useMarketQuotes } from '../../../hooks/auctions/useMarketQuotes';
import { useIsLinked } from '../../../hooks/connection/useIsLinked';
import { useServerNow } from '../../../hooks/connection/useServerNow';
import { useUser } from '../../../hooks/session/useUser';
import { useLotFormat } from '../../../i18n/useLotFormat';
import { makeStyles, useTheme } from '../../../theme/theme';

const MY_LOTS = { mine: true, closedToday: true, limit: 10 } as const;
const RESULT_KEPT_MS = 10 * MINUTE_MS;

function LotSummary({ auction }: { auction: Auction }): ReactElement | null {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const styles = useStyles();
  const lot = useLotFormat(auction.symbol);
  const isLinked = useIsLinked();
  const { id, status, myPosition } = auction;
  if (!myPosition) return null;

  const known = describePosition(myPosition, status, lot);
  const isRunning = status === 'live';
  const { label, tone, icon } =
    isRunning && !isLinked ? asLastKnown(known) : known;
  const text = {
    variant: 'label',
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  } as const;
  return (
    <Touchable
      onPress={() => navigation.navigate('AuctionDetail', { auctionId: id })}
      style={[styles.lot, { backgroundColor: tones[tone].fill }]}
    >
      <Row justify="space-between">
        <AppText {...text} weight="heavy">
          {auction.symbol.code}
        </AppText>
        {isRunning && <Countdown {...text} to={auction.endsAt} />}
      </Row>
      <Row gap="xs">
        <Icon icon={icon} size={14} tone={tone} />
        <AppText {...text} tone={tone} aria-live="polite">
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const LotButton = memo(LotSummary, (before, after) =>
  shallow(before.auction, after.auction),
);

const isLosing = ({ status, myPosition }: Auction): boolean =>
  status === 'live' &&
  myPosition !== null &&
  myPosition.winningT < myPosition.askedT;

function LotRow({ auctions }: { auctions: Auction[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useMarketQuotes();
  // Only two fit on a small phone, so those that need a bid come first.
  const quoted = [...auctions].sort(
    (a, b) => Number(isLosing(b)) - Number(isLosing(a)),
  );
  return (
    <Gradient role="navigation" aria-label={t('auctions.otherLots')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {quoted.map(auction => (
          <LotButton key={auction.id} auction={auction} />
        ))}
      </ScrollView>
    </Gradient>
  );
}

/** Where the buyer stands in their other auctions, each one tap away. */
export const OtherLots = memo(function OtherLots({
  besidesId,
}: {
  besidesId: string;
}): ReactElement | null {
  const enabled = useUser().role === 'buyer';
  const { data } = useApiQuery(
    auctionRoutes.list,
    { query: MY_LOTS },
    { enabled },
  );
  const endedAfterMs = useServerNow(MINUTE_MS) - RESULT_KEPT_MS;
  const others = useMemo(
    () =>
      data?.items.filter(
        ({ id, myPosition, endsAt }) =>
          id !== besidesId && myPosition && Date.parse(endsAt) > endedAfterMs,
      ),
    [data, besidesId, endedAfterMs],
  );
  return others?.length ? <LotRow auctions={others} /> : null;
});

const useStyles = makeStyles(({ space, radius }) => ({
  row: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
  },
  lot: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
}));
