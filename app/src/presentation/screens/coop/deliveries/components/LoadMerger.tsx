import type { Load } from '@kwian/core/contract/orders/loads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EditMerger } from '../../../../components/form/EditMerger';
import {
  toWeighingValues,
  type WeighingForm,
} from '../../../../components/order/weighing/useWeighingForm';
import { useFormat } from '../../../../i18n/useFormat';

/** Brings a colleague's correction of the same load into the form. */
export function LoadMerger({
  form,
  load,
}: {
  form: WeighingForm;
  load: Load;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <EditMerger
      form={form}
      draftKey={form.options.draftKey}
      saved={toWeighingValues(load)}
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
