import type { Notice } from '@kwian/core/contract/notifications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Flag from 'lucide-react-native/icons/flag';
import Gavel from 'lucide-react-native/icons/gavel';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Scale from 'lucide-react-native/icons/scale';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import type { IconShape } from '../../components/common/Icon';
import type { Tone } from '../../theme/colors';

interface NoticeKind {
  /** What the notice's `refId` names. */
  about: 'auction' | 'order' | 'profile' | 'schedule';
  icon: IconShape;
  tone: Tone;
}

export const NOTICE_KINDS: Record<Notice['type'], NoticeKind> = {
  starting: { about: 'auction', icon: Gavel, tone: 'info' },
  outbid: { about: 'auction', icon: TrendingDown, tone: 'danger' },
  winning_again: { about: 'auction', icon: TrendingUp, tone: 'success' },
  lost: { about: 'auction', icon: Flag, tone: 'neutral' },
  auction_cancelled: { about: 'auction', icon: Ban, tone: 'warning' },
  auction_missed: { about: 'auction', icon: CalendarX, tone: 'warning' },
  auction_result: { about: 'auction', icon: Gavel, tone: 'info' },
  won: { about: 'order', icon: Trophy, tone: 'success' },
  delivery_due: { about: 'order', icon: Clock, tone: 'warning' },
  delivered: { about: 'order', icon: Truck, tone: 'info' },
  late: { about: 'order', icon: ClockAlert, tone: 'danger' },
  received: { about: 'order', icon: PackageCheck, tone: 'success' },
  disputed: { about: 'order', icon: Scale, tone: 'danger' },
  dispute_answered: { about: 'order', icon: MessageSquare, tone: 'info' },
  dispute_resolved: { about: 'order', icon: Scale, tone: 'info' },
  verified: { about: 'profile', icon: BadgeCheck, tone: 'success' },
  rejected: { about: 'profile', icon: ShieldAlert, tone: 'danger' },
  suspended: { about: 'profile', icon: Ban, tone: 'danger' },
  reinstated: { about: 'profile', icon: BadgeCheck, tone: 'success' },
  licence_expiring: { about: 'profile', icon: ClockAlert, tone: 'warning' },
  schedule_ended: { about: 'schedule', icon: CalendarX, tone: 'warning' },
};

/** A newer server may send types that this release cannot word. */
export const isKnownType = (type: string): type is Notice['type'] =>
  type in NOTICE_KINDS;
