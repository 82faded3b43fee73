import {
  emailRoutes,
  type EmailSettings,
} from '@kwian/core/contract/members/email';
import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useUser } from '../../../hooks/session/useUser';
import { errorMessage } from '../../../i18n/errorMessage';
import { useEmailCommand, useEmailSettings } from '../hooks/useEmailSettings';

function NoticesSwitch({
  settings: { isConfirmed, mailsNotices },
}: {
  settings: EmailSettings;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { role } = useUser();
  const save = useEmailCommand(emailRoutes.setPreferences);
  const requested = save.variables?.body.mailsNotices ?? mailsNotices;
  const row = { icon: Mail, title: t('account.email.notices') };

  if (!isConfirmed) {
    return (
      <SwitchRow
        {...row}
        subtitle={t('account.email.confirmFirst')}
        checked={false}
        onChange={() => navigation.navigate('Email')}
      />
    );
  }
  // After a lost answer, the refetched setting tells whether the command failed.
  const hasFailed = save.isError && requested !== mailsNotices;
  return (
    <SwitchRow
      {...row}
      subtitle={
        hasFailed ? errorMessage(save.error) : t(`account.email.topics.${role}`)
      }
      checked={save.isPending ? requested : mailsNotices}
      disabled={!online}
      onChange={checked => save.mutate({ body: { mailsNotices: checked } })}
    />
  );
}

export function EmailRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings } = useEmailSettings();
  const needsConfirmation =
    settings?.marketSendsMail &&
    (!settings.isConfirmed || settings.codeSentTo !== null);
  return (
    <>
      {settings?.marketSendsMail && <NoticesSwitch settings={settings} />}
      <ListRow
        icon={AtSign}
        tone={needsConfirmation ? 'warning' : undefined}
        title={t(
          needsConfirmation
            ? 'account.email.confirmTitle'
            : 'account.email.title',
        )}
        onPress={() => navigation.navigate('Email')}
      />
    </>
  );
}
