import { DAY_MS } from '@kwian/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/connection/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import type { Tone } from '../../theme/colors';
import { AppText, type AppTextProps } from '../display/AppText';

function urgency(leftMs: number): Tone {
  if (leftMs <= 0) return 'danger';
  return leftMs <= DAY_MS ? 'warning' : 'info';
}

/** Counts down to a delivery deadline, and then up from it. */
export function Deadline({
  deliverBy,
  ...text
}: { deliverBy: string } & AppTextProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const deadlineMs = Date.parse(deliverBy);
  const tone = useServerTime(nowMs => urgency(deadlineMs - nowMs));
  const duration = useServerTime(nowMs =>
    format.duration(Math.abs(deadlineMs - nowMs)),
  );
  return (
    <AppText role="timer" tone={tone} {...text}>
      {t(tone === 'danger' ? 'orders.overdueBy' : 'orders.dueIn', { duration })}
    </AppText>
  );
}
