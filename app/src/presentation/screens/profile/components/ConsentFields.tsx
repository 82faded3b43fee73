import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalRows } from '../../../components/account/LegalRows';
import { FormCheckbox } from '../../../components/form/fields';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Stack } from '../../../components/layout/Stack';
import type { ProfileFieldsProps } from '../formValues';

export function ConsentFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="none">
        <LegalRows flush />
      </Stack>
      <Divider />
      <FormCheckbox
        control={control}
        name="acceptsTerms"
        label={t('profile.form.accept')}
        hint={t('profile.form.acceptHint')}
      />
    </Card>
  );
}
