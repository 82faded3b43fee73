import { SECOND_MS } from '@kwian/core/limits';
import { useEffect } from 'react';

export const NOTICE_DURATION_MS = 8 * SECOND_MS;

/** Dismisses a notice that needs no action. A new `onDismiss` restarts the timeout. */
export function useAutoDismiss(onDismiss: () => void, isEnabled = true): void {
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(onDismiss, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onDismiss, isEnabled]);
}
