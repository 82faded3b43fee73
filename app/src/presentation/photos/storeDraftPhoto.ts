import type { LocalPhoto, Photos } from '../../domain/photos';

export class UnreadablePhoto extends Error {}

/** Returns the draft folder's photo `id`, which is first compressed from `uri` if it is not there yet. */
export async function storeDraftPhoto(
  photos: Photos,
  id: string,
  { uri }: LocalPhoto,
): Promise<LocalPhoto> {
  const existing = await photos.draftFolder.find(id);
  if (existing) return existing;

  const compressed = await photos.compress({ uri }).catch((cause: unknown) => {
    throw new UnreadablePhoto(String(cause));
  });
  // On a full disk, the temporary file can still be uploaded.
  const stored = await photos.draftFolder
    .save(id, compressed)
    .catch(() => null);
  if (stored) await photos.removePicked({ uri }).catch(() => null);
  return stored ?? compressed;
}
