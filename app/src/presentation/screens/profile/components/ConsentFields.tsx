import { TERMS_VERSION } from '@kwian/core/contract/members/profile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LegalRows } from '../../../components/account/LegalRows';
import { Checkbox } from '../../../components/controls/Checkbox';
import { FocusTarget } from '../../../components/form/FocusTarget';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Stack } from '../../../components/layout/Stack';
import type { ProfileFieldsProps } from '../formValues';

export function ConsentFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, ...accepts },
    fieldState,
  } = useController({ control, name: 'acceptsTerms' });
  const version = useController({ control, name: 'termsVersion' });
  return (
    <Card>
      <Stack gap="none">
        <LegalRows flush />
      </Stack>
      <Divider />
      <FocusTarget ref={ref}>
        <Checkbox
          checked={accepts.value && version.field.value === TERMS_VERSION}
          error={fieldState.error?.message}
          onChange={checked => {
            version.field.onChange(TERMS_VERSION);
            accepts.onChange(checked);
          }}
          label={t('profile.form.accept')}
          hint={t('profile.form.acceptHint')}
        />
      </FocusTarget>
    </Card>
  );
}
