import { profileRoutes } from '@kwian/core/contract/members/profile';
import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/display/AppText';
import { DraftNotice } from '../../components/form/DraftNotice';
import { useFormDraft } from '../../components/form/useFormDraft';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/layout/Screen';
import { ProfileForm } from './components/ProfileForm';
import { BLANK_PROFILE, profileFormSchema } from './formValues';
import { useProfileMutation } from './hooks/useProfileMutation';

const DRAFT_KEY = 'profile';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useProfileMutation(profileRoutes.save);

  const form = useSchemaForm(profileFormSchema, BLANK_PROFILE);
  const discardDraft = useFormDraft(DRAFT_KEY, form);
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
        intro={
          <>
            <AppText color="muted">{t('profile.setup.intro')}</AppText>
            <DraftNotice draftKey={DRAFT_KEY} onDiscard={() => form.reset()} />
          </>
        }
        submitLabel={t('profile.setup.submit')}
        onSubmit={submit(body => save.mutateAsync({ body }).then(discardDraft))}
      />
    </Screen>
  );
}
