import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { HOUR_MS } from '@kwian/core/limits';
import { useTranslation } from 'react-i18next';
import { usePhase } from '../../../components/auction/usePhase';
import type { Action } from '../../../components/display/Callout';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useServerNow } from '../../../hooks/connection/useServerNow';
import { useBiddingRefusal } from '../../../hooks/session/useBiddingRefusal';
import { useProfile } from '../../../hooks/session/useProfile';
import { useUser } from '../../../hooks/session/useUser';
import { useFormat } from '../../../i18n/useFormat';
import type { Freshness } from '../../../store/AuctionFeed';
import type { Tone } from '../../../theme/colors';

/** Why the bid button is disabled. */
export interface BidBarrier {
  message: string;
  tone: Tone;
  action?: Action;
  /** It may lift in a moment, so what was typed stays on screen. */
  isPassing?: boolean;
}

function useStandingBarrier({ symbol }: Auction): BidBarrier | undefined {
  const { t } = useTranslation();
  const { role } = useUser();
  const { data: profile } = useProfile();
  const refusal = useBiddingRefusal(symbol.commodity);
  if (role !== 'buyer')
    return { tone: 'neutral', message: t('bidding.blocked.admin') };
  if (profile === undefined)
    return { tone: 'neutral', message: t('bidding.blocked.profile') };
  return refusal && { tone: 'warning', ...refusal };
}

export function useBidBarrier(
  auction: Auction,
  freshness: Freshness,
): BidBarrier | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const phase = usePhase(auction);
  const nowMs = useServerNow(HOUR_MS);
  const standing = useStandingBarrier(auction);

  if (phase === 'closed' || phase === 'cancelled')
    return { tone: 'danger', message: t(`auctions.result.${phase}`) };
  if (standing) return standing;
  if (auction.status === 'scheduled') {
    const time = format.dayTime(auction.startsAt, nowMs);
    return { tone: 'info', message: t('bidding.blocked.upcoming', { time }) };
  }
  if (!online)
    return {
      tone: 'warning',
      message: t('bidding.blocked.offline'),
      isPassing: true,
    };
  if (freshness === 'saved')
    return {
      tone: 'neutral',
      message: t('bidding.blocked.loading'),
      isPassing: true,
    };
  if (phase === 'closing')
    return {
      tone: 'info',
      message: t('bidding.blocked.closing'),
      isPassing: true,
    };
  return undefined;
}
