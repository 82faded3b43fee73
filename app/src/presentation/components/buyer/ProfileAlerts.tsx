import type { Profile } from '@kwian/core/contract/members/profile';
import { needsConsent } from '@kwian/core/rules/members/verification';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../display/Callout';
import { PendingChangeNotice } from './PendingChangeNotice';
import { StandingNotices } from './StandingNotices';

/** What a buyer should know about their own standing, each with its next step. */
export function ProfileAlerts({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <StandingNotices
        profile={profile}
        onRenew={() => navigation.navigate('EditProfile')}
      />
      {needsConsent(profile) && (
        <Callout
          tone="warning"
          message={t('profile.newTerms.required')}
          action={{
            label: t('profile.newTerms.read'),
            onPress: () => navigation.navigate('NewTerms'),
          }}
        />
      )}
      <PendingChangeNotice profile={profile} />
    </>
  );
}
