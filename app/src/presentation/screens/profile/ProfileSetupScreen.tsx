import { profileInput } from '@kwian/core/contract/profile';
import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { useFormDraft } from '../../components/form/useFormDraft';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { ProfileForm } from './components/ProfileForm';
import { BLANK_PROFILE } from './formValues';
import { useSaveProfile } from './hooks/useSaveProfile';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveProfile();

  const form = useSchemaForm(profileInput, BLANK_PROFILE);
  const discardDraft = useFormDraft('profile', form);
  const { control, submit } = form;

  return (
    <Screen
      title={t('profile.setup.title')}
      scroll={false}
      actions={
        <IconButton
          icon={CircleUser}
          label={t('account.title')}
          onPress={() => navigation.navigate('NewAccount')}
        />
      }
    >
      <ProfileForm
        control={control}
        intro={<AppText color="muted">{t('profile.setup.intro')}</AppText>}
        submitLabel={t('profile.setup.submit')}
        onSubmit={submit(values => save(values).then(discardDraft))}
      />
    </Screen>
  );
}
