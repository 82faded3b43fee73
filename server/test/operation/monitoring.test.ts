import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { writeBackupRecord } from '../../src/platform/backup/backupRecord';
import { createLog } from '../../src/platform/system/log';
import { PASSWORD, taxIdNumber } from '../support/samples';
import { startMarket, type TestMarket } from '../support/testMarket';

const lines: string[] = [];
const log = createLog('debug', { write: line => void lines.push(line) });
const logged = (message: string) =>
  lines.map(line => JSON.parse(line)).filter(({ msg }) => msg === message);

let market: TestMarket;
beforeAll(async () => {
  market = await startMarket({ log, environment: { METRICS_PORT: '0' } });
});
afterAll(() => market.stop());

it('logs no token, password, address or tax ID, even at the finest level', async () => {
  const taxId = taxIdNumber(4242);
  const buyer = await market.buyer({ taxId });
  const { accessToken, refreshToken } = buyer.session;
  await market.listen(buyer);
  await buyer.renew();
  await market.admin.request('GET', `/admin/buyers?search=${taxId}`);
  await buyer.request('POST', authRoutes.login.path, {
    body: `{"password":"${PASSWORD}"`,
  });
  const err = Object.assign(new Error('failed'), {
    command: { args: [accessToken] },
  });
  log.error(
    { err, taxId, body: { password: PASSWORD, refreshToken } },
    'a careless line',
  );

  expect(logged('request')).toContainEqual(
    expect.objectContaining({ route: 'GET /admin/buyers', status: 200 }),
  );
  for (const secret of [
    accessToken,
    refreshToken,
    PASSWORD,
    taxId,
    buyer.email,
  ]) {
    expect(lines.join('')).not.toContain(secret);
  }
});

it('logs the cause of a fault, and keeps it from the caller', async () => {
  market.store.db.exec('DROP TABLE enquiries');
  expect(await market.admin.refusal(enquiryRoutes.list)).toEqual({
    status: 500,
    code: 'server_error',
    message: 'Something went wrong at the market. Try again.',
  });
  expect(logged('request failed')).toMatchObject([
    {
      during: 'GET /admin/enquiries',
      err: { message: 'no such table: enquiries' },
    },
  ]);
});

it('says that nothing was saved when the database cannot be written', async () => {
  market.store.db.pragma('query_only = ON');
  const refusal = await market.admin.refusal(rateRoutes.set, {
    body: { thbPerUsd: 35 },
  });
  market.store.db.pragma('query_only = OFF');
  expect(refusal).toMatchObject({ status: 503, code: 'unavailable' });
});

it('serves metrics on a loopback port of their own, and not to the public', async () => {
  await market.listen(market.admin);
  await market.admin.request('GET', '/auctions/unknown');
  const [{ metricsUrl }] = logged('listening');
  const metrics = await (await fetch(`${metricsUrl}/metrics`)).text();

  expect(new URL(metricsUrl).hostname).toBe('127.0.0.1');
  expect(metrics).toContain(
    'kwian_request_seconds_count{route="GET /auctions/:id",status="404"} 1',
  );
  expect(metrics).toMatch(/^kwian_sockets [1-9]/m);
  expect((await market.admin.request('GET', '/metrics')).status).toBe(404);
});

it('reports the age of the last backup, which is infinite without one', async () => {
  const [{ metricsUrl }] = logged('listening');
  const getMetrics = async () => (await fetch(metricsUrl)).text();
  expect(await getMetrics()).toMatch(/^kwian_backup_age_seconds \+Inf$/m);

  const nowMs = market.clock.now();
  writeBackupRecord(market.dataDir, {
    upToDateAt: nowMs - 42_000,
    pruneDueAt: nowMs,
  });
  expect(await getMetrics()).toMatch(/^kwian_backup_age_seconds 42$/m);
});
