import { bangkokDay } from '@kwian/core/format/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Card } from '../../../../components/layout/Card';
import { Row, Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';
import { repeats, type Timing } from '../answers';
import { useRuns, type Run } from '../hooks/useRuns';

interface RunHoursProps extends Run {
  startTime: string;
}

function RunHours({
  startsAt,
  endsAt,
  startTime,
}: RunHoursProps): ReactElement {
  const format = useFormat();
  const endsThatDay = bangkokDay(startsAt) === bangkokDay(endsAt);
  return (
    <Row accessible role="listitem" gap="none" justify="space-between" wrap>
      <AppText variant="strong">{format.time(startsAt, 'day')}</AppText>
      <AppText>
        {startTime} – {format.time(endsAt, endsThatDay ? 'time' : 'dayTime')}
      </AppText>
    </Row>
  );
}

export function NextRuns({ timing }: { timing: Timing }): ReactElement {
  const { t } = useTranslation();
  const { runs, mayHitHoliday } = useRuns(timing);
  const title = t(
    repeats(timing.when) ? 'offer.timing.nextRuns' : 'offer.timing.hours',
  );
  return (
    <Card variant="filled">
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <Stack gap="xs" role="list" aria-label={title}>
        {runs.map(run => (
          <RunHours key={run.startsAt} {...run} startTime={timing.startTime} />
        ))}
      </Stack>
      {mayHitHoliday && (
        <AppText variant="caption" tone="warning">
          {t('offer.timing.holidaysUnknown')}
        </AppText>
      )}
    </Card>
  );
}
