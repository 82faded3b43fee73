import type { AuctionStatus } from '@kwian/core/contract/auctions/auctions';
import type { Position } from '@kwian/core/contract/auctions/bids';
import { formatNumber } from '@kwian/core/format/numbers';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Contrast from 'lucide-react-native/icons/contrast';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { i18n } from '../../i18n/i18n';
import type { LotFormat } from '../../i18n/useLotFormat';
import type { Tone } from '../../theme/colors';
import type { IconShape } from '../display/Icon';

const LOOKS = {
  winning: { tone: 'success', icon: CircleCheck },
  partlyWinning: { tone: 'warning', icon: Contrast },
  outbid: { tone: 'danger', icon: TrendingDown },
  won: { tone: 'success', icon: CircleCheck },
  partlyWon: { tone: 'warning', icon: Contrast },
  lost: { tone: 'neutral', icon: CircleMinus },
  void: { tone: 'neutral', icon: CircleMinus },
} as const;

type Holding = Pick<Position, 'askedT' | 'winningT'>;

function kindOf(
  { askedT, winningT }: Holding,
  status: AuctionStatus,
): keyof typeof LOOKS {
  if (status === 'cancelled') return 'void';
  const isFinal = status === 'closed';
  if (winningT === 0) return isFinal ? 'lost' : 'outbid';
  if (winningT < askedT) return isFinal ? 'partlyWon' : 'partlyWinning';
  return isFinal ? 'won' : 'winning';
}

export interface PositionLook {
  label: string;
  tone: Tone;
  icon: IconShape;
}

/** One bid, or all of a buyer's bids together, in words: "Winning 20 of 30 t". */
export function describePosition(
  holding: Holding,
  status: AuctionStatus,
  lot: LotFormat,
): PositionLook {
  const kind = kindOf(holding, status);
  return {
    ...LOOKS[kind],
    label: i18n.t(`auctions.position.${kind}`, {
      part: formatNumber(holding.winningT),
      tonnes: lot.tonnes(holding.askedT),
    }),
  };
}

/** Without a link, a position loses the colour that would vouch for it. */
export const asLastKnown = ({ label }: PositionLook): PositionLook => ({
  label: i18n.t('auctions.position.lastKnown', { position: label }),
  tone: 'neutral',
  icon: CircleDashed,
});
