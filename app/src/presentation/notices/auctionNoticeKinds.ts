import type { AuctionNotice } from '@kwian/core/contract/notices/auctionNotices';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { Format } from '../i18n/useFormat';
import type { NoticeKinds, PhraseValues } from './noticeKind';

const formatEnd = (
  { endsAt }: { endsAt: string },
  format: Format,
): PhraseValues => ({ time: format.time(endsAt, 'dayTime') });

export const AUCTION_NOTICE_KINDS: NoticeKinds<AuctionNotice> = {
  starting: { about: 'auction', icon: Gavel, tone: 'info' },
  outbid: {
    about: 'auction',
    icon: TrendingDown,
    tone: 'danger',
    getPhrase: ({ keptT }) => (keptT > 0 ? 'partlyOutbid' : 'outbid'),
  },
  winning_again: { about: 'auction', icon: TrendingUp, tone: 'success' },
  maximum_passed: { about: 'auction', icon: TrendingDown, tone: 'danger' },
  auto_bid_ended: { about: 'auction', icon: Ban, tone: 'warning' },
  bid_voided: { about: 'auction', icon: Ban, tone: 'warning' },
  auction_postponed: {
    about: 'auction',
    icon: Clock,
    tone: 'warning',
    getValues: formatEnd,
  },
  auction_held: {
    about: 'auction',
    icon: CirclePause,
    tone: 'warning',
    getPhrase: ({ cause }, reader) =>
      reader === 'admin'
        ? cause === 'totals_mismatch'
          ? 'needsRepair'
          : 'needsResuming'
        : 'auction_held',
  },
  auction_resumed: {
    about: 'auction',
    icon: Gavel,
    tone: 'info',
    getValues: formatEnd,
  },
  lost: { about: 'auction', icon: Flag, tone: 'neutral' },
  auction_cancelled: { about: 'auction', icon: Ban, tone: 'warning' },
  auction_missed: { about: 'auction', icon: CalendarX, tone: 'warning' },
  auction_result: {
    about: 'auction',
    icon: Gavel,
    tone: 'info',
    getPhrase: ({ soldT }) => (soldT > 0 ? 'auction_result' : 'unsold'),
  },
};
