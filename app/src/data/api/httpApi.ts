import type { Session as Grant } from '@kwian/core/contract/members/auth';
import {
  CHOSEN_UPLOAD_ID_PREFIX,
  getUploadId,
  getUploadUrl,
  uploadRoutes,
} from '@kwian/core/contract/services/uploads';
import { SECOND_MS } from '@kwian/core/limits';
import { isRefusedWith, type Api, type DownloadedFile } from '../../domain/api';
import type { Photos } from '../../domain/photos';
import type { TokenSession } from '../session/TokenSession';
import { requestFor } from './requestFor';
import { RequestScheduler } from './RequestScheduler';
import type { HttpRequest, Transport } from './transport';

/** Bids, automatic bids and their resolution are the commands under this path. */
const BIDDING_PATH_PREFIX = '/auctions/:id/';
const PHOTO_IDLE_TIMEOUT_MS = 20 * SECOND_MS;
/** The server renders one document at a time, and sends nothing until it is done. */
const DOCUMENT_IDLE_TIMEOUT_MS = 60 * SECOND_MS;

interface Dependencies {
  send: Transport;
  session: TokenSession;
  photos: Photos;
}

/** Hermes has no crypto. An upload's id is no secret, so it only has to be unique. */
const createRandomId = (): string =>
  Array.from({ length: 24 }, () =>
    Math.floor(Math.random() * 36).toString(36),
  ).join('');

const signed = (request: HttpRequest, { accessToken }: Grant): HttpRequest => ({
  ...request,
  headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
});

export function createHttpApi({ send, session, photos }: Dependencies): Api {
  // A 401 means that nothing was done, so even a bid can be sent again.
  async function sendSigned<Body>(request: HttpRequest): Promise<Body> {
    const { grant } = session;
    if (!grant) return send(request);
    try {
      return await send<Body>(signed(request, grant));
    } catch (error) {
      const renewed = isRefusedWith(error, 401) && (await session.renew(grant));
      if (!renewed) throw error;
      return send<Body>(signed(request, renewed)).catch((again: unknown) => {
        if (isRefusedWith(again, 401)) void session.expire(renewed);
        throw again;
      });
    }
  }

  const scheduler = new RequestScheduler();

  const downloadFile = (
    request: HttpRequest,
    cancelSignal?: AbortSignal,
  ): Promise<DownloadedFile> =>
    scheduler.sendTransfer(
      'download',
      signal => sendSigned({ ...request, responseType: 'blob', signal }),
      cancelSignal,
    );

  return {
    call(route, input) {
      const request = requestFor(route, input);
      // The clock measures the round trip of a public route, so those are never deferred.
      if (route.access === 'public') return send(request);
      if (route.method === 'GET')
        return scheduler.sendRead(() => sendSigned(request));
      return route.path.startsWith(BIDDING_PATH_PREFIX)
        ? scheduler.sendBid(() => sendSigned(request))
        : scheduler.sendCommand(() => sendSigned(request));
    },

    download: (route, input) =>
      downloadFile({
        ...requestFor(route, input),
        idleTimeoutMs: DOCUMENT_IDLE_TIMEOUT_MS,
      }),

    createPhotoUrl: () =>
      getUploadUrl(CHOSEN_UPLOAD_ID_PREFIX + createRandomId()),

    async uploadPhoto(url, photo, options) {
      const request = requestFor(uploadRoutes.put, {
        params: { id: getUploadId(url) },
        body: await photos.toFormData(photo),
      });
      request.onUploadProgress = ({ progress = 0 }): void =>
        options.onProgress(Math.floor(progress * 100));
      await scheduler.sendTransfer(
        'upload',
        signal => sendSigned({ ...request, signal }),
        options.signal,
      );
    },

    async loadPhoto(url, size, signal) {
      const route =
        size === 'full' ? uploadRoutes.read : uploadRoutes.thumbnail;
      const request = requestFor(route, { params: { id: getUploadId(url) } });
      const { mimeType, base64 } = await downloadFile(
        { ...request, idleTimeoutMs: PHOTO_IDLE_TIMEOUT_MS },
        signal,
      );
      return `data:${mimeType};base64,${base64}`;
    },
  };
}
