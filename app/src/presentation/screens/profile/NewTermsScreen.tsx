import {
  profileRoutes,
  TERMS_VERSION,
} from '@kwian/core/contract/members/profile';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalRows } from '../../components/account/LegalRows';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Callout } from '../../components/display/Callout';
import { Icon } from '../../components/display/Icon';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Row, Stack } from '../../components/layout/Stack';
import { useOnline } from '../../hooks/connection/useOnline';
import { useProfile } from '../../hooks/session/useProfile';
import { errorMessage } from '../../i18n/errorMessage';
import { useFormat } from '../../i18n/useFormat';
import { useProfileMutation } from './hooks/useProfileMutation';
import { LATEST_CHANGES } from './legal/marketTerms';

/** Asks for consent to changed terms. An app that is too old to show them cannot accept them. */
export function NewTermsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const online = useOnline();
  const { data: profile } = useProfile();
  const accept = useProfileMutation(profileRoutes.acceptTerms);
  const title = t('profile.newTerms.title');

  if (profile && profile.requiredTermsVersion > TERMS_VERSION) {
    return (
      <Screen title={title}>
        <Callout tone="warning" message={t('profile.newTerms.updateApp')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={t('profile.legal.version', { version: TERMS_VERSION })}
      footer={
        <>
          {accept.error && (
            <Callout tone="danger" message={errorMessage(accept.error)} />
          )}
          <Button
            label={t('profile.newTerms.accept')}
            disabled={!online}
            loading={accept.isPending}
            onPress={() =>
              accept.mutate(
                { body: { termsVersion: TERMS_VERSION } },
                { onSuccess: () => navigation.goBack() },
              )
            }
          />
        </>
      }
    >
      <AppText color="muted">{t('profile.newTerms.intro')}</AppText>
      <Stack gap="none">
        <LegalRows flush />
      </Stack>
      <Section title={t('profile.newTerms.changes')} gap="sm">
        {LATEST_CHANGES.map(change => (
          <Row key={change.en} align="flex-start">
            <Icon icon={Check} color="primary" />
            <Stack fill>
              <AppText>{format.localized(change)}</AppText>
            </Stack>
          </Row>
        ))}
      </Section>
    </Screen>
  );
}
