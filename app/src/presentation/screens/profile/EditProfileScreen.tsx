import {
  profileRoutes,
  type Profile,
} from '@kwian/core/contract/members/profile';
import {
  needsReview,
  needsVerification,
  toDetails,
} from '@kwian/core/rules/members/profileDetails';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingChangeNotice } from '../../components/buyer/PendingChangeNotice';
import { StandingNotices } from '../../components/buyer/StandingNotices';
import { QueryView } from '../../components/data/QueryView';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { DraftNotice } from '../../components/form/DraftNotice';
import { EditMerger } from '../../components/form/EditMerger';
import { useFormDraft } from '../../components/form/useFormDraft';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/overlays/ConfirmSheet';
import { useProfile } from '../../hooks/session/useProfile';
import { useLanguage } from '../../i18n/i18n';
import { ProfileForm } from './components/ProfileForm';
import {
  profileFormSchema,
  toFormValues,
  type ProfileValues,
} from './formValues';
import { useMergedFields } from './hooks/useMergedFields';
import { useProfileMutation } from './hooks/useProfileMutation';

const DRAFT_KEY = 'profile-edit';

type Warning = 'verification' | 'verificationWhileSuspended' | 'review';

/** What saving `values` sets off, if the buyer should hear of it first. */
function getWarning(
  profile: Profile,
  values: ProfileValues,
): Warning | undefined {
  const { data: input } = profileFormSchema.safeParse(values);
  const { status } = profile;
  if (!input || status === 'pending' || status === 'rejected') return undefined;
  const edited = toDetails(input);
  if (needsVerification(profile, edited))
    return status === 'suspended'
      ? 'verificationWhileSuspended'
      : 'verification';
  const isNewChange =
    needsReview(profile, edited) &&
    needsReview(profile.approvedDetails ?? profile, edited);
  return isNewChange && status === 'verified' ? 'review' : undefined;
}

function ProfileEditor({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useProfileMutation(profileRoutes.save);
  const saved = toFormValues(profile, useLanguage());
  const form = useSchemaForm(profileFormSchema, saved);
  const mergedFields = useMergedFields(saved);
  const discardDraft = useFormDraft(DRAFT_KEY, form);
  const [warning, setWarning] = useState<Warning>();

  const submit = form.submit(async values => {
    await save.mutateAsync({ body: { ...values, revision: profile.revision } });
    discardDraft();
    navigation.goBack();
  });

  function warnOrSubmit(): void {
    const next = getWarning(profile, form.getValues());
    if (next) setWarning(next);
    else submit();
  }

  return (
    <>
      <ProfileForm
        control={form.control}
        intro={
          <>
            <DraftNotice draftKey={DRAFT_KEY} onDiscard={() => form.reset()} />
            <StandingNotices profile={profile} />
            <PendingChangeNotice profile={profile} />
          </>
        }
        submitLabel={t(
          profile.status === 'rejected'
            ? 'profile.edit.resubmit'
            : 'profile.edit.save',
        )}
        onSubmit={warnOrSubmit}
      />
      <EditMerger
        form={form}
        draftKey={DRAFT_KEY}
        saved={saved}
        fields={mergedFields}
      />
      <DiscardGuard control={form.control} onDiscard={discardDraft} />
      {warning && (
        <ConfirmSheet
          title={t(
            warning === 'review'
              ? 'profile.edit.reviewTitle'
              : 'profile.edit.verificationTitle',
          )}
          message={t(`profile.edit.${warning}`)}
          confirmLabel={t(
            warning === 'review'
              ? 'profile.edit.sendForReview'
              : 'profile.edit.resubmit',
          )}
          cancelLabel={t('common.discard.keep')}
          onConfirm={() => {
            setWarning(undefined);
            submit();
          }}
          onClose={() => setWarning(undefined)}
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
