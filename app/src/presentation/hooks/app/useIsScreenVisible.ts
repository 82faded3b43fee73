import { NavigationContext } from '@react-navigation/native';
import { startTransition, use, useEffect, useState } from 'react';

/**
 * Like `useIsFocused`, but a covered screen renders only after the one that covers it.
 * Outside a screen it is always true.
 */
export function useIsScreenVisible(): boolean {
  const navigation = use(NavigationContext);
  const [isVisible, setVisible] = useState(
    () => navigation?.isFocused() ?? true,
  );
  useEffect(
    () => navigation?.addListener('focus', () => setVisible(true)),
    [navigation],
  );
  useEffect(
    () =>
      navigation?.addListener('blur', () =>
        startTransition(() => setVisible(false)),
      ),
    [navigation],
  );
  return isVisible;
}
