import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { HOUR_MS } from '@kwian/core/limits';
import { useTranslation } from 'react-i18next';
import { usePhase } from '../../../components/auction/usePhase';
import type { Action } from '../../../components/display/Callout';
import { useHasNetwork } from '../../../hooks/connection/useHasNetwork';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useServerNow } from '../../../hooks/connection/useServerNow';
import { useBiddingRefusal } from '../../../hooks/session/useBiddingRefusal';
import { useProfile } from '../../../hooks/session/useProfile';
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
  /** The auction's own screen says it already, so only a sheet repeats it. */
  isShownElsewhere?: boolean;
}

function useStandingBarrier({ symbol }: Auction): BidBarrier | undefined {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const refusal = useBiddingRefusal(symbol.commodity);
  if (profile === undefined)
    return {
      tone: 'neutral',
      message: t('bidding.blocked.profile'),
      isPassing: true,
    };
  return refusal && { tone: 'warning', ...refusal };
}

function useConnectionBarrier(freshness: Freshness): BidBarrier | undefined {
  const { t } = useTranslation();
  const online = useOnline();
  const hasNetwork = useHasNetwork();
  if (!online)
    return {
      tone: 'warning',
      message: t(`bidding.blocked.${hasNetwork ? 'noAnswer' : 'offline'}`),
      isPassing: true,
    };
  return freshness === 'saved'
    ? {
        tone: 'neutral',
        message: t('bidding.blocked.loading'),
        isPassing: true,
        isShownElsewhere: true,
      }
    : undefined;
}

/** What rules out a bid, and what rules out a maximum, which can be set before the opening. */
export function useBidBarrier(
  auction: Auction,
  freshness: Freshness,
): Record<'bid' | 'auto_bid', BidBarrier | undefined> {
  const { t } = useTranslation();
  const format = useFormat();
  const phase = usePhase(auction);
  const nowMs = useServerNow(HOUR_MS);
  const standing = useStandingBarrier(auction);
  const connection = useConnectionBarrier(freshness);

  function getBarrier({
    needsOpening,
  }: {
    needsOpening: boolean;
  }): BidBarrier | undefined {
    if (phase === 'closed' || phase === 'cancelled')
      return { tone: 'danger', message: t(`auctions.result.${phase}`) };
    if (standing && !standing.isPassing) return standing;
    if (needsOpening && auction.status === 'scheduled') {
      const time = format.dayTime(auction.startsAt, nowMs);
      return { tone: 'info', message: t('bidding.blocked.upcoming', { time }) };
    }
    if (phase === 'held')
      return {
        tone: 'warning',
        message: t('bidding.blocked.held'),
        isShownElsewhere: true,
      };
    if (connection ?? standing) return connection ?? standing;
    return phase === 'closing'
      ? { tone: 'info', message: t('bidding.blocked.closing'), isPassing: true }
      : undefined;
  }

  return {
    bid: getBarrier({ needsOpening: true }),
    auto_bid: getBarrier({ needsOpening: false }),
  };
}
