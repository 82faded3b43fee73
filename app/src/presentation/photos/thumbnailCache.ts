import { getUploadId } from '@kwian/core/contract/services/uploads';
import type { Services } from '../../domain/services';

/** At most 16 MB. */
export const MAX_CACHED_THUMBNAILS = 1000;

/** Resolves to the URI of a thumbnail, which is downloaded only if the phone has no copy. */
export async function loadCachedThumbnail(
  { api, device }: Services,
  url: string,
  signal: AbortSignal,
): Promise<string> {
  const { thumbnailFolder } = device.photos;
  const id = getUploadId(url);
  const cached = await thumbnailFolder.find(id);
  if (cached) return cached.uri;
  const uri = await api.loadPhoto(url, 'thumbnail', signal);
  // It can be shown even if the disk is full.
  thumbnailFolder.save(id, { uri }).catch(() => null);
  return uri;
}

/** Empties a full cache: nearly all of it shows lots that closed long ago. */
export async function trimThumbnailCache({ device }: Services): Promise<void> {
  const { thumbnailFolder } = device.photos;
  const ids = await thumbnailFolder.listIds();
  if (ids.length > MAX_CACHED_THUMBNAILS) await thumbnailFolder.clear();
}
