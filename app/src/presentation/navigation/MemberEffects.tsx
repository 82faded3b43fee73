import type { ReactElement, ReactNode } from 'react';
import { useProfileLanguage } from '../screens/account/hooks/useProfileLanguage';
import { useAlerts } from '../screens/notifications/hooks/useAlerts';
import { useTrackedLots } from '../screens/notifications/hooks/useTrackedLots';

/** What goes on in the background for as long as the tabs exist. */
export function MemberEffects({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  useAlerts();
  useTrackedLots();
  useProfileLanguage();
  return <>{children}</>;
}
