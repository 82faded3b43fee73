import type { OrderNotice } from '@kwian/core/contract/notices/orderNotices';
import { formatDecision } from '@kwian/core/format/orderStates';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Scale from 'lucide-react-native/icons/scale';
import Trophy from 'lucide-react-native/icons/trophy';
import Truck from 'lucide-react-native/icons/truck';
import Weight from 'lucide-react-native/icons/weight';
import type { NoticeKinds } from './noticeKind';

export const ORDER_NOTICE_KINDS: NoticeKinds<OrderNotice> = {
  won: { about: 'order', icon: Trophy, tone: 'success' },
  delivery_due: {
    about: 'order',
    icon: Clock,
    tone: 'warning',
    getValues: ({ deliverBy }, format) => ({
      deadline: format.time(deliverBy, 'dayTime'),
    }),
  },
  load_recorded: { about: 'order', icon: Truck, tone: 'info' },
  load_changed: { about: 'order', icon: Weight, tone: 'warning' },
  load_weighed: { about: 'order', icon: Weight, tone: 'info' },
  receipt_due: { about: 'order', icon: PackageCheck, tone: 'warning' },
  order_declined: { about: 'order', icon: Ban, tone: 'neutral' },
  delivered: { about: 'order', icon: Truck, tone: 'info' },
  late: {
    about: 'order',
    icon: ClockAlert,
    tone: 'danger',
    getPhrase: (_facts, reader) =>
      reader === 'seller' ? 'lateForSeller' : 'late',
  },
  received: { about: 'order', icon: PackageCheck, tone: 'success' },
  disputed: { about: 'order', icon: Scale, tone: 'danger' },
  dispute_answered: { about: 'order', icon: MessageSquare, tone: 'info' },
  dispute_resolved: {
    about: 'order',
    icon: Scale,
    tone: 'info',
    getValues: ({ outcome, remedy = null }, format) => ({
      decision: formatDecision({ outcome, remedy }, format.language),
    }),
  },
};
