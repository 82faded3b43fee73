import { once } from 'node:events';
import { request } from 'node:http';
import {
  MAX_UPLOAD_BYTES,
  uploadRoutes,
} from '@kwian/core/contract/services/uploads';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { MAX_IN_FLIGHT_BYTES } from '../../src/platform/http/readFile';
import { photoForm, samplePhoto } from '../support/samples';
import { startMarket } from '../support/testMarket';

const market = await startMarket();
afterAll(() => market.stop());

/** Sends the headers of a maximum-size upload, but no body. */
async function startUpload(signal: AbortSignal) {
  const upload = request(`${market.admin.server.url}/uploads`, {
    method: 'POST',
    signal,
    headers: {
      authorization: `Bearer ${market.admin.session.accessToken}`,
      'content-type': 'multipart/form-data; boundary=boundary',
      'content-length': MAX_UPLOAD_BYTES,
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');
  upload.on('error', error => expect(error.name).toBe('AbortError'));
}

async function exhaustInFlightLimit() {
  const controllers = Array.from(
    { length: MAX_IN_FLIGHT_BYTES / MAX_UPLOAD_BYTES },
    () => new AbortController(),
  );
  const abortUploads = () => controllers.forEach(each => each.abort());
  onTestFinished(abortUploads);
  for (const { signal } of controllers) await startUpload(signal);
  return abortUploads;
}

const uploadPhoto = async () =>
  market.admin.send(uploadRoutes.create, {
    body: photoForm(await samplePhoto()),
  });

it('refuses an upload while the in-flight limit is reached', async () => {
  await exhaustInFlightLimit();
  expect(await uploadPhoto()).toMatchObject({
    status: 503,
    body: { code: 'uploads_busy' },
  });
});

it('releases the bytes reserved by aborted uploads', async () => {
  const abortUploads = await exhaustInFlightLimit();
  abortUploads();
  await expect.poll(uploadPhoto).toMatchObject({ status: 201 });
});
