import { TERMS_VERSION } from '@kwian/core/contract/members/profile';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { Callout } from '../../components/display/Callout';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { useProfile } from '../../hooks/session/useProfile';
import { useFormat } from '../../i18n/useFormat';
import { MARKET_TERMS } from './legal/marketTerms';
import { PRIVACY_NOTICE } from './legal/privacyNotice';

const LEGAL_CLAUSES = { terms: MARKET_TERMS, privacy: PRIVACY_NOTICE };

export function TermsScreen({
  route,
}: StaticScreenProps<{ document: 'terms' | 'privacy' }>): ReactElement {
  const { document } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { data: profile } = useProfile();
  return (
    <Screen
      title={t(`profile.legal.${document}`)}
      subtitle={t('profile.legal.version', { version: TERMS_VERSION })}
    >
      {LEGAL_CLAUSES[document].map(({ heading, body }, index) => (
        <Stack key={heading.en} gap="xs">
          <AppText variant="title" color="label" role="heading">
            {index + 1}. {format.localized(heading)}
          </AppText>
          <AppText selectable>{format.localized(body)}</AppText>
        </Stack>
      ))}
      {profile && (
        <Callout
          tone="success"
          message={t('profile.legal.accepted', {
            version: profile.termsVersion,
            time: format.time(profile.termsAcceptedAt, 'dateTime'),
          })}
        />
      )}
    </Screen>
  );
}
