import { authRoutes } from '@kwian/core/contract/members/auth';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallMarket } from '../../components/account/CallMarket';
import { QueryView } from '../../components/data/QueryView';
import { Callout } from '../../components/display/Callout';
import { Bone } from '../../components/states/Skeleton';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { AuthLayout } from './components/AuthLayout';
import { RequestCodeForm } from './components/RequestCodeForm';
import { ResetPasswordForm } from './components/ResetPasswordForm';

interface Progress {
  step: 'asking' | 'sent' | 'hasCode';
  email: string;
}

interface ResetStepsProps {
  typedEmail: string;
  mailAvailable: boolean;
}

function ResetSteps({
  typedEmail,
  mailAvailable,
}: ResetStepsProps): ReactElement {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<Progress>({
    step: 'asking',
    email: typedEmail,
  });
  if (progress.step !== 'asking') {
    return (
      <ResetPasswordForm
        email={progress.email}
        isSent={progress.step === 'sent'}
        onAskAgain={() => setProgress({ ...progress, step: 'asking' })}
      />
    );
  }
  return mailAvailable ? (
    <RequestCodeForm
      email={progress.email}
      onSent={email => setProgress({ step: 'sent', email })}
      onHasCode={email => setProgress({ step: 'hasCode', email })}
    />
  ) : (
    <>
      <Callout message={t('auth.reset.noMail')} />
      <CallMarket flush />
      <ResetPasswordForm email={progress.email} />
    </>
  );
}

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<{ email: string }>): ReactElement {
  const { t } = useTranslation();
  const options = useApiQuery(authRoutes.resetOptions, {});
  return (
    <AuthLayout title={t('auth.reset.title')}>
      <QueryView query={options} skeleton={<Bone height={160} />}>
        {({ mailAvailable }) => (
          <ResetSteps
            typedEmail={route.params.email}
            mailAvailable={mailAvailable}
          />
        )}
      </QueryView>
    </AuthLayout>
  );
}
