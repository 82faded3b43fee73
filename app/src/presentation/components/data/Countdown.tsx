import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import type { ReactElement } from 'react';
import { useServerTime } from '../../hooks/connection/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { AppText, type AppTextProps } from '../display/AppText';

const twoDigits = (count: number): string =>
  String(Math.floor(count)).padStart(2, '0');

/** "04:59" or "1:04:59". */
function clockFace(ms: number): string {
  const hours = Math.floor(ms / HOUR_MS);
  const minutes = twoDigits((ms % HOUR_MS) / MINUTE_MS);
  const seconds = twoDigits((ms % MINUTE_MS) / SECOND_MS);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

interface CountdownProps extends Omit<AppTextProps, 'children'> {
  /** An ISO time. */
  to: string;
  /** An ISO time at which the countdown was stopped. */
  stoppedAt?: string | null;
}

/** The time left by the server's clock. It rounds down, so it never promises a second that is gone. */
export function Countdown({
  to,
  stoppedAt,
  ...text
}: CountdownProps): ReactElement {
  const format = useFormat();
  const left = useServerTime(nowMs => {
    const ms = Math.max(
      0,
      Date.parse(to) - (stoppedAt ? Date.parse(stoppedAt) : nowMs),
    );
    return ms < DAY_MS ? clockFace(ms) : format.duration(ms);
  });
  return (
    <AppText role="timer" {...text}>
      {left}
    </AppText>
  );
}
