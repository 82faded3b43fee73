import { useEffect, useState } from 'react';
import type { PhotoSource } from '../../../domain/photos';
import { useServices } from '../../hooks/app/useServices';
import type { PhotoHolder } from '../../photos/PhotoReferences';
import { UnreadablePhoto } from '../../photos/storeDraftPhoto';
import { useDraftPhotos, useOutboxState } from '../../photos/usePhotos';

type PhotoError =
  | { kind: 'denied' | 'unavailable'; source: PhotoSource }
  | { kind: 'too_many' | 'unreadable' }
  | { kind: 'unsent'; cause: unknown };

export interface PhotoPicker {
  error: PhotoError | null;
  pick: (source: PhotoSource) => void;
  retry: () => void;
}

interface Options extends PhotoHolder {
  /** How many more photos the field takes. */
  limit: number;
  onAdd: (urls: string[]) => void;
}

/** Connects a field to the outbox. `onAdd` gets the URLs of new photos before they are uploaded. */
export function usePhotoPicker({
  urls,
  limit,
  onAdd,
  onRemove,
}: Options): PhotoPicker {
  const { device } = useServices();
  const { outbox, references } = useDraftPhotos();
  const [pickError, setPickError] = useState<PhotoError | null>(null);
  // A failure that the outbox retries by itself needs nothing from the user.
  const causes = useOutboxState(photos =>
    urls.map(url => photos[url]?.status === 'failed' && photos[url].error),
  );

  useEffect(
    () => references.addHolder({ urls, onRemove }),
    [references, urls, onRemove],
  );

  async function pick(source: PhotoSource): Promise<void> {
    if (limit <= 0) return setPickError({ kind: 'too_many' });
    const picked = await device.photos.pick(source, limit);
    if (picked.outcome === 'picked') {
      setPickError(picked.photos.length > limit ? { kind: 'too_many' } : null);
      onAdd(picked.photos.slice(0, limit).map(photo => outbox.add(photo)));
    } else if (picked.outcome !== 'cancelled') {
      setPickError({ kind: picked.outcome, source });
    }
  }

  function getError(): PhotoError | null {
    if (causes.some(cause => cause instanceof UnreadablePhoto))
      return { kind: 'unreadable' };
    const cause = causes.find(Boolean);
    return cause ? { kind: 'unsent', cause } : pickError;
  }

  return {
    error: getError(),
    pick: source => void pick(source),
    retry: () => outbox.retry(urls),
  };
}
