/** A JPEG on the device. */
export interface LocalPhoto {
  uri: string;
}

export type PhotoSource = 'camera' | 'gallery';

export type PickResult =
  | { outcome: 'picked'; photos: LocalPhoto[] }
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

/** JPEG files that outlive a restart, by upload id. They are in no backup of the phone. */
export interface PhotoFolder {
  listIds(): Promise<string[]>;
  /** A URI is valid for this run only: iOS moves an app's files when it is updated. */
  find(id: string): Promise<LocalPhoto | null>;
  /** Moves a file into the folder, or writes a data URI to it. */
  save(id: string, photo: LocalPhoto): Promise<LocalPhoto>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Photos {
  /** May return more than `limit` where the system's picker ignores it. */
  pick(source: PhotoSource, limit: number): Promise<PickResult>;
  /** Deletes the temporary copy that `pick` made. The gallery keeps its original. */
  removePicked(photo: LocalPhoto): Promise<void>;
  /** Brings a photo within MAX_PHOTO_EDGE_PX and MAX_PHOTO_BYTES, or rejects. */
  compress(photo: LocalPhoto): Promise<LocalPhoto>;
  /** A multipart body whose `file` field is the photo. */
  toFormData(photo: LocalPhoto): Promise<FormData>;
  /** The photos of unsent forms. */
  draftFolder: PhotoFolder;
  /** Thumbnails of lots, which the system may delete to free space. */
  thumbnailFolder: PhotoFolder;
}
