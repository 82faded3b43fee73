import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  jest,
} from '@jest/globals';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { autoBidRoutes } from '@kwian/core/contract/auctions/autoBids';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import {
  CHOSEN_UPLOAD_ID,
  getUploadId,
  uploadRoutes,
} from '@kwian/core/contract/services/uploads';
import axios, { type InternalAxiosRequestConfig } from 'axios';
import { createHttpApi } from '../../src/data/api/httpApi';
import { MAX_DEFERRAL_MS } from '../../src/data/api/RequestScheduler';
import { createTransport, IDLE_TIMEOUT_MS } from '../../src/data/api/transport';
import { createReachability } from '../../src/data/network/reachability';
import { createLanguageSetting } from '../../src/data/session/languageSetting';
import { TokenSession } from '../../src/data/session/TokenSession';
import { Unreachable } from '../../src/domain/api';
import { FakeDevice } from '../support/FakeDevice';

jest.mock('../../src/data/api/readBlob', () => ({
  readBlob: () => Promise.resolve('data:application/octet-stream;base64,QUJD'),
}));

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

const advance = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The real HTTP client, over a link on which each request stays open until the test answers it. */
function createClient() {
  const inFlight = new Map<
    string,
    { config: InternalAxiosRequestConfig; respond: (headers?: object) => void }
  >();
  axios.defaults.adapter = config =>
    new Promise<never>((resolve, reject) => {
      config.signal?.addEventListener?.('abort', () =>
        reject(new Error('aborted')),
      );
      inFlight.set(`${config.method} ${config.url}`, {
        config,
        respond: (headers = {}) =>
          resolve({ status: 200, data: 'ok', headers, config } as never),
      });
    }).finally(() => inFlight.delete(`${config.method} ${config.url}`));

  const device = new FakeDevice();
  const reachability = createReachability();
  const language = createLanguageSetting(device);
  const send = createTransport({
    apiUrl: 'http://127.0.0.1',
    language,
    reachability,
  });
  const session = new TokenSession(device, send);
  const api = createHttpApi({ send, session, photos: device.photos });
  const canceller = new AbortController();
  const { signal } = canceller;
  return {
    api,
    reachability,
    inFlight,
    canceller,
    read: () =>
      api.call(auctionRoutes.list, {}).catch((error: unknown) => error),
    bid: () =>
      void api.call(auctionRoutes.bid, {
        params: { id: 'lot' },
        body: { priceTHB: 15_000, qtyT: 5 },
      }),
    loadPhoto: (id: string) =>
      void api.loadPhoto(`/uploads/${id}`, 'full', signal).catch(() => null),
    uploadPhoto: () =>
      api.uploadPhoto(
        '/uploads/new',
        { uri: '' },
        { signal, onProgress: jest.fn() },
      ),
    async respondTo(request: string, headers?: object) {
      await advance();
      inFlight.get(request)?.respond(headers);
    },
    async listInFlight() {
      await advance();
      return [...inFlight.keys()];
    },
  };
}

const BID = 'post /auctions/lot/bids';
const READ = 'get /auctions';

describe('a bid', () => {
  it('interrupts photo transfers, which start again after its answer', async () => {
    const client = createClient();
    const transfers = ['get /uploads/a', 'put /uploads/new'];
    client.loadPhoto('a');
    const upload = client.uploadPhoto();
    expect(await client.listInFlight()).toEqual(transfers);

    client.bid();
    expect(await client.listInFlight()).toEqual([BID]);
    expect(client.reachability.online.getState()).toBe(true);

    await client.respondTo(BID);
    expect(await client.listInFlight()).toEqual(transfers);
    await client.respondTo('put /uploads/new');
    await expect(upload).resolves.toBeUndefined();
  });

  it('has its resolution go ahead too', async () => {
    const client = createClient();
    client.loadPhoto('a');
    await advance();
    void client.api.call(auctionRoutes.resolveBid, {
      params: { id: 'lot' },
      body: { idempotencyKey: 'key' },
    });
    expect(await client.listInFlight()).toEqual([`${BID}/resolve`]);
  });

  it('that is automatic goes ahead too', async () => {
    const client = createClient();
    client.loadPhoto('a');
    await advance();
    void client.api.call(autoBidRoutes.setAutoBid, {
      params: { id: 'lot' },
      body: { maxPriceTHB: 16_000, qtyT: 5 },
    });
    expect(await client.listInFlight()).toEqual(['put /auctions/lot/auto-bid']);
  });

  it('defers a read until its answer', async () => {
    const client = createClient();
    client.bid();
    void client.read();
    expect(await client.listInFlight()).toEqual([BID]);

    await client.respondTo(BID);
    expect(await client.listInFlight()).toEqual([READ]);
  });

  it('that hangs defers a read only for a limited time', async () => {
    const client = createClient();
    client.bid();
    void client.read();
    await advance(MAX_DEFERRAL_MS);
    expect(await client.listInFlight()).toEqual([BID, READ]);
  });
});

describe('photo downloads', () => {
  it('wait for a read, and then go two at a time', async () => {
    const client = createClient();
    void client.read();
    ['a', 'b', 'c'].forEach(client.loadPhoto);
    expect(await client.listInFlight()).toEqual([READ]);

    await client.respondTo(READ);
    expect(await client.listInFlight()).toEqual([
      'get /uploads/a',
      'get /uploads/b',
    ]);
  });

  it('stop when they are cancelled, the queued ones too', async () => {
    const client = createClient();
    ['a', 'b', 'c'].forEach(client.loadPhoto);
    await advance();
    client.canceller.abort();
    expect(await client.listInFlight()).toEqual([]);
  });
});

describe('the timeout', () => {
  it('ends a silent request', async () => {
    const answer = createClient().read();
    await advance(IDLE_TIMEOUT_MS);
    expect(await answer).toBeInstanceOf(Unreachable);
  });

  it('spares an answer that is still arriving', async () => {
    const client = createClient();
    const answer = client.read();
    for (let chunk = 0; chunk < 3; chunk++) {
      await advance(IDLE_TIMEOUT_MS - 1);
      client.inFlight
        .get(READ)
        ?.config.onDownloadProgress?.({ loaded: chunk } as never);
    }
    await client.respondTo(READ);
    expect(await answer).toBe('ok');
  });

  it('makes the app offline only once the socket has dropped too', async () => {
    const { read, reachability } = createClient();
    reachability.setSocketLive(true);
    void read();
    await advance(IDLE_TIMEOUT_MS);
    expect(reachability.online.getState()).toBe(true);

    reachability.setSocketLive(false);
    expect(reachability.online.getState()).toBe(false);
  });
});

it.each([
  ['attachment; filename="KW-100-001.pdf"', 'KW-100-001.pdf'],
  [`attachment; filename="?.pdf"; filename*=UTF-8''%E0%B8%81.pdf`, 'ก.pdf'],
])('names a download from the header %s', async (header, name) => {
  const client = createClient();
  const file = client.api.download(uploadRoutes.read, { params: { id: 'a' } });
  await client.respondTo('get /uploads/a', {
    'content-type': 'application/pdf',
    'content-disposition': header,
  });
  expect(await file).toEqual({
    name,
    mimeType: 'application/pdf',
    base64: 'QUJD',
  });
});

it('creates photo URLs that the server accepts', () => {
  expect(getUploadId(createClient().api.createPhotoUrl())).toMatch(
    CHOSEN_UPLOAD_ID,
  );
});

it('waits longer for a document than for a read', async () => {
  const client = createClient();
  client.api
    .download(orderRoutes.confirmation, { params: { id: 'a' } })
    .catch(() => null);
  await advance(3 * IDLE_TIMEOUT_MS);
  expect([...client.inFlight.keys()]).toEqual([
    'get /orders/a/confirmation.pdf',
  ]);
});
