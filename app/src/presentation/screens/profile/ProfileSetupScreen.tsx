import { profileInput } from '@kwian/core/contract/profile';
import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useDraft } from '../../hooks/useDraft';
import { ProfileForm } from './components/ProfileForm';
import { BLANK_PROFILE, type ProfileValues } from './formValues';
import { useSaveProfile } from './hooks/useSaveProfile';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveProfile();

  // Android may close the app while the camera is open.
  const { draft, saveDraft, discardDraft } = useDraft<ProfileValues>('profile');
  const { control, submit, subscribe } = useSchemaForm(profileInput, {
    ...BLANK_PROFILE,
    ...draft,
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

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
