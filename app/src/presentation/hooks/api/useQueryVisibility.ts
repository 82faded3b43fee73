import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { useIsScreenVisible } from '../app/useIsScreenVisible';

interface QueryVisibility {
  subscribed: boolean;
  meta: { isBackground: boolean };
}

/**
 * Query options by which a hidden screen's query is only marked stale, and fetched when the
 * screen returns. A background query, like any outside a screen, always stays current.
 */
export function useQueryVisibility(isBackground = false): QueryVisibility {
  const isOutsideScreen = use(NavigationContext) === undefined;
  const isScreenVisible = useIsScreenVisible();
  const staysCurrent = isBackground || isOutsideScreen;
  return {
    subscribed: staysCurrent || isScreenVisible,
    meta: { isBackground: staysCurrent },
  };
}
