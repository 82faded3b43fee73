import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxPhotos, PhotoOutbox } from './PhotoOutbox';
import type { PhotoReferences } from './PhotoReferences';

export interface DraftPhotos {
  outbox: PhotoOutbox;
  references: PhotoReferences;
}

export const DraftPhotosContext = createContext<DraftPhotos | null>(null);

export function useDraftPhotos(): DraftPhotos {
  const photos = use(DraftPhotosContext);
  if (!photos) throw new Error('useDraftPhotos needs a PhotoScope above it');
  return photos;
}

const SIGNED_OUT_OUTBOX = createStore<OutboxPhotos>(() => ({}));

/** Selects from the outbox, which is empty while nobody is signed in. */
export function useOutboxState<Selected>(
  select: (photos: OutboxPhotos) => Selected,
): Selected {
  const store = use(DraftPhotosContext)?.outbox.state ?? SIGNED_OUT_OUTBOX;
  return useStore(store, useShallow(select));
}
