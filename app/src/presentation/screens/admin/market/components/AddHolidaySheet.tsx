import {
  holidayInput,
  holidayRoutes,
} from '@kwian/core/contract/offers/holidays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FormDateTimeField,
  FormTextField,
} from '../../../../components/form/fields';
import { FormError } from '../../../../components/form/FormError';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { ConfirmSheet } from '../../../../components/overlays/ConfirmSheet';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';

interface AddHolidaySheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Stays mounted while closed, so that a stray tap beside the sheet loses nothing typed. */
export function AddHolidaySheet({
  isOpen,
  onClose,
}: AddHolidaySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const add = useApiMutation(holidayRoutes.add);
  const form = useSchemaForm(holidayInput, { day: '', name: '' });
  if (!isOpen) return null;
  return (
    <ConfirmSheet
      title={t('adminMarket.holidays.add')}
      message={t('adminMarket.holidays.addMessage')}
      confirmLabel={t('common.add')}
      busy={add.isPending}
      scrollsToEnd={form.formState.isSubmitted}
      disabled={!online}
      onClose={onClose}
      onConfirm={form.submit(async body => {
        await add.mutateAsync({ body });
        form.reset();
        onClose();
      })}
    >
      <FormDateTimeField
        control={form.control}
        name="day"
        mode="date"
        label={t('adminMarket.holidays.day')}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('adminMarket.holidays.name')}
      />
      <FormError control={form.control} />
    </ConfirmSheet>
  );
}
