import { BUSINESS_KINDS } from '@kwian/core/contract/members/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { commodityOptions } from '../../../components/buyer/commodityNames';
import {
  FormChoiceField,
  FormMultiChoiceField,
  FormTextField,
} from '../../../components/form/fields';
import { Section } from '../../../components/layout/Section';
import type { ProfileFieldsProps } from '../formValues';

export function BusinessFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.form.business')} gap="field">
      <FormTextField
        control={control}
        name="companyName"
        label={t('profile.field.companyName')}
        hint={t('profile.form.companyHint')}
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="taxId"
        label={t('profile.field.taxId')}
        hint={t('profile.form.taxIdHint')}
        inputMode="numeric"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="branchNumber"
        label={t('profile.field.branchNumber')}
        hint={t('profile.form.branchHint')}
        inputMode="numeric"
        optional
      />
      <FormChoiceField
        control={control}
        name="businessKind"
        label={t('profile.field.businessKind')}
        options={BUSINESS_KINDS.map(value => ({
          value,
          label: t(`profile.businessKind.${value}`),
        }))}
        optional
      />
      <FormMultiChoiceField
        control={control}
        name="commodities"
        label={t('profile.field.commodities')}
        options={commodityOptions(t)}
        optional
      />
    </Section>
  );
}
