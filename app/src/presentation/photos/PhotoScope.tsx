import {
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { UserStorage } from '../../domain/session';
import { useServices } from '../hooks/app/useServices';
import { DraftContext } from '../store/draftStore';
import { PhotoOutbox } from './PhotoOutbox';
import { PhotoReferences } from './PhotoReferences';
import { trimThumbnailCache } from './thumbnailCache';
import { DraftPhotosContext, type DraftPhotos } from './usePhotos';

interface PhotoScopeProps {
  storage: UserStorage;
  whileRestoring: ReactElement;
  children: ReactNode;
}

/** The photos of one user's drafts. It goes inside their UserScope. */
export function PhotoScope({
  storage,
  whileRestoring,
  children,
}: PhotoScopeProps): ReactElement {
  const services = useServices();
  const drafts = use(DraftContext);
  if (!drafts) throw new Error('PhotoScope needs a UserScope above it');
  const [photos] = useState((): DraftPhotos => {
    const outbox = new PhotoOutbox(services, storage);
    return { outbox, references: new PhotoReferences(outbox, drafts) };
  });
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    trimThumbnailCache(services).catch(() => null);
    void Promise.allSettled([photos.outbox.restore()]).then(() =>
      setRestored(true),
    );
    return photos.outbox.start();
  }, [photos, services]);
  useEffect(() => {
    if (isRestored) return photos.references.start();
  }, [photos, isRestored]);

  if (!isRestored) return whileRestoring;
  return <DraftPhotosContext value={photos}>{children}</DraftPhotosContext>;
}
