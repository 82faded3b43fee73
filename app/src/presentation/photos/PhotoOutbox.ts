import {
  getUploadId,
  getUploadUrl,
  UNATTACHED_UPLOAD_TTL_MS,
  uploadRoutes,
} from '@kwian/core/contract/services/uploads';
import { DAY_MS, SECOND_MS } from '@kwian/core/limits';
import { createStore } from 'zustand/vanilla';
import { isPassing } from '../../domain/api';
import type { Unsubscribe } from '../../domain/device';
import type { LocalPhoto } from '../../domain/photos';
import type { Services } from '../../domain/services';
import type { UserStorage } from '../../domain/session';
import { storeDraftPhoto } from './storeDraftPhoto';

const STORAGE_KEY = 'photos';
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
/** The photo of an old draft is uploaded again before the server lets it expire. */
const RENEWAL_AGE_MS = UNATTACHED_UPLOAD_TTL_MS - 7 * DAY_MS;

interface SavedPhoto extends LocalPhoto {
  uploadedAtMs: number | null;
}

export interface OutboxPhoto extends SavedPhoto {
  status: 'preparing' | 'waiting' | 'uploading' | 'uploaded' | 'failed';
  percent: number;
  failureCount: number;
  /** The cause of the latest failure, until an attempt succeeds. */
  error: unknown;
}

/** By the URL that the photo has, or will have, on the server. */
export type OutboxPhotos = Record<string, OutboxPhoto>;

/** Keeps the photos of unsent forms on the phone, and uploads them one at a time whichever screen is open. */
export class PhotoOutbox {
  readonly state = createStore<OutboxPhotos>(() => ({}));
  private isRunning = false;
  private preparationQueue = Promise.resolve();
  private upload: { url: string; controller: AbortController } | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Services,
    private readonly storage: UserStorage,
  ) {}

  /** Loads the photos of the previous run, and deletes files that belong to none of them. */
  async restore(): Promise<void> {
    const { draftFolder } = this.services.device.photos;
    const json = await this.storage.getItem(STORAGE_KEY);
    const saved = JSON.parse(json ?? '{}') as Record<string, SavedPhoto>;
    for (const [url, photo] of Object.entries(saved)) this.enqueue(url, photo);
    for (const id of await draftFolder.listIds()) {
      if (!saved[getUploadUrl(id)]) await draftFolder.remove(id);
    }
  }

  start(): Unsubscribe {
    this.isRunning = true;
    // An upload on a dead connection would otherwise last until its timeout.
    const unsubscribe = this.services.online.subscribe(isOnline =>
      isOnline ? void this.uploadNext() : this.upload?.controller.abort(),
    );
    void this.uploadNext();
    return () => {
      this.isRunning = false;
      unsubscribe();
      clearTimeout(this.retryTimer);
      this.upload?.controller.abort();
    };
  }

  /** Returns the URL that a form holds for `photo` from now on. */
  add({ uri }: LocalPhoto): string {
    const url = this.services.api.createPhotoUrl();
    this.enqueue(url, { uri, uploadedAtMs: null });
    this.persist();
    return url;
  }

  retry(urls: readonly string[]): void {
    for (const url of urls) {
      if (this.state.getState()[url]?.status === 'failed')
        this.update(url, { status: 'waiting' });
    }
    void this.uploadNext();
  }

  /** Deletes the phone's copy, and the server's unless a form was sent with it. */
  remove(url: string): void {
    const { api, device } = this.services;
    const id = getUploadId(url);
    const remaining = { ...this.state.getState() };
    delete remaining[url];
    this.state.setState(remaining, true);
    this.persist();
    if (this.upload?.url === url) this.upload.controller.abort();
    // After a failure here, the next start deletes the file and the upload expires.
    void Promise.allSettled([
      device.photos.draftFolder.remove(id),
      api.call(uploadRoutes.discard, { params: { id } }),
    ]);
  }

  private enqueue(url: string, saved: SavedPhoto): void {
    this.state.setState({
      [url]: {
        ...saved,
        status: 'preparing',
        percent: 0,
        failureCount: 0,
        error: null,
      },
    });
    // One at a time, as each holds a decoded bitmap in memory.
    this.preparationQueue = this.preparationQueue.then(() =>
      this.prepare(url, saved),
    );
  }

  private async prepare(url: string, saved: SavedPhoto): Promise<void> {
    const { device, clock, session } = this.services;
    const id = getUploadId(url);
    const isOnServer =
      saved.uploadedAtMs !== null &&
      clock.now() - saved.uploadedAtMs < RENEWAL_AGE_MS;
    try {
      const { uri } = await storeDraftPhoto(device.photos, id, saved);
      this.update(url, { uri, status: isOnServer ? 'uploaded' : 'waiting' });
      const sessionState = session.state.getState();
      const areDraftsDeleted =
        sessionState.status === 'signedOut' && !sessionState.keepsDrafts;
      if (areDraftsDeleted || !this.state.getState()[url])
        await device.photos.draftFolder.remove(id);
    } catch (error) {
      this.update(url, { status: 'failed', error });
    }
    void this.uploadNext();
  }

  /** The photo with the fewest failures, so that one which keeps failing blocks no other. */
  private findNext(): [string, OutboxPhoto] | undefined {
    return Object.entries(this.state.getState())
      .filter(([, photo]) => photo.status === 'waiting')
      .sort(([, a], [, b]) => a.failureCount - b.failureCount)[0];
  }

  private async uploadNext(): Promise<void> {
    const { api, clock, online } = this.services;
    const next = this.findNext();
    if (!next || this.upload || !this.isRunning || !online.getState()) return;
    const [url, { uri, failureCount }] = next;
    const controller = new AbortController();
    clearTimeout(this.retryTimer);
    this.upload = { url, controller };
    this.update(url, { status: 'uploading', percent: 0 });

    try {
      await api.uploadPhoto(
        url,
        { uri },
        {
          signal: controller.signal,
          onProgress: percent => this.update(url, { percent }),
        },
      );
      this.update(url, {
        status: 'uploaded',
        uploadedAtMs: clock.now(),
        error: null,
      });
      this.persist();
    } catch (error) {
      if (controller.signal.aborted) {
        this.update(url, { status: 'waiting' });
      } else if (isPassing(error)) {
        this.update(url, {
          status: 'waiting',
          failureCount: failureCount + 1,
          error,
        });
        return this.scheduleRetry(failureCount);
      } else {
        this.update(url, { status: 'failed', error });
      }
    } finally {
      this.upload = null;
    }
    void this.uploadNext();
  }

  private scheduleRetry(failureCount: number): void {
    const delayMs = Math.min(SECOND_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    this.retryTimer = setTimeout(() => void this.uploadNext(), delayMs);
  }

  /** Does nothing for a photo that was removed meanwhile. */
  private update(url: string, changes: Partial<OutboxPhoto>): void {
    const photo = this.state.getState()[url];
    if (photo) this.state.setState({ [url]: { ...photo, ...changes } });
  }

  private persist(): void {
    const saved = Object.entries(this.state.getState()).map(
      ([url, { uri, uploadedAtMs }]) => [url, { uri, uploadedAtMs }] as const,
    );
    // If storage is full, the photos still upload while the app stays open.
    this.storage
      .setItem(STORAGE_KEY, JSON.stringify(Object.fromEntries(saved)))
      .catch(() => null);
  }
}
