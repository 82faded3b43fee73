import { emailRoutes } from '@kwian/core/contract/members/email';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import { LANGUAGES, type Language } from '@kwian/core/language';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/controls/Chip';
import { ListRow } from '../../../components/controls/ListRow';
import { Row } from '../../../components/layout/Stack';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useServices } from '../../../hooks/app/useServices';
import { useProfile } from '../../../hooks/session/useProfile';
import { useLanguage } from '../../../i18n/i18n';
import { LANGUAGE_NAMES } from '../../../i18n/languageNames';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const current = useLanguage();
  const { data: profile } = useProfile();
  // Without a profile, the server needs the language only for mail.
  const save = useApiMutation(
    profile ? profileRoutes.setLanguage : emailRoutes.setPreferences,
  );

  function choose(language: Language): void {
    if (save.isPending) return;
    services.language.choose(language);
    save.mutate({ body: { language } });
  }

  return (
    <ListRow
      icon={Languages}
      title={t('account.language.title')}
      subtitle={save.isError ? t('account.language.notSaved') : undefined}
      trailing={
        <Row role="radiogroup" aria-label={t('account.language.title')}>
          {LANGUAGES.map(language => (
            <Chip
              key={language}
              role="radio"
              label={LANGUAGE_NAMES[language]}
              selected={language === current}
              onPress={() => choose(language)}
            />
          ))}
        </Row>
      }
    />
  );
}
