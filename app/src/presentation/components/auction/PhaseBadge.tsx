import type { Auction } from '@kwian/core/contract/auctions/auctions';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';
import { Countdown } from '../data/Countdown';
import { Badge } from '../display/Badge';
import { usePhase } from './usePhase';

const TONES: Partial<Record<string, Tone>> = {
  held: 'warning',
  cancelled: 'danger',
};

/** The time left in a live auction, or else its status. */
export function PhaseBadge({ auction }: { auction: Auction }): ReactElement {
  const { t } = useTranslation();
  const phase = usePhase(auction);
  return phase === 'live' ? (
    <Badge
      tone="info"
      icon={Timer}
      label={
        <Countdown
          to={auction.endsAt}
          variant="label"
          weight="heavy"
          tone="info"
        />
      }
    />
  ) : (
    <Badge tone={TONES[phase]} label={t(`auctions.phase.${phase}`)} />
  );
}
