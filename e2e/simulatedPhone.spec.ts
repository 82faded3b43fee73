import { MAX_BACKGROUND_REFETCH_DELAY_MS } from '@kwian/core/rules/common/reconnection';
import { PHONE_QUERIES } from '../bench/market/phoneRequests';
import { SimulatedPhone } from '../bench/market/simulatedPhone';
import { AuctionsDriver, openAuction } from './drivers/auctions';
import { expect, test } from './support/test';

const REFETCH_TIMEOUT_MS = 2 * MAX_BACKGROUND_REFETCH_DELAY_MS;

/** The app asks the time again for each failed probe, and its notice cursor varies. */
const normalisePaths = (paths: string[]) =>
  paths
    .filter(path => path !== '/time')
    .map(path => path.replace(/after=\d+/, 'after=ID'))
    .sort();

test("the benchmark's phones send the app's requests through bids, a publication and a restart", async ({
  market,
  openPhone,
}) => {
  const { seller } = await market.cooperative();
  const auction = await market.offer(seller);
  const rival = await market.buyer();

  async function openPair(auctionId?: string) {
    const user = await market.buyer();
    const { page } = await openPhone({ user });
    const appPaths: string[] = [];
    const simulatedPaths: string[] = [];
    const setup = {
      httpUrl: market.url,
      socketUrl: market.url,
      token: user.session.accessToken,
      auctionId,
    };
    const simulated = new SimulatedPhone(setup, {
      onGet: path => simulatedPaths.push(path),
    });
    if (auctionId) await openAuction({ page }, auction);
    else
      await expect(
        new AuctionsDriver(page).row(auction.cooperative.name),
      ).toBeVisible();
    await page.waitForLoadState('networkidle');
    page.on('request', request => {
      const { pathname, search } = new URL(request.url());
      appPaths.push(pathname + search);
    });
    return {
      simulated,
      appPaths,
      simulatedPaths,
      queries: PHONE_QUERIES[auctionId ? 'auction' : 'list'],
    };
  }

  const pairs = await Promise.all([openPair(), openPair(auction.id)]);
  for (const { simulated } of pairs) simulated.connect();
  await expect
    .poll(() => pairs.every(({ simulated }) => simulated.isLive))
    .toBe(true);

  await market.halt();
  for (const { appPaths, simulatedPaths } of pairs)
    appPaths.length = simulatedPaths.length = 0;
  await market.start();
  for (const { simulatedPaths, queries } of pairs) {
    await expect
      .poll(() => normalisePaths(simulatedPaths).length, {
        timeout: REFETCH_TIMEOUT_MS,
      })
      .toBeGreaterThan(queries.length);
  }
  await market.bid(rival, auction, 50, 15_000);
  await market.offer(seller);

  for (const { simulated, appPaths, simulatedPaths } of pairs) {
    await expect
      .configure({ soft: true, timeout: REFETCH_TIMEOUT_MS })
      .poll(() => normalisePaths(appPaths))
      .toEqual(normalisePaths(simulatedPaths));
    simulated.close();
  }
});
