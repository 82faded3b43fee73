import { profileInput } from '@kwian/core/contract/members/profile';
import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/display/AppText';
import { useFormDraft } from '../../components/form/useFormDraft';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/layout/Screen';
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
