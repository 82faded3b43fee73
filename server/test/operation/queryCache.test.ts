import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { openStore } from '../../src/platform/database/openStore';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;
let id: string;
beforeAll(async () => {
  market = await startMarket();
});
beforeEach(async () => {
  ({ id } = await market.cooperative({ province: 'Surin' }));
});
afterAll(() => market.stop());

const readRow = () =>
  market.store.getCached(
    'cooperatives',
    'SELECT province FROM cooperatives WHERE id = ?',
    id,
  );
const setProvince = (province: string, store = market.store) =>
  store.run('UPDATE cooperatives SET province = ? WHERE id = ?', province, id);

it('returns the new row after a write', () => {
  readRow();
  setProvince('Trang');
  expect(readRow()).toEqual({ province: 'Trang' });
});

it('forgets a row that was read in a transaction that rolled back', () => {
  expect(() =>
    market.store.transaction(() => {
      setProvince('Trang');
      readRow();
      throw new Error('Rolled back');
    }),
  ).toThrow('Rolled back');
  expect(readRow()).toEqual({ province: 'Surin' });
});

it("comes to see another connection's write", async () => {
  readRow();
  const otherStore = openStore(market.dataDir);
  setProvince('Trang', otherStore);
  otherStore.db.close();
  await expect.poll(readRow).toEqual({ province: 'Trang' });
});
