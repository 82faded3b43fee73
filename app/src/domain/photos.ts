/** A JPEG on the device. */
export interface LocalPhoto {
  uri: string;
}

export type PhotoSource = 'camera' | 'gallery';

export type PickResult =
  | { outcome: 'picked'; photos: LocalPhoto[] }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface Photos {
  /** May return more than `limit` where the system's picker ignores it. */
  pick(source: PhotoSource, limit: number): Promise<PickResult>;
  /** Brings a photo within MAX_PHOTO_EDGE_PX and MAX_PHOTO_BYTES, or rejects. */
  compress(photo: LocalPhoto): Promise<LocalPhoto>;
  /** A multipart body whose `file` field is the photo. */
  toFormData(photo: LocalPhoto): Promise<FormData>;
}
