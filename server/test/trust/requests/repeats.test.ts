import { operationRoutes } from '@kwian/core/contract/admin/operations';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import type { Route } from '@kwian/core/contract/common/route';
import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { allRoutes } from '@kwian/core/contract/routes';
import { uploadRoutes } from '@kwian/core/contract/services/uploads';
import { afterAll, afterEach, beforeAll, expect, it } from 'vitest';
import { startMarket, type TestMarket } from '../../support/testMarket';
import { Prober } from './prober';
import { Stage } from './stage';

let market: TestMarket;
let stage: Stage;
beforeAll(async () => {
  market = await startMarket();
  stage = await Stage.in(market);
});
afterEach(() => market.approve(stage.buyer));
afterAll(() => market.stop());

// Bids and credentials have their own mechanisms, and their own tests.
const commands = allRoutes.filter(
  ({ method, access, area }) =>
    method !== 'GET' &&
    access !== 'public' &&
    !['auth', 'email'].includes(area) &&
    !(area === 'auctions' && access.includes('buyer')),
);

/** A repeat of these gives the invitation a new code, renews the photo, lists no auction, or reads the free disk space again. */
const ANSWERED_ANEW: Route[] = [
  cooperativeRoutes.invite,
  uploadRoutes.put,
  interventionRoutes.holdAll,
  interventionRoutes.resumeAll,
  operationRoutes.rewriteDatabase,
];

const countWrites = () => market.store.get('SELECT total_changes()');

async function sendTwice(route: Route) {
  const prober = new Prober(route, stage);
  await prober.prepare();
  async function send() {
    const headers = { 'idempotency-key': `${route.area}.${route.name}` };
    const { status, body } = await prober.send(route.path, () => ({ headers }));
    expect(status, JSON.stringify(body)).toBeLessThan(300);
    return { status, body, writeCount: countWrites() };
  }
  return [await send(), await send()];
}

it.each(commands.filter(route => !ANSWERED_ANEW.includes(route)))(
  '$method $path answers a repeat as before and writes nothing',
  async route => {
    const [first, repeat] = await sendTwice(route);
    expect(repeat).toEqual(first);
  },
);

it.each(ANSWERED_ANEW)(
  '$method $path answers a repeat with the same status',
  async route => {
    const [first, repeat] = await sendTwice(route);
    expect(repeat.status).toBe(first.status);
  },
);
