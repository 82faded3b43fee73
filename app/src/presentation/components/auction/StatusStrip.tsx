import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { Incident } from '@kwian/core/contract/auctions/incidents';
import {
  isFinished,
  MAX_EXTENSIONS,
} from '@kwian/core/rules/auctions/auctionTime';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Gradient } from '../display/Gradient';
import { Icon, type IconShape } from '../display/Icon';
import { Row } from '../layout/Stack';
import { compareAuctionFields } from './compareAuctionFields';
import { useHours } from './useHours';
import { TIMING_FIELDS, usePhase, type Timing } from './usePhase';

/** How far the card below rides up over the gradient. */
export const CARD_OVERLAP = 36;

const PHASE_ICONS: Partial<Record<string, IconShape>> = {
  live: Radio,
  held: CirclePause,
};

interface StatusStripProps {
  /** A list row has no incidents. */
  auction: Timing & Pick<Auction, 'extensions'> & { incidents?: Incident[] };
  isLive: boolean;
}

export const StatusStrip = memo(
  function StatusStrip({ auction, isLive }: StatusStripProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const styles = useStyles();
    const phase = usePhase(auction);
    const hours = useHours(auction);
    const state =
      phase === 'live' && !isLive
        ? { icon: RefreshCw, label: t('auctions.notLive') }
        : {
            icon: PHASE_ICONS[phase] ?? Clock,
            label: t(`auctions.phase.${phase}`),
          };

    function describeTiming(): string {
      const { status, heldAt, endsAt, extensions, incidents } = auction;
      if (isFinished(status)) return hours;
      if (heldAt) return t('auctions.heldSince', { time: format.time(heldAt) });
      const isEndMoved = incidents?.some(
        ({ kind, ...incident }) =>
          (kind === 'postponed' || kind === 'resumed') &&
          incident.endsAt === endsAt,
      );
      if (isEndMoved)
        return t('auctions.closeMoved', { time: format.time(endsAt) });
      return extensions > 0
        ? t('auctions.extension', { used: extensions, most: MAX_EXTENSIONS })
        : hours;
    }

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
            {describeTiming()}
          </AppText>
        </Row>
      </Gradient>
    );
  },
  compareAuctionFields([...TIMING_FIELDS, 'extensions', 'incidents']),
);

const useStyles = makeStyles(({ space }) => ({
  strip: {
    paddingHorizontal: space.gutter,
    paddingBottom: CARD_OVERLAP + space.xs,
  },
}));
