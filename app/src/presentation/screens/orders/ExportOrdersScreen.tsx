import { exportRange, orderRoutes } from '@kwian/core/contract/orders/orders';
import { bangkokDay } from '@kwian/core/format/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { FormDateTimeField } from '../../components/form/fields';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/layout/Screen';
import { useShareDocument } from '../../hooks/api/useShareDocument';
import { useServices } from '../../hooks/app/useServices';
import { useOnline } from '../../hooks/connection/useOnline';

export function ExportOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const online = useOnline();
  const today = bangkokDay(clock.now());
  const firstOfMonth = today.replace(/\d+$/, '01');
  const { control, submit } = useSchemaForm(exportRange, {
    from: firstOfMonth,
    to: today,
  });

  const share = useShareDocument(orderRoutes.export);
  const send = submit(days => share.mutateAsync({ query: days }));

  return (
    <Screen
      title={t('orders.export.title')}
      footer={
        <SubmitButton
          control={control}
          label={t('orders.export.send')}
          disabled={!online}
          onPress={send}
        />
      }
    >
      <AppText color="muted">{t('orders.export.intro')}</AppText>
      <FormDateTimeField
        control={control}
        name="from"
        mode="date"
        label={t('orders.export.from')}
      />
      <FormDateTimeField
        control={control}
        name="to"
        mode="date"
        label={t('orders.export.to')}
      />
    </Screen>
  );
}
