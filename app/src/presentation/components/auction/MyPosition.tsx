import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { formatBaht } from '@kwian/core/format/numbers';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles, useTheme } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row, Stack } from '../layout/Stack';
import { asLastKnown } from './describePosition';
import { useStanding, type StandingLook } from './useStanding';

const PositionLine = memo(function PositionLine({
  label,
  detail,
  tone,
  icon,
  winningTHB,
}: StandingLook & { winningTHB: number }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const total = winningTHB > 0 && (
    <AppText variant="label" tone={tone}>
      {formatBaht(winningTHB)}
    </AppText>
  );
  return (
    <Row
      role="status"
      aria-label={t('auctions.position.title')}
      style={[styles.position, { backgroundColor: tones[tone].fill }]}
    >
      <Icon icon={icon} tone={tone} />
      <Stack gap="none" fill>
        <AppText variant="strong" tone={tone} aria-live="polite">
          {label}
        </AppText>
        {detail ? (
          <Row justify="space-between" gap="none" wrap style={styles.detail}>
            <AppText variant="caption" tone={tone} style={styles.shrinking}>
              {detail}
            </AppText>
            {total}
          </Row>
        ) : null}
      </Stack>
      {!detail && total}
    </Row>
  );
});

interface MyPositionProps {
  /** A list row has no `myBids`. */
  auction: Auction & { myBids?: Bid[] };
  isLive: boolean;
}

/** Where the buyer stands in an announced or running auction. */
export function MyPosition({
  auction,
  isLive,
}: MyPositionProps): ReactElement | null {
  const { t } = useTranslation();
  const standing = useStanding(auction);
  const { status, myBids, myPosition } = auction;
  if (standing) {
    return isLive ? (
      <PositionLine {...standing} winningTHB={myPosition?.winningTHB ?? 0} />
    ) : (
      <PositionLine {...standing} {...asLastKnown(standing)} winningTHB={0} />
    );
  }
  if (status !== 'live' || !myBids) return null;

  const [latestBid] = myBids;
  const removal = latestBid?.isVoided ? 'ownVoided' : 'ownWithdrawn';
  return (
    <PositionLine
      label={t(`auctions.position.${latestBid ? removal : 'none'}`)}
      tone="neutral"
      icon={CircleDashed}
      winningTHB={0}
    />
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  position: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
  },
  detail: { marginTop: -space.xs },
  shrinking: { flexShrink: 1 },
}));
