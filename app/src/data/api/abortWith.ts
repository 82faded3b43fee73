import type { Unsubscribe } from '../../domain/device';

/** Aborts `controller` when `signal` aborts. React Native has no `AbortSignal.any`. */
export function abortWith(
  controller: AbortController,
  signal: AbortSignal | undefined,
): Unsubscribe {
  const abort = (): void => controller.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  return () => signal?.removeEventListener('abort', abort);
}
