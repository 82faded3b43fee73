import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { OfflineBanner } from '../components/data/OfflineBanner';
import { ErrorBoundary } from '../components/states/ErrorBoundary';
import { useLinkTrouble } from '../hooks/connection/useLinkTrouble';

/** Wraps every screen, so that none can forget to say that its data may be stale. */
export function ScreenFrame({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isFocused = useIsFocused();
  const trouble = useLinkTrouble();
  const insets = useSafeAreaInsets();
  const belowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const banner = isFocused && trouble && <OfflineBanner trouble={trouble} />;
  return (
    <>
      {banner}
      <SafeAreaInsetsContext value={banner ? belowBanner : insets}>
        <ErrorBoundary>{children}</ErrorBoundary>
      </SafeAreaInsetsContext>
    </>
  );
}
