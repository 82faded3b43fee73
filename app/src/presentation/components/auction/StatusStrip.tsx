import type { Auction } from '@kwian/core/contract/auctions/auctions';
import {
  isFinished,
  MAX_EXTENSIONS,
} from '@kwian/core/rules/auctions/auctionTime';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Gradient } from '../display/Gradient';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Stack';
import { useHours } from './useHours';
import { usePhase } from './usePhase';

/** How far the card below rides up over the gradient. */
export const CARD_OVERLAP = 36;

interface StatusStripProps extends Pick<
  Auction,
  'status' | 'startsAt' | 'endsAt' | 'extensions'
> {
  isLive: boolean;
}

export const StatusStrip = memo(function StatusStrip({
  isLive,
  extensions,
  ...timing
}: StatusStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const phase = usePhase(timing);
  const hours = useHours(timing);
  const isRunning = !isFinished(timing.status);
  const state =
    phase === 'live' && !isLive
      ? { icon: RefreshCw, label: t('auctions.notLive') }
      : {
          icon: phase === 'live' ? Radio : Clock,
          label: t(`auctions.phase.${phase}`),
        };
  return (
    <Gradient style={styles.strip}>
      <Row justify="space-between" gap="xs" wrap>
        <Row gap="xs">
          <Icon icon={state.icon} size={16} color="onGradient" />
          <AppText variant="label" weight="heavy" color="onGradient">
            {state.label}
          </AppText>
        </Row>
        <AppText variant="label" color="onGradient" aria-live="polite">
          {isRunning && extensions > 0
            ? t('auctions.extension', {
                used: extensions,
                most: MAX_EXTENSIONS,
              })
            : hours}
        </AppText>
      </Row>
    </Gradient>
  );
});

const useStyles = makeStyles(({ space }) => ({
  strip: {
    paddingHorizontal: space.gutter,
    paddingBottom: CARD_OVERLAP + space.sm,
  },
}));
