import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalRows } from '../../../components/account/LegalRows';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { Stack } from '../../../components/common/Stack';
import { FormCheckbox } from '../../../components/form/fields';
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
