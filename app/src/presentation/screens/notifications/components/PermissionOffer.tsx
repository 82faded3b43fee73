import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MissingPermission } from '../../../alerts/alertSettings';
import { Callout } from '../../../components/display/Callout';
import { useServices } from '../../../hooks/app/useServices';

interface PermissionOfferProps {
  permission: MissingPermission;
  onDismiss?: () => void;
}

/** Says what a missing permission costs, and opens the system's page that grants it. */
export function PermissionOffer({
  permission,
  onDismiss,
}: PermissionOfferProps): ReactElement {
  const { t } = useTranslation();
  const { alerts, system } = useServices().device;
  const openSettings = (): Promise<void> =>
    permission === 'alerts'
      ? system.openSettings()
      : alerts.openAlarmSettings();
  return (
    <Callout
      tone="warning"
      icon={permission === 'alerts' ? BellOff : AlarmClock}
      message={t(`notifications.missingPermission.${permission}`)}
      action={{
        label: t('notifications.missingPermission.allow'),
        onPress: () => void openSettings(),
      }}
      onDismiss={onDismiss}
    />
  );
}
