import type { Unsubscribe } from '../../domain/device';
import type { Observable } from '../../domain/observable';
import type { PhotoOutbox } from './PhotoOutbox';

/** A mounted field and the photos that it holds. */
export interface PhotoHolder {
  urls: readonly string[];
  onRemove: (urls: readonly string[]) => void;
}

/** Those of `urls` that occur anywhere in `value`. */
export function findUrlsIn(value: unknown, urls: readonly string[]): string[] {
  if (urls.length === 0) return [];
  const json = JSON.stringify([value]);
  return urls.filter(url => json.includes(`"${url}"`));
}

/**
 * Removes a photo from the outbox once no draft and no mounted field holds its URL, which is
 * the case when its form was sent or discarded, or the photo was taken off it.
 */
export class PhotoReferences {
  private readonly holders = new Set<PhotoHolder>();
  /** Excludes a photo that was just added and has not reached its field yet. */
  private readonly trackedUrls = new Set<string>();

  constructor(
    private readonly outbox: PhotoOutbox,
    private readonly drafts: Observable<unknown>,
  ) {}

  /** Call it after the outbox and the drafts are restored. */
  start(): Unsubscribe {
    for (const url of Object.keys(this.outbox.state.getState()))
      this.trackedUrls.add(url);
    this.scheduleSweep();
    const unsubscribe = this.drafts.subscribe(() => this.scheduleSweep());
    return () => {
      unsubscribe();
      this.trackedUrls.clear();
    };
  }

  addHolder(holder: PhotoHolder): Unsubscribe {
    this.holders.add(holder);
    for (const url of holder.urls) {
      if (this.outbox.state.getState()[url]) this.trackedUrls.add(url);
    }
    return () => {
      this.holders.delete(holder);
      this.scheduleSweep();
    };
  }

  removeFromFields(urls: readonly string[]): void {
    for (const holder of [...this.holders]) {
      if (holder.urls.some(url => urls.includes(url))) holder.onRemove(urls);
    }
  }

  /** Deferred, because a URL that moves between two holders or drafts is briefly in neither. */
  private scheduleSweep(): void {
    void Promise.resolve().then(() => this.sweep());
  }

  private sweep(): void {
    const referencedUrls = findUrlsIn(
      [this.drafts.getState(), [...this.holders]],
      [...this.trackedUrls],
    );
    for (const url of this.trackedUrls) {
      if (referencedUrls.includes(url)) continue;
      this.trackedUrls.delete(url);
      this.outbox.remove(url);
    }
  }
}
