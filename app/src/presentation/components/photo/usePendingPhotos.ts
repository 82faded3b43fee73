import { findUrlsIn } from '../../photos/PhotoReferences';
import { useOutboxState } from '../../photos/usePhotos';

/** The URLs, anywhere in `value`, of photos that have not reached the server. A form waits for them. */
export function usePendingPhotos(value: unknown): string[] {
  const pendingUrls = useOutboxState(photos =>
    Object.keys(photos).filter(url => photos[url]?.status !== 'uploaded'),
  );
  return findUrlsIn(value, pendingUrls);
}
