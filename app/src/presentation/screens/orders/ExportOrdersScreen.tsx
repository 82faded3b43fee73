import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { exportRange } from '@kwian/core/contract/orders/reports';
import { bangkokDay } from '@kwian/core/format/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { FormDateTimeField } from '../../components/form/fields';
import { FormError } from '../../components/form/FormError';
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

  const workbook = useShareDocument(orderRoutes.exportWorkbook);
  const csv = useShareDocument(orderRoutes.export);
  const exportAs = (share: typeof workbook | typeof csv): (() => void) =>
    submit(days =>
      share.mutateAsync({ query: { ...days, refuseEmpty: true } }),
    );

  return (
    <Screen
      title={t('orders.export.title')}
      footer={
        <>
          <FormError control={control} />
          <Button
            label={t('orders.export.workbook')}
            disabled={!online}
            loading={workbook.isPending}
            onPress={exportAs(workbook)}
          />
          <Button
            variant="link"
            label={t('orders.export.csv')}
            disabled={!online}
            loading={csv.isPending}
            onPress={exportAs(csv)}
          />
        </>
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
