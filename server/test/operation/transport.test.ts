import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../src/platform/settings';
import { TestMarket } from '../support/testMarket';
import { scratchDir } from './scratchDir';

it('needs no setting, and then stays on loopback', () => {
  expect(readSettings({ SMTP_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
    RATE_LIMIT_SCALE: 1,
  });
});

it.each([
  [{ HOST: '0.0.0.0' }, 'plain HTTP is served on loopback only'],
  [{ HOST: '127.0.0.1.example.com', TRUST_PROXY: 'false' }, 'plain HTTP'],
  [{ TRUST_PROXY: 'nginx' }, 'the number of HTTPS proxies'],
  [{ TLS_CERT_FILE: 'cert.pem' }, 'together'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM'],
  [{ SIGNING_KEY: 'short' }, 'SIGNING_KEY'],
  [{ RATE_LIMIT_SCALE: '0' }, 'RATE_LIMIT_SCALE'],
  [{ PORT: 'eighty' }, 'PORT'],
])('refuses the settings %j', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

it.each([
  ['2', 2],
  ['true', 1],
])('goes beyond loopback with TRUST_PROXY=%s', (TRUST_PROXY, hops) => {
  expect(readSettings({ HOST: '0.0.0.0', TRUST_PROXY }).TRUST_PROXY).toBe(hops);
});

it('serves HTTPS, and only HTTPS, with a given certificate', async () => {
  const cwd = scratchDir();
  const request =
    'req -x509 -newkey ed25519 -nodes -subj /CN=kwian -addext subjectAltName=IP:127.0.0.1 -keyout key.pem -out cert.pem';
  execFileSync('openssl', request.split(' '), { cwd, stdio: 'pipe' });
  const environment = {
    TLS_CERT_FILE: join(cwd, 'cert.pem'),
    TLS_KEY_FILE: join(cwd, 'key.pem'),
  };
  const market = new TestMarket({ environment });
  await market.start();
  onTestFinished(() => market.stop());

  const ca = readFileSync(environment.TLS_CERT_FILE);
  const [response] = await once(
    get(`${market.url}/health`, { ca }),
    'response',
  );
  expect(response.resume().statusCode).toBe(200);
  expect(response.headers['strict-transport-security']).toContain('max-age');
  await expect(
    fetch(`${market.url.replace('https', 'http')}/health`),
  ).rejects.toThrow();
});
