import { profileInput } from '@kwian/core/contract/profile';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { DiscardSheet } from '../../components/form/DiscardSheet';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useDraft } from '../../hooks/useDraft';
import { useServices } from '../../hooks/useServices';
import { ProfileForm } from './components/ProfileForm';
import { BLANK_PROFILE, type ProfileValues } from './formValues';
import { useSaveProfile } from './hooks/useSaveProfile';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const save = useSaveProfile();
  const [isLeaving, setLeaving] = useState(false);
  const signOut = (): void => void session.signOut();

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
        <Button
          variant="link"
          label={t('profile.setup.signOut')}
          onPress={draft ? () => setLeaving(true) : signOut}
        />
      }
    >
      <ProfileForm
        control={control}
        intro={<AppText color="muted">{t('profile.setup.intro')}</AppText>}
        submitLabel={t('profile.setup.submit')}
        onSubmit={submit(values => save(values).then(discardDraft))}
      />
      {isLeaving && (
        <DiscardSheet onDiscard={signOut} onKeep={() => setLeaving(false)} />
      )}
    </Screen>
  );
}
