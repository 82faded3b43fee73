import { expect, test } from '@jest/globals';
import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { screen } from '@testing-library/react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { TestApp } from '../support/TestApp';
import { tap, type } from './hands';

const NOTHING_YET = {
  pendingBuyers: 0,
  verifiedBuyers: 0,
  expiringLicences: 0,
  openDisputes: 0,
  openDeletions: 0,
  enquiries: 0,
  liveAuctions: 0,
  cooperatives: 0,
};

async function emptyMarket() {
  const app = new TestApp({ role: 'admin' });
  app.api.answer(deskRoutes.counts, NOTHING_YET);
  await app.launch(BuyerApp);
  return app;
}

test('the first steps show until a cooperative is registered', async () => {
  const app = await emptyMarket();
  expect(screen.getByText('Open the market')).toBeOnTheScreen();

  app.api.answer(deskRoutes.counts, { ...NOTHING_YET, cooperatives: 1 });
  await app.emit('data:changed', { areas: ['desk'] });
  expect(screen.queryByText('Open the market')).toBeNull();
});

test('a place pasted from a map app fills in both coordinates', async () => {
  const app = await emptyMarket();
  await tap(/Register the first cooperative/);
  await type('Name', 'Phon Sai');
  await type('Province', 'Roi Et');
  await type('Latitude', '16.05382, 103.65201');
  await tap('Save');
  expect(app.api.callsTo(cooperativeRoutes.register)).toMatchObject([
    { body: { lat: 16.05382, lng: 103.65201 } },
  ]);
});
