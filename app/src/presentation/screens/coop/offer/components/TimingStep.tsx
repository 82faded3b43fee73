import { formatWeekday } from '@kwian/core/format/runPattern';
import { MINUTE_MS } from '@kwian/core/limits';
import { MAX_EXTENSIONS } from '@kwian/core/rules/auctions/auctionTime';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormCheckbox,
  FormChoiceField,
  FormDateTimeField,
} from '../../../../components/form/fields';
import { FormStep } from '../../../../components/wizard/FormStep';
import { useStepForm } from '../../../../components/wizard/useStepForm';
import { useServerNow } from '../../../../hooks/connection/useServerNow';
import { useFormat } from '../../../../i18n/useFormat';
import {
  ASKED,
  createTimingSchema,
  repeats,
  type Timing,
  type When,
} from '../answers';
import { useRuns } from '../hooks/useRuns';
import { moveForward } from '../moves';
import type { Purpose } from '../offerDraft';
import { CancelledRunsWarning } from './CancelledRunsWarning';
import { NextRuns } from './NextRuns';
import type { TermsStepProps } from './stepProps';

const WAYS_TO_OPEN: Record<Purpose['kind'], When[]> = {
  new: ['now', 'once', 'daily', 'weekly'],
  unsold: ['now', 'once'],
  auction: ['now', 'once'],
  run: ['once'],
  schedule: ['daily', 'weekly'],
};
const USUAL_DURATIONS_MIN = [15, 30, 60, 120, 240, 1440];
const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function TimingPreview({
  draft,
  symbol,
  timing,
}: Pick<TermsStepProps, 'draft' | 'symbol'> & {
  timing: Timing;
}): ReactElement {
  const preview = useRuns(draft.purpose, timing);
  return (
    <>
      <CancelledRunsWarning runs={preview.cancelledRuns} />
      <NextRuns preview={preview} symbol={symbol} />
    </>
  );
}

export function TimingStep({
  frame,
  draft,
  symbol,
  onChange,
}: TermsStepProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const schema = createTimingSchema(useServerNow(MINUTE_MS));
  const form = useStepForm(schema, draft.timing, timing =>
    onChange({ timing }),
  );
  const { control } = form;
  // An offer that came through the API can have any length.
  const [durationsMin] = useState(() =>
    [
      ...new Set([...USUAL_DURATIONS_MIN, Number(draft.timing.durationMin)]),
    ].sort((a, b) => a - b),
  );
  const { when } = draft.timing;
  const asked = when ? ASKED[when] : [];
  const keepsItsDay = draft.purpose.kind === 'run';
  const timing = schema.safeParse(draft.timing).data;

  return (
    <FormStep
      frame={frame}
      question={t('offer.timing.question')}
      form={form}
      onNext={() => onChange(moveForward(draft))}
    >
      {!keepsItsDay && (
        <FormChoiceField
          control={control}
          name="when"
          label={t('offer.timing.opens')}
          options={WAYS_TO_OPEN[draft.purpose.kind].map(value => ({
            value,
            label: t(`offer.timing.when.${value}`),
          }))}
        />
      )}
      {asked.includes('day') && !keepsItsDay && (
        <FormDateTimeField
          control={control}
          name="day"
          mode="date"
          label={t('offer.timing.day')}
        />
      )}
      {asked.includes('weekday') && (
        <FormChoiceField
          control={control}
          name="weekday"
          label={t('offer.timing.weekday')}
          options={WEEK_FROM_MONDAY.map(value => ({
            value,
            label: formatWeekday(value, format.language),
          }))}
        />
      )}
      {asked.includes('startTime') && (
        <FormDateTimeField
          control={control}
          name="startTime"
          mode="time"
          label={t('offer.timing.startTime')}
          hint={t('offer.timing.bangkok')}
        />
      )}
      <FormChoiceField
        control={control}
        name="durationMin"
        label={t('offer.timing.duration')}
        hint={t('offer.timing.durationHint', { most: MAX_EXTENSIONS })}
        options={durationsMin.map(value => ({
          value,
          label: format.duration(value * MINUTE_MS),
        }))}
      />
      {repeats(when) && (
        <FormCheckbox
          control={control}
          name="skipsHolidays"
          label={t('offer.timing.skipsHolidays')}
        />
      )}
      {timing && when !== 'now' && (
        <TimingPreview draft={draft} symbol={symbol} timing={timing} />
      )}
    </FormStep>
  );
}
