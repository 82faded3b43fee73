import type { RefusalBody } from '@kwian/core/contract/common/refusal';
import type {
  Route,
  RouteInput,
  RouteOutput,
} from '@kwian/core/contract/common/route';
import { isTemporaryStatus } from '@kwian/core/rules/common/reconnection';
import type { LocalPhoto } from './photos';

export interface DownloadedFile {
  name: string;
  mimeType: string;
  base64: string;
}

export type PhotoSize = 'thumbnail' | 'full';

export interface UploadOptions {
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

/** The server's routes, as the contract declares them by area. Nothing is ever queued. */
export interface Api {
  /** Rejects with `Refused` or `Unreachable`. */
  call<R extends Route>(
    route: R,
    input: RouteInput<R>,
  ): Promise<RouteOutput<R>>;
  /** Fetches the file that `route` produces, under the name that the server gives it. */
  download<R extends Route & { produces: string }>(
    route: R,
    input: RouteInput<R>,
  ): Promise<DownloadedFile>;
  /** A new path on the server, which a draft can hold before its photo is uploaded. */
  createPhotoUrl(): string;
  /** Uploads `photo` to a `url` from `createPhotoUrl`. It is safe to repeat. */
  uploadPhoto(
    url: string,
    photo: LocalPhoto,
    options: UploadOptions,
  ): Promise<void>;
  /** Resolves to a data URI that an Image can show; `url` itself needs the bearer token. */
  loadPhoto(url: string, size: PhotoSize, signal: AbortSignal): Promise<string>;
}

/** The server said no, in a message that is ready to show. */
export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody,
  ) {
    super(body.message);
  }
}

/** No answer came, so the request may or may not have taken effect. */
export class Unreachable extends Error {}

/** Whether the same request may well succeed a moment later. */
export const isPassing = (error: unknown): boolean =>
  error instanceof Unreachable ||
  (error instanceof Refused && isTemporaryStatus(error.status));

export const isRefusedWith = (error: unknown, status: number): boolean =>
  error instanceof Refused && error.status === status;
