import type { RouteOutput } from '@kwian/core/contract/common/route';
import type { Session as Grant } from '@kwian/core/contract/members/auth';
import { uploadRoutes } from '@kwian/core/contract/services/uploads';
import type { AxiosRequestConfig } from 'axios';
import { isRefusedWith, type Api, type DownloadedFile } from '../../domain/api';
import type { Photos } from '../../domain/photos';
import type { TokenSession } from '../session/TokenSession';
import { FILE_TIMEOUT_MS, requestFor } from './requestFor';
import type { Transport } from './transport';

interface Dependencies {
  send: Transport;
  session: TokenSession;
  photos: Photos;
}

const signed = (
  request: AxiosRequestConfig,
  { accessToken }: Grant,
): AxiosRequestConfig => ({
  ...request,
  headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
});

export function createHttpApi({ send, session, photos }: Dependencies): Api {
  // A 401 means that nothing was done, so even a bid can be sent again.
  async function sendSigned<Body>(request: AxiosRequestConfig): Promise<Body> {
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

  return {
    call: (route, input) =>
      (route.access === 'public' ? send : sendSigned)(requestFor(route, input)),

    download: (route, input) =>
      sendSigned({ ...requestFor(route, input), responseType: 'blob' }),

    async uploadPhoto(photo) {
      const body = await photos.toFormData(photo);
      const { url } = await sendSigned<RouteOutput<typeof uploadRoutes.create>>(
        requestFor(uploadRoutes.create, { body }),
      );
      return url;
    },

    async loadPhoto(path) {
      const { mimeType, base64 } = await sendSigned<DownloadedFile>({
        url: path,
        responseType: 'blob',
        timeout: FILE_TIMEOUT_MS,
      });
      return `data:${mimeType};base64,${base64}`;
    },
  };
}
