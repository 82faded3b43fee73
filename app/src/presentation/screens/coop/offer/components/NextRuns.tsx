import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import { bangkokDay, formatBangkok } from '@kwian/core/format/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Card } from '../../../../components/layout/Card';
import { Row, Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import type { Runs } from '../hooks/useRuns';
import type { PreviewedRun } from '../previewRuns';

interface RunLineProps {
  run: PreviewedRun;
  symbol: SymbolSummary;
}

function RunLine({
  run: { startsAt, endsAt, ownTerms },
  symbol,
}: RunLineProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useLotFormat(symbol);
  const endsThatDay = bangkokDay(startsAt) === bangkokDay(endsAt);
  return (
    <Stack accessible role="listitem" gap="none">
      <Row gap="none" justify="space-between" wrap>
        <AppText variant="strong">{format.time(startsAt, 'day')}</AppText>
        <AppText>
          {formatBangkok(startsAt, 'time', 'en')} –{' '}
          {format.time(endsAt, endsThatDay ? 'time' : 'dayTime')}
        </AppText>
      </Row>
      {ownTerms && (
        <AppText variant="caption" color="muted">
          {t('offer.timing.ownTerms', {
            tonnes: units.tonnes(ownTerms.volumeT),
            price: units.price(ownTerms.minPriceTHB),
          })}
        </AppText>
      )}
    </Stack>
  );
}

interface NextRunsProps {
  preview: Runs;
  symbol: SymbolSummary;
}

export function NextRuns({
  preview: { runs, skippedHolidays, mayHitHoliday, isPaused },
  symbol,
}: NextRunsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t(
    runs.length > 1 ? 'offer.timing.nextRuns' : 'offer.timing.hours',
  );
  return (
    <Card variant="filled">
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      <Stack gap="xs" role="list" aria-label={title}>
        {runs.map(run => (
          <RunLine key={run.startsAt} run={run} symbol={symbol} />
        ))}
      </Stack>
      {skippedHolidays.map(({ day, name }) => (
        <AppText key={day} variant="caption" color="muted">
          {t('offer.timing.holiday', { day: format.time(day, 'day'), name })}
        </AppText>
      ))}
      {mayHitHoliday && (
        <AppText variant="caption" tone="warning">
          {t('offer.timing.holidaysUnknown')}
        </AppText>
      )}
      {isPaused && (
        <AppText variant="caption" tone="warning">
          {t('coop.schedule.pausedNote')}
        </AppText>
      )}
    </Card>
  );
}
