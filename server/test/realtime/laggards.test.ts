import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { Listener } from '../support/listener';
import { startMarket } from '../support/testMarket';

const CLOSE_FRAME = 0x88;

it('drops a client that events no longer reach, and keeps the others', async () => {
  const market = await startMarket();
  onTestFinished(() => market.stop());
  const { hostname, port } = new URL(market.url);
  const link = connect(Number(port), hostname);
  const proxy = createServer(phone =>
    link.pipe(phone).pipe(link, { end: false }),
  );
  await once(proxy.listen(0, hostname), 'listening');
  onTestFinished(() => void proxy.close());
  const proxyUrl = `http://${hostname}:${(proxy.address() as AddressInfo).port}`;
  const prompt = await market.listen(market.admin);
  const laggard = await Listener.of(market.admin, proxyUrl);

  const heldBack: number[] = [];
  for await (const bytes of link.unpipe()) {
    heldBack.push(...bytes);
    if (heldBack.includes(CLOSE_FRAME)) break;
  }

  expect(heldBack).toContain(CLOSE_FRAME);
  expect(await laggard.disconnected).toBe('ping timeout');
  expect(await prompt.ask('market:join')).toEqual({ ok: true });
});
