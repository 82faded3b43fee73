import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../../components/display/Callout';
import { useFormat } from '../../../../i18n/useFormat';

export function SuspensionNotice({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <Callout
      tone="warning"
      icon={Ban}
      title={t('coop.suspension.title')}
      message={t('coop.suspension.message', {
        reason: decisionReasonIn(reason, language),
      })}
    />
  );
}
