import { refusalSchema } from '@kwian/core/contract/common/refusal';
import type { Language } from '@kwian/core/language';
import { SECOND_MS } from '@kwian/core/limits';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { Refused, Unreachable } from '../../domain/api';
import type { Observable } from '../../domain/observable';
import type { Reachability } from '../network/reachability';
import { abortWith } from './abortWith';
import { readBlob } from './readBlob';
import { readDownload } from './readDownload';

export const IDLE_TIMEOUT_MS = 8 * SECOND_MS;

export interface HttpRequest extends Omit<AxiosRequestConfig, 'timeout'> {
  /** The request fails after this long without a byte sent or received. */
  idleTimeoutMs?: number;
  signal?: AbortSignal;
}

/** Sends one request, once. Resolves to the answer's body; rejects with `Refused` or `Unreachable`. */
export type Transport = <Body>(request: HttpRequest) => Promise<Body>;

interface Dependencies {
  apiUrl: string;
  language: Observable<Language>;
  reachability: Reachability;
}

const hasType = (response: AxiosResponse, type: string): boolean =>
  String(response.headers['content-type']).startsWith(type);

async function bodyOf<Body>(response: AxiosResponse<Body>): Promise<Body> {
  const { status, data, config } = response;
  if (status < 300 && !hasType(response, 'text/html')) {
    return config.responseType === 'blob'
      ? (readDownload(response as AxiosResponse<Blob>) as Promise<Body>)
      : data;
  }

  const refusal = refusalSchema.safeParse(
    config.responseType === 'blob' && hasType(response, 'application/json')
      ? JSON.parse(await readBlob(data as Blob, 'readAsText'))
      : data,
  );
  // Anything else is a proxy's error or a Wi-Fi login page, which says nothing of the market.
  throw refusal.success
    ? new Refused(status, refusal.data)
    : new Error(`An intermediary answered with status ${status}`);
}

export function createTransport({
  apiUrl,
  language,
  reachability,
}: Dependencies): Transport {
  const http = axios.create({
    baseURL: apiUrl,
    allowAbsoluteUrls: false,
    validateStatus: null,
  });

  return async <Body>({
    idleTimeoutMs = IDLE_TIMEOUT_MS,
    ...request
  }: HttpRequest): Promise<Body> => {
    const report = reachability.track();
    const controller = new AbortController();
    const unlinks = [request.signal, reachability.untilNetworkLost()].map(
      signal => abortWith(controller, signal),
    );
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    function restartIdleTimer(): void {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => controller.abort(), idleTimeoutMs);
    }

    try {
      restartIdleTimer();
      const body = await http
        .request<Body>({
          ...request,
          headers: {
            ...request.headers,
            'Accept-Language': language.getState(),
          },
          signal: controller.signal,
          onDownloadProgress: restartIdleTimer,
          onUploadProgress(event) {
            restartIdleTimer();
            request.onUploadProgress?.(event);
          },
        })
        .then(bodyOf);
      report(true);
      return body;
    } catch (cause) {
      const answered = cause instanceof Refused;
      // A request that its caller cancelled says nothing about the link.
      if (!request.signal?.aborted) report(answered);
      throw answered ? cause : new Unreachable(String(cause));
    } finally {
      clearTimeout(idleTimer);
      unlinks.forEach(unlink => unlink());
    }
  };
}
