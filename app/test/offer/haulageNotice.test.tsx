import { expect, it } from '@jest/globals';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import { screen } from '@testing-library/react-native';
import { HaulageNotice } from '../../src/presentation/components/saleTerms/HaulageNotice';
import { sampleProfile } from '../support/sampleProfile';
import { TestApp } from '../support/TestApp';
import { tap } from './clerk';
import { announcedLot } from './fixtures';

async function showNotice(pin: { lat: number | null; lng: number | null }) {
  const app = new TestApp();
  app.api.answer(profileRoutes.get, sampleProfile(pin));
  await app.show(
    <HaulageNotice auction={announcedLot({ deliveryRadiusKm: 150 })} />,
  );
  return app;
}

it('tells a buyer beyond the radius how far away they are', async () => {
  await showNotice({ lat: 13.6, lng: 103.8 });
  expect(
    await screen.findByText(/^You are 22\d km away: you collect$/),
  ).toBeOnTheScreen();
});

it('leads a buyer without a pin to the profile form', async () => {
  const app = await showNotice({ lat: null, lng: null });
  await tap('Add my pin');
  expect(app.visits).toMatchObject([{ name: 'EditProfile' }]);
});
