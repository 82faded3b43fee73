import { EXTENSION_MS } from '@kwian/core/rules/auctions/auctionTime';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '../../hooks/connection/useServerNow';
import { makeStyles } from '../../theme/theme';
import { Countdown } from '../data/Countdown';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { usePhase, type Timing } from './usePhase';

/** The countdown sits in the header, so it stays in view while scrolling and typing. */
export function HeaderClock({
  auction,
}: {
  auction: Timing;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = usePhase(auction);
  const isLastMinute = useServerTime(
    nowMs =>
      !auction.heldAt && Date.parse(auction.endsAt) - nowMs <= EXTENSION_MS,
  );
  if (phase === 'closed' || phase === 'cancelled') return null;

  const hasOpened = auction.status === 'live';
  const runningLabel = hasOpened ? 'auctions.closesIn' : 'auctions.opensIn';
  const text = {
    color: isLastMinute ? 'danger' : 'onGradient',
    align: 'center',
    maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
  } as const;
  return (
    <View accessible style={[styles.clock, isLastMinute && styles.urgent]}>
      <AppText {...text} variant="caption">
        {t(auction.heldAt ? 'auctions.clockStopped' : runningLabel)}
      </AppText>
      <Countdown
        {...text}
        to={hasOpened ? auction.endsAt : auction.startsAt}
        stoppedAt={auction.heldAt}
        variant="header"
        style={styles.digits}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius }) => ({
  clock: {
    marginRight: space.sm,
    marginVertical: 6,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.gradientShade,
  },
  urgent: { backgroundColor: tones.danger.fill },
  digits: { marginTop: -6 },
}));
