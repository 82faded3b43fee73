import type { OfferNotice } from '@kwian/core/contract/notices/offerNotices';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { NoticeKinds } from './noticeKind';

export const OFFER_NOTICE_KINDS: NoticeKinds<OfferNotice> = {
  schedule_ended: { about: 'schedule', icon: CalendarX, tone: 'warning' },
};
