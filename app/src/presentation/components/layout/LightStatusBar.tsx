import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Whitens the status bar's icons while this screen's gradient lies under them. */
export function LightStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const reachesStatusBar = useSafeAreaInsets().top > 0;
  return isFocused && reachesStatusBar ? (
    <StatusBar barStyle="light-content" />
  ) : null;
}
