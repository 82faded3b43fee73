import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import { afterEach, beforeEach, expect, it } from 'vitest';
import {
  OPENING_TIME,
  startMarket,
  type TestMarket,
} from '../support/testMarket';

let market: TestMarket;
beforeEach(async () => {
  market = await startMarket();
});
afterEach(() => market.stop());

const setRate = (thbPerUsd: number | string) =>
  market.admin.call(rateRoutes.set, { body: { thbPerUsd } });

it('has no rate until a believable one is set', async () => {
  for (const slip of [352, 0.0284]) {
    await expect(setRate(slip)).rejects.toThrow(
      'Enter a number from 10 to 100',
    );
  }
  expect(await market.visitor().refusal(rateRoutes.get)).toMatchObject({
    status: 404,
  });
});

it('dates the rate from when it was set, not when it is read', async () => {
  const listener = await market.listen(await market.signUp());
  await setRate('๓๕.๒');
  expect(await listener.waitFor('data:changed')).toEqual({ areas: ['rate'] });
  await market.advance(2 * DAY_MS);

  expect(await market.visitor().call(rateRoutes.get)).toEqual({
    base: 'USD',
    thbPerUsd: 35.2,
    fetchedAt: OPENING_TIME,
  });
  expect(await setRate(34.9)).toMatchObject({
    thbPerUsd: 34.9,
    fetchedAt: toIso(market.clock.now()),
  });
});
