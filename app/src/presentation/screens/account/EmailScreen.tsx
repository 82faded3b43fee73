import {
  emailRoutes,
  type EmailSettings,
} from '@kwian/core/contract/members/email';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { QueryView } from '../../components/data/QueryView';
import { Callout } from '../../components/display/Callout';
import { DetailBlock } from '../../components/display/DetailBlock';
import { Card } from '../../components/layout/Card';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../components/layout/Screen';
import { Outcome } from '../../components/states/Outcome';
import { useOnline } from '../../hooks/connection/useOnline';
import { errorMessage } from '../../i18n/errorMessage';
import { EmailCodeForm } from './components/EmailCodeForm';
import { useEmailCommand, useEmailSettings } from './hooks/useEmailSettings';

const STATUS_LOOKS = {
  confirmed: { icon: MailCheck, tone: 'success' },
  unconfirmed: { icon: MailWarning, tone: 'warning' },
  loginOnly: { icon: Mail, tone: 'info' },
} as const;

function getStatus({
  marketSendsMail,
  isConfirmed,
}: EmailSettings): keyof typeof STATUS_LOOKS {
  if (!marketSendsMail) return 'loginOnly';
  return isConfirmed ? 'confirmed' : 'unconfirmed';
}

function EmailStatus({ settings }: { settings: EmailSettings }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const sendCode = useEmailCommand(emailRoutes.sendCode);
  const status = getStatus(settings);
  return (
    <>
      <ScreenBody>
        <Outcome
          {...STATUS_LOOKS[status]}
          title={t(`account.email.status.${status}.title`)}
          message={t(`account.email.status.${status}.message`)}
        >
          <Card variant="filled">
            <DetailBlock
              label={t('account.email.current')}
              value={settings.email}
            />
          </Card>
        </Outcome>
      </ScreenBody>
      <ScreenFooter>
        {sendCode.error && (
          <Callout tone="danger" message={errorMessage(sendCode.error)} />
        )}
        {status === 'unconfirmed' && (
          <Button
            label={t('auth.reset.send')}
            disabled={!online}
            loading={sendCode.isPending}
            onPress={() => sendCode.mutate({})}
          />
        )}
        <Button
          variant={status === 'unconfirmed' ? 'link' : 'secondary'}
          label={t('account.email.change')}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
      </ScreenFooter>
    </>
  );
}

export function EmailScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useEmailSettings();
  return (
    <Screen title={t('account.email.title')} scroll={false}>
      <QueryView query={query}>
        {settings =>
          settings.codeSentTo === null ? (
            <EmailStatus settings={settings} />
          ) : (
            <EmailCodeForm
              currentEmail={settings.email}
              codeSentTo={settings.codeSentTo}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
