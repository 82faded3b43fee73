import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AlertPermissions } from '../../../../domain/alerts';
import type { MissingPermission } from '../../../alerts/alertSettings';
import { useServices } from '../../../hooks/app/useServices';
import { useUser } from '../../../hooks/session/useUser';

/** Checked again when the user comes back to the app, perhaps from the system's settings. */
export function useMissingPermission(): MissingPermission | null {
  const { alerts } = useServices().device;
  const hasReminders = useUser().role === 'buyer';
  const [permissions, setPermissions] = useState<AlertPermissions | null>(null);

  useEffect(() => {
    const readPermissions = (): void =>
      void alerts.getPermissions().then(setPermissions, () => null);
    const appStateListener = AppState.addEventListener('change', state => {
      if (state === 'active') readPermissions();
    });
    readPermissions();
    return () => appStateListener.remove();
  }, [alerts]);

  if (!permissions) return null;
  if (!permissions.canAlert) return 'alerts';
  return hasReminders && !permissions.canScheduleExactly ? 'exactAlarms' : null;
}
