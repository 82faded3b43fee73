import { systemRoutes } from '@kwian/core/contract/services/system';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../src/platform/settings';
import { startMarket } from '../support/testMarket';

it.each([
  ['02-123-4567', '+6621234567'],
  [undefined, null],
])('gives anyone the MARKET_PHONE %s as %s', async (MARKET_PHONE, phone) => {
  const market = await startMarket({ environment: { MARKET_PHONE } });
  onTestFinished(() => market.stop());
  expect(await market.visitor().call(systemRoutes.contact)).toEqual({ phone });
});

it('does not start with a number that cannot be called', () => {
  expect(() => readSettings({ MARKET_PHONE: '123' })).toThrow(/MARKET_PHONE/);
});
