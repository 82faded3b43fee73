import { limitAmount } from '@kwian/core/contract/admin/buyers';
import { optional } from '@kwian/core/contract/common/fields';
import { formatNumber } from '@kwian/core/format/numbers';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type Bound } from '../../../../components/form/fields';

/** A blank field means no limit. */
export const typedLimit = optional(limitAmount).transform(
  limit => limit ?? null,
);

export const toTypedLimit = (limitTHB: number | null): string =>
  limitTHB === null ? '' : formatNumber(limitTHB);

export function LimitField<Values extends FieldValues, Output>(
  field: Bound<object, Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...field}
      label={t('admin.limit.field')}
      hint={t('admin.limit.hint')}
      inputMode="decimal"
      optional
    />
  );
}
