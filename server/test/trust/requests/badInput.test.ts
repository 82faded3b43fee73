import { allRoutes } from '@kwian/core/contract/routes';
import { DAY_MS } from '@kwian/core/limits';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { createLog } from '../../../src/platform/system/log';
import { startMarket, type TestMarket } from '../../support/testMarket';
import { Prober } from './prober';
import { spoilersOf } from './spoilers';
import { Stage } from './stage';

const faults: string[] = [];
let market: TestMarket;
let stage: Stage;

beforeAll(async () => {
  market = await startMarket({
    environment: { TRUST_PROXY: '1' },
    log: createLog('error', { write: line => void faults.push(line) }),
  });
  stage = await Stage.in(market);
});
// The example of a repair corrupts an auction's totals on purpose.
afterEach(() =>
  expect(
    faults.splice(0).filter(line => !line.includes('totals differ')),
  ).toEqual([]),
);
afterAll(() => market.stop());

// A changed profile returns the buyer to `pending`, and other examples need their bids.
const routesWithProfileLast = allRoutes.toSorted(
  (a, b) => Number(a.area === 'profile') - Number(b.area === 'profile'),
);

it.each(routesWithProfileLast)(
  '$method $path takes or clearly refuses anything',
  async route => {
    // A cooperative can keep only so many symbols and schedules.
    if (route.body && /symbols|schedules/.test(route.area))
      await stage.changeCooperative();
    const prober = new Prober(route, stage);
    const { body: sample } = await prober.prepare();
    for (const [label, spoil] of spoilersOf(route, sample))
      await prober.send(label, spoil);

    // Were the example itself refused, the requests above would have shown little.
    const { status, body } = await prober.send('unspoiled', () => ({}));
    expect(status, JSON.stringify(body)).toBeLessThan(300);
  },
);

it('still lists, exports and auctions all that it took', async () => {
  for (let day = 0; day < 8; day++) await market.advance(DAY_MS);
  const lists = allRoutes.filter(
    route => route.query && !route.path.includes(':'),
  );
  for (const user of [stage.buyer, stage.seller, market.admin]) {
    for (const route of lists.filter(({ access }) =>
      access.includes(user.session.user.role),
    )) {
      const query = {
        limit: 100,
        from: '2027-01-01',
        to: '2027-12-31',
        lotNumbers: '101,102',
        cursor: '',
      };
      do query.cursor = (await user.call(route, { query })).nextCursor;
      while (query.cursor);
    }
  }
  expect({}).not.toHaveProperty('polluted');
});
