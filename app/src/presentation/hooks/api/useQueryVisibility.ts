import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

interface QueryVisibility {
  subscribed: boolean;
  meta: { isBackground: boolean };
}

/**
 * Query options by which a hidden screen's query is only marked stale, and fetched when the
 * screen returns. A background query, like any outside a screen, always stays current.
 */
export function useQueryVisibility(isBackground = false): QueryVisibility {
  const context = use(NavigationContext);
  const navigation = isBackground ? undefined : context;
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  const subscribed = useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() ?? true,
  );
  return { subscribed, meta: { isBackground: !navigation } };
}
