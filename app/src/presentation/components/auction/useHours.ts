import type { Auction } from '@kwian/core/contract/auctions';
import { bangkokDay } from '@kwian/core/format/time';
import { HOUR_MS } from '@kwian/core/limits';
import { useServerNow } from '../../hooks/useServerNow';
import { useFormat } from '../../i18n/useFormat';

/** "Today 14:00 – 14:30". The end names its day only if that is another one. */
export function useHours({
  startsAt,
  endsAt,
}: Pick<Auction, 'startsAt' | 'endsAt'>): string {
  const format = useFormat();
  const nowMs = useServerNow(HOUR_MS);
  const end =
    bangkokDay(startsAt) === bangkokDay(endsAt)
      ? format.time(endsAt)
      : format.dayTime(endsAt, nowMs);
  return `${format.dayTime(startsAt, nowMs)} – ${end}`;
}
