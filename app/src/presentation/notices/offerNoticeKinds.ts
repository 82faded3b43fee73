import type { OfferNotice } from '@kwian/core/contract/notices/offerNotices';
import { formatRunPattern } from '@kwian/core/format/runPattern';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Repeat from 'lucide-react-native/icons/repeat';
import type { Format } from '../i18n/useFormat';
import type { NoticeKinds, PhraseValues } from './noticeKind';

const getStartValues = (
  { startsAt }: { startsAt: string },
  format: Format,
): PhraseValues => ({
  when: format.time(startsAt, 'dayTime'),
});

export const OFFER_NOTICE_KINDS: NoticeKinds<OfferNotice> = {
  lot_announced: {
    about: 'auction',
    icon: CalendarClock,
    tone: 'info',
    getValues: getStartValues,
  },
  lot_called_off: {
    about: 'auction',
    icon: CalendarX,
    tone: 'neutral',
    getValues: getStartValues,
  },
  schedule_announced: {
    about: 'auction',
    icon: Repeat,
    tone: 'info',
    getValues: (facts, format) => ({
      ...getStartValues(facts, format),
      pattern: formatRunPattern(
        { ...facts, recurrence: facts.weekday === null ? 'daily' : 'weekly' },
        format.language,
      ),
    }),
  },
  schedule_called_off: {
    about: 'auction',
    icon: CalendarX,
    tone: 'neutral',
    getValues: getStartValues,
  },
  schedule_ended: { about: 'schedule', icon: CalendarX, tone: 'warning' },
  run_on_holiday: {
    about: 'schedule',
    icon: CalendarX,
    tone: 'warning',
    getValues: getStartValues,
  },
  run_reinstated: {
    about: 'schedule',
    icon: CalendarClock,
    tone: 'info',
    getValues: getStartValues,
  },
  cooperative_suspended: { about: 'cooperative', icon: Ban, tone: 'danger' },
  cooperative_reinstated: {
    about: 'cooperative',
    icon: CircleCheck,
    tone: 'success',
  },
};
