import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { ListRow } from '../../../components/common/ListRow';
import { Stack } from '../../../components/common/Stack';
import { FormCheckbox } from '../../../components/form/fields';
import type { ProfileFieldsProps } from '../formValues';

const DOCUMENTS = [
  { document: 'terms', icon: ScrollText },
  { document: 'privacy', icon: ShieldCheck },
] as const;

export function ConsentFields({ control }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Stack gap="none">
        {DOCUMENTS.map(({ document, icon }) => (
          <ListRow
            key={document}
            flush
            icon={icon}
            title={t(`profile.legal.${document}`)}
            onPress={() => navigation.navigate('Terms', { document })}
          />
        ))}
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
