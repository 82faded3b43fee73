import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { AutoBid } from '@kwian/core/contract/auctions/autoBids';
import { formatNumber } from '@kwian/core/format/numbers';
import { HOUR_MS } from '@kwian/core/limits';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { getActiveAutoBid } from '@kwian/core/rules/auctions/bidPreview';
import { biddingRefusal } from '@kwian/core/rules/members/verification';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { useServerNow } from '../../hooks/connection/useServerNow';
import { useProfile } from '../../hooks/session/useProfile';
import { i18n } from '../../i18n/i18n';
import type { LotFormat } from '../../i18n/useLotFormat';
import { describePosition, type PositionLook } from './describePosition';

const AUTO_BID_LOOKS = {
  waiting: { tone: 'info', icon: Zap },
  winning: { tone: 'success', icon: Zap },
  partlyWinning: { tone: 'warning', icon: Zap },
  partlyPassed: { tone: 'warning', icon: TrendingDown },
  paused: { tone: 'warning', icon: ZapOff },
  passed: { tone: 'danger', icon: TrendingDown },
} as const;

export interface StandingLook extends PositionLook {
  /** An automatic bid's terms, or why it ended. */
  detail?: string;
}

function getAutoBidKind(
  { state, qtyT }: AutoBid,
  winningT: number,
): keyof typeof AUTO_BID_LOOKS {
  if (state === 'waiting') return state;
  if (winningT >= qtyT) return 'winning';
  if (state !== 'passed') return 'partlyWinning';
  return winningT > 0 ? 'partlyPassed' : 'passed';
}

/** "30 t, up to ฿16,000/t" */
export const formatAutoBidTerms = (
  { qtyT, maxPriceTHB }: Pick<AutoBid, 'qtyT' | 'maxPriceTHB'>,
  lot: LotFormat,
): string =>
  i18n.t('bidding.auto.terms', {
    tonnes: lot.tonnes(qtyT),
    price: lot.price(maxPriceTHB),
  });

function describeStanding(
  auction: Pick<Auction, 'status' | 'myPosition' | 'myAutoBid'>,
  lot: LotFormat,
  canBid: boolean,
): StandingLook | undefined {
  const { status, myPosition, myAutoBid } = auction;
  const autoBid = isFinished(status) ? undefined : getActiveAutoBid(auction);
  if (autoBid) {
    const winningT = myPosition?.winningT ?? 0;
    const kind = canBid ? getAutoBidKind(autoBid, winningT) : 'paused';
    return {
      ...AUTO_BID_LOOKS[kind],
      label: i18n.t(`bidding.auto.state.${kind}`, {
        part: formatNumber(winningT),
        tonnes: lot.tonnes(autoBid.qtyT),
      }),
      detail: formatAutoBidTerms(autoBid, lot),
    };
  }

  const endCause = myAutoBid?.endCause;
  const ending = endCause
    ? i18n.t(`bidding.auto.ended.${endCause}`)
    : undefined;
  if (myPosition)
    return {
      ...describePosition(myPosition, status, lot),
      detail: isFinished(status) ? undefined : ending,
    };
  return ending ? { label: ending, tone: 'neutral', icon: ZapOff } : undefined;
}

/** The reader's bids and automatic bid together. Undefined if they have neither. */
export function useStanding(auction: Auction): StandingLook | undefined {
  const lot = useQuoteFormat(auction.symbol);
  const profile = useProfile().data;
  const nowMs = useServerNow(HOUR_MS);
  const canBid =
    !profile || !biddingRefusal(profile, auction.symbol.commodity, nowMs);
  return describeStanding(auction, lot, canBid);
}
