import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHours } from '../../../../components/auction/useHours';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Stack } from '../../../../components/common/Stack';
import { repeats, type Timing } from '../answers';
import { useRuns, type Run } from '../hooks/useRuns';

function RunHours({ run }: { run: Run }): ReactElement {
  return (
    <AppText role="listitem" variant="strong">
      {useHours(run)}
    </AppText>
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
          <RunHours key={run.startsAt} run={run} />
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
