import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { Callout } from '../../../components/display/Callout';
import { Sheet } from '../../../components/overlays/Sheet';
import { useObservable } from '../../../hooks/app/useObservable';
import { useRuntime } from '../../../hooks/app/useRuntime';
import { useServices } from '../../../hooks/app/useServices';
import { useMissingPermission } from '../hooks/useMissingPermission';
import { PermissionOffer } from './PermissionOffer';

function AlertSettings(): ReactElement {
  const { t } = useTranslation();
  const { foregroundService } = useServices().device.alerts;
  const { settings } = useRuntime();
  const { isWatchEnabled } = useObservable(settings);
  const missingPermission = useMissingPermission();
  return (
    <>
      {missingPermission && <PermissionOffer permission={missingPermission} />}
      {foregroundService ? (
        <SwitchRow
          flush
          title={t('notifications.watch.title')}
          subtitle={t('notifications.watch.hint')}
          checked={isWatchEnabled}
          onChange={checked => settings.setState({ isWatchEnabled: checked })}
        />
      ) : (
        <Callout message={t('notifications.watch.unavailable')} />
      )}
      <ListRow
        flush
        title={t('notifications.reminders.title')}
        subtitle={t('notifications.reminders.hint')}
      />
    </>
  );
}

/** For a buyer's Account: what reaches them outside the app, and its settings. */
export function AlertSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('notifications.settings');
  return (
    <>
      <ListRow icon={BellRing} title={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <AlertSettings />
        </Sheet>
      )}
    </>
  );
}
