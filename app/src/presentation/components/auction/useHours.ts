import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { bangkokDay, formatBangkok } from '@kwian/core/format/time';
import { HOUR_MS } from '@kwian/core/limits';
import { useServerNow } from '../../hooks/connection/useServerNow';
import { useFormat } from '../../i18n/useFormat';

/** "Today 14:00 – 14:30". The end names its day only if that is another one. */
export function useHours(
  { startsAt, endsAt }: Pick<Auction, 'startsAt' | 'endsAt'>,
  { omitsToday = false } = {},
): string {
  const format = useFormat();
  const nowMs = useServerNow(HOUR_MS);
  if (bangkokDay(startsAt) !== bangkokDay(endsAt))
    return `${format.dayTime(startsAt, nowMs)} – ${format.dayTime(endsAt, nowMs)}`;
  // Thai writes its "น." once, after the range.
  const range = `${formatBangkok(startsAt, 'time', 'en')} – ${format.time(endsAt)}`;
  return omitsToday && bangkokDay(startsAt) === bangkokDay(nowMs)
    ? range
    : `${format.day(startsAt, nowMs)} ${range}`;
}
