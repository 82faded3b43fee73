import { expect, test } from '@jest/globals';
import {
  profileRoutes,
  TERMS_VERSION,
  type Profile,
} from '@kwian/core/contract/members/profile';
import { screen } from '@testing-library/react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { sampleProfile } from '../support/sampleProfile';
import { TestApp } from '../support/TestApp';
import { tap } from './hands';

const ACCEPT = 'Accept the new terms';

async function launchWith(profile: Partial<Profile>) {
  const app = new TestApp();
  app.api.answer(profileRoutes.get, sampleProfile(profile));
  await app.launch(BuyerApp);
  return app;
}

test('the app opens on changed terms, and sends the version that it showed', async () => {
  const app = await launchWith({ termsVersion: TERMS_VERSION - 1 });
  app.api.answer(profileRoutes.acceptTerms, sampleProfile());
  app.api.answer(profileRoutes.get, sampleProfile());
  await tap(ACCEPT);

  expect(app.api.callsTo(profileRoutes.acceptTerms)).toMatchObject([
    { body: { termsVersion: TERMS_VERSION } },
  ]);
  expect(screen.queryByText(ACCEPT)).toBeNull();
});

test('an app that lacks the latest text asks for an update instead of consent', async () => {
  await launchWith({ requiredTermsVersion: TERMS_VERSION + 1 });
  expect(screen.getByText(/^Update the app/)).toBeOnTheScreen();
  expect(screen.queryByText(ACCEPT)).toBeNull();
});
