import type { BuyerNotice } from '@kwian/core/contract/notices/buyerNotices';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { NoticeKinds } from './noticeKind';

export const BUYER_NOTICE_KINDS: NoticeKinds<BuyerNotice> = {
  verified: { about: 'profile', icon: BadgeCheck, tone: 'success' },
  rejected: { about: 'profile', icon: ShieldAlert, tone: 'danger' },
  suspended: { about: 'profile', icon: Ban, tone: 'danger' },
  reinstated: { about: 'profile', icon: BadgeCheck, tone: 'success' },
  licence_expiring: {
    about: 'profile',
    icon: ClockAlert,
    tone: 'warning',
    getValues: ({ expiresOn }, format) => ({
      date: format.time(expiresOn, 'date'),
    }),
  },
};
