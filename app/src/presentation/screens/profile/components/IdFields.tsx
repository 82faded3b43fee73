import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { Section } from '../../../components/layout/Section';
import { DocumentPhotoField } from '../../../components/photo/DocumentPhotoField';
import type { ProfileFieldsProps } from '../formValues';

export function IdFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.paper.id')} hint={t('profile.form.idHint')}>
      <Callout
        icon={EyeOff}
        title={t('profile.form.idAdviceTitle')}
        message={t('profile.form.idAdvice')}
      />
      <DocumentPhotoField
        control={control}
        name="idDocUrl"
        label={t('profile.paper.id')}
      />
    </Section>
  );
}
