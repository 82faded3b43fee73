import type { AuctionNotice } from '@kwian/core/contract/notices/auctionNotices';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { NoticeKinds } from './noticeKind';

export const AUCTION_NOTICE_KINDS: NoticeKinds<AuctionNotice> = {
  starting: { about: 'auction', icon: Gavel, tone: 'info' },
  outbid: {
    about: 'auction',
    icon: TrendingDown,
    tone: 'danger',
    getPhrase: ({ keptT }) => (keptT > 0 ? 'partlyOutbid' : 'outbid'),
  },
  winning_again: { about: 'auction', icon: TrendingUp, tone: 'success' },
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
