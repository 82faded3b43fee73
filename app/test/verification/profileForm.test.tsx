import { describe, expect, test } from '@jest/globals';
import {
  profileRoutes,
  TERMS_VERSION,
  type Profile,
} from '@kwian/core/contract/members/profile';
import { uploadRefusals } from '@kwian/core/contract/refusals/uploads';
import { fireEvent, screen } from '@testing-library/react-native';
import { AwaitingVerificationScreen } from '../../src/presentation/screens/profile/AwaitingVerificationScreen';
import { EditProfileScreen } from '../../src/presentation/screens/profile/EditProfileScreen';
import { toFormValues } from '../../src/presentation/screens/profile/formValues';
import { ProfileSetupScreen } from '../../src/presentation/screens/profile/ProfileSetupScreen';
import { sampleSession } from '../support/fixtures';
import { sampleProfile } from '../support/sampleProfile';
import { settle, TestApp } from '../support/TestApp';
import { tap, type } from './hands';

const SUBMIT = 'Submit for verification';

async function filledSetup(app = new TestApp()) {
  app.api.answer(profileRoutes.save, sampleProfile({ status: 'pending' }));
  await app.show(<ProfileSetupScreen />);
  await type('Company name', 'Saeng Thong Mill');
  await type('Tax ID', '๐-๑๐๕๕-๓๖๑๑๒-๐๑-๔');
  await type('Contact name', 'Malee Wong');
  await type('Phone', '+66 081 234 5678');
  await type('Delivery address', '99 Mittraphap Road');
  await tap('Take photo');
  await tap(/^I accept/);
  return app;
}

const sentBy = (app: TestApp) =>
  app.api.callsTo(profileRoutes.save).map(({ body }) => body);

/** The first release stored every value of a form, and not what they started from. */
function storeFirstReleaseDraft(app: TestApp, key: string, changes: object) {
  const values = {
    ...toFormValues(sampleProfile({ taxId: '0105536112014' }), 'en'),
    ...changes,
    termsVersion: undefined,
  };
  app.device.stored.set(
    `user:${sampleSession().user.id}:drafts`,
    JSON.stringify({ state: { [key]: values }, version: 0 }),
  );
}

describe('Profile setup', () => {
  test('opens a first-release draft, without its tick for the earlier terms', async () => {
    const app = new TestApp();
    app.api.answer(profileRoutes.save, sampleProfile({ status: 'pending' }));
    storeFirstReleaseDraft(app, 'profile', { address: 'Drafted Road' });
    await app.show(<ProfileSetupScreen />);
    await tap(SUBMIT);
    expect(sentBy(app)).toEqual([]);

    await tap(/^I accept/);
    await tap(SUBMIT);
    expect(sentBy(app)).toMatchObject([
      { address: 'Drafted Road', termsVersion: TERMS_VERSION },
    ]);
  });

  test('loses nothing to a wrong digit, a lost answer or an expired photo', async () => {
    const app = await filledSetup();
    await type('Tax ID', '0994000617723');
    await tap(SUBMIT);
    expect(screen.getByRole('alert')).toHaveTextContent(/check digit/);
    expect(sentBy(app)).toEqual([]);

    await type('Tax ID', '0994000617721');
    app.api.timeOut(profileRoutes.save);
    await tap(SUBMIT);
    expect(screen.getByRole('alert')).toHaveTextContent(/did not answer/);

    app.api.refuse(
      profileRoutes.save,
      uploadRefusals.photo_unavailable('idDocUrl'),
    );
    await tap(SUBMIT);
    expect(screen.getByRole('alert')).toHaveTextContent(/photo has expired/);
    expect(screen.getByText('Still to fix: ID document')).toBeOnTheScreen();

    const typed = {
      companyName: 'Saeng Thong Mill',
      phone: '+66812345678',
      idDocUrl: '/uploads/photo-1',
    };
    expect(sentBy(app)).toMatchObject([typed, typed]);
  });

  test('works without a map and with location denied', async () => {
    const app = new TestApp();
    app.device.Map = null;
    app.device.locator.locate.mockResolvedValue({ outcome: 'denied' });
    await filledSetup(app);

    await tap('My location');
    await tap('Open settings');
    await tap(SUBMIT);

    expect(screen.queryByText('Pick on map')).toBeNull();
    expect(app.device.system.openSettings).toHaveBeenCalledTimes(1);
    expect(sentBy(app)).toMatchObject([
      { taxId: '0105536112014', lat: undefined },
    ]);
  });

  test('sends a moved pin, and a licence dated in the Buddhist era', async () => {
    const app = await filledSetup();
    await tap('My location');
    expect(screen.getByText('13.75000, 100.50000')).toBeOnTheScreen();
    await tap('Pick on map');
    await settle(() =>
      fireEvent(screen.getByTestId('map'), 'pin', { lat: 16.4, lng: 102.8 }),
    );
    await tap('Use this pin');
    await tap('Rice trading licence');
    await tap('Take photo');
    await type('Expiry date', '31/12/2570');
    await tap(SUBMIT);

    expect(sentBy(app)).toMatchObject([
      {
        lat: 16.4,
        lng: 102.8,
        documents: [
          {
            kind: 'rice_licence',
            url: '/uploads/photo-2',
            expiresOn: '2027-12-31',
          },
        ],
      },
    ]);
  });
});

describe('Edit profile', () => {
  async function editing(changes: Partial<Profile> = {}, app = new TestApp()) {
    const profile = sampleProfile({
      taxId: '0105536112014',
      documents: [
        {
          kind: 'rice_licence',
          url: '/uploads/licence',
          number: null,
          expiresOn: '2040-02-01',
        },
      ],
      ...changes,
    });
    app.api.answer(profileRoutes.get, profile);
    app.api.answer(profileRoutes.save, profile);
    await app.show(<EditProfileScreen />);
    return app;
  }

  test('saves a new phone number without a warning', async () => {
    const app = await editing();
    await type('Phone', '02-123-4567');
    await tap('Save changes');
    expect(sentBy(app)).toMatchObject([{ phone: '+6621234567' }]);
    expect(app.visits).toEqual(['back']);
  });

  test('warns before a new tax ID ends the verification', async () => {
    const app = await editing();
    await type('Tax ID', '0994000617721');
    await tap('Save changes');
    await tap('Keep editing');
    expect(sentBy(app)).toEqual([]);

    await tap('Save changes');
    await tap('Resubmit for verification');
    expect(sentBy(app)).toMatchObject([{ taxId: '0994000617721' }]);
  });

  test('says that a new name awaits review while trading goes on', async () => {
    const app = await editing();
    await type('Company name', 'Golden Light');
    await tap('Save changes');
    expect(
      screen.getByText(/trade under your approved details/),
    ).toBeOnTheScreen();

    await tap('Send for review');
    expect(sentBy(app)).toMatchObject([{ companyName: 'Golden Light' }]);
  });

  test('an abandoned draft brings back no old address or licence', async () => {
    const { device } = await editing();
    await type('Phone', '02-123-4567');
    screen.unmount();

    const latest = { revision: 3, address: 'New Road', documents: [] };
    const app = await editing(latest, new TestApp({ device }));
    await tap('Save changes');
    expect(sentBy(app)).toMatchObject([{ ...latest, phone: '+6621234567' }]);
  });

  test('asks for consent again once the terms have changed', async () => {
    const app = await editing({ termsVersion: 0 });
    await tap('Save changes');
    expect(screen.getByRole('alert')).toHaveTextContent(
      /Accept the market terms/,
    );
    expect(sentBy(app)).toEqual([]);
  });
});

test("the holding screen follows a decision, and words a ready-made reason in its reader's language", async () => {
  const app = new TestApp({ language: 'th' });
  const profile = sampleProfile({
    status: 'pending',
    language: 'th',
    taxId: '3100600445635',
  });
  app.api.answer(profileRoutes.get, profile);
  await app.show(<AwaitingVerificationScreen />);
  expect(screen.getByText('รอการยืนยันตัวตน')).toBeOnTheScreen();
  expect(screen.getByText('x-xxxx-xxxxx-63-5')).toBeOnTheScreen();

  app.api.answer(profileRoutes.get, {
    ...profile,
    status: 'suspended',
    suspendReason: 'An order was not paid for',
  });
  await app.emit('data:changed', { areas: ['profile'] });

  expect(await screen.findByText('บัญชีถูกระงับ')).toBeOnTheScreen();
  expect(screen.getByText('ไม่ชำระค่าสินค้า')).toBeOnTheScreen();
});
