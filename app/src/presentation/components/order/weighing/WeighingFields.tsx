import { kgToTonnes } from '@kwian/core/rules/common/money';
import {
  getCountedKg,
  getQualityField,
} from '@kwian/core/rules/orders/weighing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { useLotFormat } from '../../../i18n/useLotFormat';
import { DetailRow } from '../../display/DetailRow';
import { DiscardGuard } from '../../form/DiscardGuard';
import { DraftNotice } from '../../form/DraftNotice';
import { FormChoiceField, FormTextField } from '../../form/fields';
import { Card } from '../../layout/Card';
import { toLoadInput, type WeighingForm } from './useWeighingForm';
import { WEIGHT_ENTRIES } from './weighingSchema';

function CountedWeight({ form }: { form: WeighingForm }): ReactElement | null {
  const { t } = useTranslation();
  const { order } = form.options;
  const lot = useLotFormat(order.symbol);
  const values = useWatch({ control: form.control });
  const input = form.schema.safeParse(values).data;
  if (input?.weighedT === undefined) return null;
  const countedT = kgToTonnes(getCountedKg(order, toLoadInput(input)));
  if (values.entry === 'net' && !getQualityField(order)) return null;
  return (
    <Card variant="filled" aria-live="polite">
      <DetailRow
        strong
        label={t('orders.delivery.load.countsAs')}
        value={lot.tonnes(countedT)}
      />
    </Card>
  );
}

/** A weight, and the measurement that changes what it counts as. */
export function WeighingFields({ form }: { form: WeighingForm }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, options } = form;
  const entry = useWatch({ control, name: 'entry' });
  const qualityField = getQualityField(options.order);
  return (
    <>
      <DraftNotice draftKey={options.draftKey} onDiscard={() => form.reset()} />
      <FormChoiceField
        control={control}
        name="entry"
        label={t('orders.delivery.weighing.entry')}
        options={WEIGHT_ENTRIES.map(value => ({
          value,
          label: t(`orders.delivery.weighing.${value}`),
        }))}
      />
      {entry === 'net' ? (
        <FormTextField
          control={control}
          name="weighedT"
          optional={options.isWeightOptional}
          inputMode="decimal"
          unit={format.tonneUnit()}
          label={t('orders.delivery.weighing.netField')}
        />
      ) : (
        (['gross', 'tare'] as const).map(weight => (
          <FormTextField
            key={weight}
            control={control}
            name={`${weight}Kg`}
            inputMode="numeric"
            unit={format.kgUnit()}
            label={t(`orders.delivery.weighing.${weight}`)}
          />
        ))
      )}
      {qualityField && (
        <FormTextField
          control={control}
          name={qualityField}
          inputMode="decimal"
          unit="%"
          label={t(`orders.delivery.weighing.${qualityField}`)}
          hint={t(`orders.delivery.weighing.${qualityField}Hint`)}
        />
      )}
      <CountedWeight form={form} />
      {!form.isClosed && (
        <DiscardGuard control={control} onDiscard={form.discardDraft} />
      )}
    </>
  );
}
