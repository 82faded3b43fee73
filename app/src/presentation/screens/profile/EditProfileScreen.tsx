import {
  profileInput,
  type Profile,
} from '@kwian/core/contract/members/profile';
import {
  needsReview,
  toDetails,
} from '@kwian/core/rules/members/profileDetails';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandingNotices } from '../../components/buyer/StandingNotices';
import { QueryView } from '../../components/data/QueryView';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { useFormDraft } from '../../components/form/useFormDraft';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/overlays/ConfirmSheet';
import { useProfile } from '../../hooks/session/useProfile';
import { useLanguage } from '../../i18n/i18n';
import { ProfileForm } from './components/ProfileForm';
import { toFormValues } from './formValues';
import { useSaveProfile } from './hooks/useSaveProfile';

function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveProfile();
  const form = useSchemaForm(
    profileInput,
    toFormValues(profile, useLanguage()),
  );
  const discardDraft = useFormDraft('profile-edit', form);
  const [isWarning, setWarning] = useState(false);

  const submit = form.submit(async values => {
    await save(values);
    discardDraft();
    navigation.goBack();
  });

  function losesVerification(): boolean {
    if (profile.status === 'pending' || profile.status === 'rejected')
      return false;
    const { data: edited } = profileInput.safeParse(form.getValues());
    return edited !== undefined && needsReview(profile, toDetails(edited));
  }

  return (
    <>
      <ProfileForm
        control={form.control}
        intro={<StandingNotices profile={profile} />}
        submitLabel={t(
          profile.status === 'rejected'
            ? 'profile.edit.resubmit'
            : 'profile.edit.save',
        )}
        onSubmit={() => (losesVerification() ? setWarning(true) : submit())}
      />
      <DiscardGuard control={form.control} onDiscard={discardDraft} />
      {isWarning && (
        <ConfirmSheet
          title={t('profile.edit.warningTitle')}
          message={t(
            profile.status === 'suspended'
              ? 'profile.edit.warningWhileSuspended'
              : 'profile.edit.warning',
          )}
          confirmLabel={t('profile.edit.resubmit')}
          cancelLabel={t('common.discard.keep')}
          onConfirm={() => {
            setWarning(false);
            submit();
          }}
          onClose={() => setWarning(false)}
        />
      )}
    </>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProfile();
  return (
    <Screen title={t('profile.edit.title')} scroll={false}>
      <QueryView query={query}>
        {profile => profile && <ProfileEditor profile={profile} />}
      </QueryView>
    </Screen>
  );
}
