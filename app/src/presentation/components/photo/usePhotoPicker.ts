import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalPhoto, PhotoSource } from '../../../domain/photos';
import { useServices } from '../../hooks/app/useServices';

const mutationKey = ['photo-upload'];

type PhotoTrouble =
  | { kind: 'denied' | 'unavailable'; source: PhotoSource }
  | { kind: 'too_many' | 'unreadable' }
  | { kind: 'unsent'; error: unknown; photos: LocalPhoto[] };

export interface PhotoPicker {
  isUploading: boolean;
  trouble: PhotoTrouble | null;
  pick: (source: PhotoSource) => void;
  send: (photos: LocalPhoto[]) => void;
}

/** True while any photo is on its way, which a form should wait for. */
export const useIsUploadingPhoto = (): boolean =>
  useIsMutating({ mutationKey }) > 0;

/** Picks up to `room` photos, compresses and uploads them, and reports those that arrived. */
export function usePhotoPicker(
  room: number,
  onUploaded: (urls: string[]) => void,
): PhotoPicker {
  const { api, device } = useServices();
  const [trouble, setTrouble] = useState<PhotoTrouble | null>(null);

  async function uploadInTurn(photos: LocalPhoto[]): Promise<string[]> {
    const urls: string[] = [];
    for (const [index, photo] of photos.entries()) {
      const compressed = await device.photos.compress(photo).catch(() => null);
      try {
        if (compressed) urls.push(await api.uploadPhoto(compressed));
        else setTrouble({ kind: 'unreadable' });
      } catch (error) {
        setTrouble({ kind: 'unsent', error, photos: photos.slice(index) });
        break;
      }
    }
    return urls;
  }

  const upload = useMutation({
    mutationKey,
    mutationFn: uploadInTurn,
    onSuccess: urls => onUploaded(urls),
  });

  function send(photos: LocalPhoto[]): void {
    setTrouble(photos.length > room ? { kind: 'too_many' } : null);
    upload.mutate(photos.slice(0, room));
  }

  async function pick(source: PhotoSource): Promise<void> {
    if (room === 0) return setTrouble({ kind: 'too_many' });
    const picked = await device.photos.pick(source, room);
    if (picked.outcome === 'picked') send(picked.photos);
    else if (picked.outcome !== 'cancelled')
      setTrouble({ kind: picked.outcome, source });
  }

  return {
    isUploading: upload.isPending,
    trouble,
    pick: source => void pick(source),
    send,
  };
}
