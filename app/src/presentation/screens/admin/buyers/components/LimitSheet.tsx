import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DetailRow } from '../../../../components/display/DetailRow';
import { FormError } from '../../../../components/form/FormError';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { ConfirmSheet } from '../../../../components/overlays/ConfirmSheet';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useFormat } from '../../../../i18n/useFormat';
import { getTradingName } from '../flags';
import { useTradingRecord } from '../useTradingRecord';
import { LimitField, toTypedLimit, typedLimit } from './LimitField';
import type { DecisionSheetProps } from './sheetProps';

const limitForm = z.object({ limitTHB: typedLimit });

export function LimitSheet({
  buyer,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const { userId } = buyer;
  const { data: record } = useTradingRecord(userId);
  const setLimit = useApiMutation(buyerRoutes.setLimit, { onSuccess: onClose });
  const form = useSchemaForm(limitForm, {
    limitTHB: toTypedLimit(buyer.limitTHB),
  });
  return (
    <ConfirmSheet
      title={t('profile.limit.title')}
      message={t('admin.limit.message', { name: getTradingName(buyer) })}
      confirmLabel={t('admin.limit.save')}
      disabled={!online}
      busy={setLimit.isPending}
      scrollsToEnd={form.formState.isSubmitted}
      onConfirm={form.submit(body =>
        setLimit.mutateAsync({ params: { userId }, body }),
      )}
      onClose={onClose}
    >
      {record && (
        <DetailRow
          label={t('admin.trading.committed')}
          value={format.baht(record.committedTHB)}
        />
      )}
      <LimitField control={form.control} name="limitTHB" />
      <FormError control={form.control} />
    </ConfirmSheet>
  );
}
