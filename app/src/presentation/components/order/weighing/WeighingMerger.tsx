import type { Load } from '@kwian/core/contract/orders/loads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { EditMerger } from '../../form/EditMerger';
import { toWeighingValues, type WeighingForm } from './useWeighingForm';

/** Brings a colleague's correction of the same load or reading into the form. */
export function WeighingMerger({
  form,
  saved,
}: {
  form: WeighingForm;
  saved?: Partial<Load>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EditMerger
      form={form}
      draftKey={form.options.draftKey}
      saved={toWeighingValues(saved)}
      fields={[
        {
          names: ['entry', 'weighedT', 'grossKg', 'tareKg'],
          label: t('orders.delivery.weighing.net'),
          describe: ({ entry, weighedT, grossKg, tareKg }) =>
            entry === 'net'
              ? `${weighedT} ${format.tonneUnit()}`
              : `${grossKg} - ${tareKg} ${format.kgUnit()}`,
        },
        {
          names: ['drcPercent'],
          label: t('orders.delivery.weighing.drcPercent'),
        },
        {
          names: ['moisturePercent'],
          label: t('orders.delivery.weighing.moisturePercent'),
        },
        {
          names: ['transportReference'],
          label: t('orders.delivery.transport'),
        },
        {
          names: ['photoUrls'],
          label: t('orders.delivery.photos'),
          describe: ({ photoUrls }) => format.number(photoUrls.length),
        },
      ]}
    />
  );
}
