import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import { MINUTE_MS } from '@kwian/core/limits';
import { getActiveAutoBid } from '@kwian/core/rules/auctions/bidPreview';
import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { memo, useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { shallow } from 'zustand/shallow';
import { BID_LOTS_QUERY } from '../../../alerts/trackedLots';
import { asLastKnown } from '../../../components/auction/describePosition';
import { useStanding } from '../../../components/auction/useStanding';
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
import { useAreListsLive } from '../../../hooks/auctions/useAreListsLive';
import { useConnection } from '../../../hooks/connection/useConnection';
import { useServerNow } from '../../../hooks/connection/useServerNow';
import { useFormat } from '../../../i18n/useFormat';
import { makeStyles, useTheme } from '../../../theme/theme';

const RESULT_KEPT_MS = 10 * MINUTE_MS;

function LotSummary({ auction }: { auction: Auction }): ReactElement | null {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const styles = useStyles();
  const { language } = useFormat();
  const known = useStanding(auction);
  const isLive = useAreListsLive();
  const { id, status, heldAt } = auction;
  if (!known) return null;

  const isRunning = status === 'live';
  const { label, tone, icon } =
    isRunning && !isLive ? asLastKnown(known) : known;
  const text = {
    variant: 'label',
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  } as const;
  return (
    <Touchable
      onPress={() => navigation.navigate('AuctionDetail', { auctionId: id })}
      style={[styles.lot, { backgroundColor: tones[tone].fill }]}
    >
      <AppText {...text} weight="heavy" numberOfLines={1}>
        {formatLotName(toLotFacts(auction), language)}
      </AppText>
      <Row gap="xs" style={styles.standing}>
        <Icon icon={icon} size={14} tone={tone} />
        <AppText
          {...text}
          tone={tone}
          numberOfLines={1}
          aria-live="polite"
          style={styles.label}
        >
          {label}
        </AppText>
        {isRunning && heldAt && <Icon icon={CirclePause} size={14} />}
        {isRunning && (
          <Countdown {...text} to={auction.endsAt} stoppedAt={heldAt} />
        )}
      </Row>
    </Touchable>
  );
}

const LotButton = memo(LotSummary, (before, after) =>
  shallow(before.auction, after.auction),
);

const needsBid = ({ status, myPosition, myAutoBid }: Auction): boolean =>
  status === 'live' &&
  (myAutoBid?.state === 'passed' ||
    (myPosition !== null && myPosition.winningT < myPosition.askedT));

function LotRow({ auctions }: { auctions: Auction[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // Few fit on a small phone, so those that need a bid come first.
  const sorted = [...auctions].sort(
    (a, b) => Number(needsBid(b)) - Number(needsBid(a)),
  );
  return (
    <Gradient role="navigation" aria-label={t('auctions.otherLots')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {sorted.map(auction => (
          <LotButton key={auction.id} auction={auction} />
        ))}
      </ScrollView>
    </Gradient>
  );
}

/** Where the buyer stands in their other auctions. It shows no prices, so it needs no market room. */
export const OtherLots = memo(function OtherLots({
  besidesId,
}: {
  besidesId: string;
}): ReactElement | null {
  // The socket keeps this list current, so opening an auction need not fetch it.
  const { data, isStale, refetch } = useApiQuery(
    auctionRoutes.list,
    { query: BID_LOTS_QUERY },
    { staleTime: Infinity },
  );
  const endedAfterMs = useServerNow(MINUTE_MS) - RESULT_KEPT_MS;
  const others = useMemo(
    () =>
      data?.items.filter(
        ({ id, status, myPosition, myAutoBid, endsAt }) =>
          id !== besidesId &&
          (myPosition ??
            (status === 'live' && getActiveAutoBid({ myAutoBid }))) &&
          // A lot on hold stays live past its `endsAt`.
          (status === 'live' || Date.parse(endsAt) > endedAfterMs),
      ),
    [data, besidesId, endedAfterMs],
  );

  // After a reconnection the cache delays this list's refetch, which a live position cannot wait for.
  const needsRefetch =
    useConnection() === 'live' &&
    isStale &&
    others?.some(({ status }) => status === 'live');
  useEffect(() => {
    if (needsRefetch) void refetch({ cancelRefetch: false });
  }, [needsRefetch, refetch]);

  return others?.length ? <LotRow auctions={others} /> : null;
});

const useStyles = makeStyles(({ space, radius }) => ({
  row: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  lot: {
    justifyContent: 'center',
    maxWidth: 280,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.card,
  },
  standing: { marginTop: -2 },
  label: { flexGrow: 1, flexShrink: 1 },
}));
