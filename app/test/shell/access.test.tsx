import { describe, expect, it } from '@jest/globals';
import {
  accountRoutes,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import { systemRoutes } from '@kwian/core/contract/services/system';
import { DAY_MS } from '@kwian/core/limits';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { BuyerApp } from '../../src/presentation/BuyerApp';
import { CoopApp } from '../../src/presentation/CoopApp';
import { DeletionsScreen } from '../../src/presentation/screens/admin/requests/DeletionsScreen';
import { RateScreen } from '../../src/presentation/screens/admin/requests/RateScreen';
import { fromNow, page, sampleSession } from '../support/fixtures';
import { sampleProfile } from '../support/sampleProfile';
import { settle, TestApp } from '../support/TestApp';

const press = (name: string, role = 'button') =>
  settle(() => fireEvent.press(screen.getByRole(role, { name })));
const type = (label: RegExp, text: string) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));

describe('the way in', () => {
  it('asks staff for their invitation code, then opens the cooperative', async () => {
    const app = new TestApp({ role: 'visitor' });
    app.api.answer(authRoutes.signup, sampleSession('seller'));
    await app.launch(CoopApp);
    await press('Create account');
    await type(/^E-mail/, ' Clerk@Example.com ');
    await type(/^Password/, 'long enough');
    await press('Create account');
    expect(screen.queryByText('Fill this in')).not.toBeNull();

    await type(/^Invitation code/, 'ABCD-1234');
    await press('Create account');
    expect(app.api.callsTo(authRoutes.signup)).toMatchObject([
      {
        body: {
          email: 'clerk@example.com',
          password: 'long enough',
          invitationCode: 'ABCD-1234',
        },
      },
    ]);
    await screen.findByRole('tab', { name: 'Lots' });
  });

  it.each(['buyer', 'admin'] as const)(
    'sends a %s from Kwian Co-op to Kwian',
    async role => {
      await new TestApp({ role }).launch(CoopApp);
      expect(screen.queryByText('Use the Kwian app')).not.toBeNull();
    },
  );

  it('says to contact the market where it sends no e-mail', async () => {
    const app = new TestApp({ role: 'visitor' });
    app.api.answer(authRoutes.resetOptions, { mailAvailable: false });
    app.api.answer(systemRoutes.contact, { phone: '+6621234567' });
    await app.launch(BuyerApp);
    await press('Sign in');
    await press('Forgot your password?');
    await screen.findByText(/^Contact the market/);
    expect(screen.queryByLabelText('Reset code')).not.toBeNull();
    expect(screen.queryByText('Send code')).toBeNull();
    fireEvent.press(await screen.findByText('02 123 4567'));
    expect(app.device.system.dial).toHaveBeenCalledWith('+6621234567');
  });

  it('lets a trader without a profile ask for deletion', async () => {
    const app = new TestApp();
    app.api.refuse(profileRoutes.get, commonRefusals.not_found());
    app.api.answer(accountRoutes.openDeletion, { request: null });
    await app.launch(BuyerApp);
    await press('Account');
    expect(screen.queryByText('Edit profile')).toBeNull();

    await press('Request data deletion');
    expect(screen.queryByText('What is deleted')).not.toBeNull();
  });

  it('does not take a profile that timed out for a missing one', async () => {
    const app = new TestApp();
    app.api.timeOut(profileRoutes.get);
    await app.launch(BuyerApp);
    expect(screen.queryByLabelText(/^Tax ID/)).toBeNull();

    app.api.refuse(profileRoutes.get, commonRefusals.not_found());
    await app.emit('data:changed', { areas: ['profile'] });
    expect(screen.queryByLabelText(/^Tax ID/)).not.toBeNull();

    app.api.answer(profileRoutes.get, sampleProfile({ status: 'pending' }));
    await app.emit('data:changed', { areas: ['profile'] });
    expect(
      screen.queryByRole('heading', { name: 'Awaiting verification' }),
    ).not.toBeNull();
  });
});

it("takes the profile's language once, so that a choice made offline lasts", async () => {
  const before = new TestApp({ language: 'en' });
  before.api.answer(profileRoutes.get, sampleProfile({ language: 'th' }));
  before.api.timeOut(profileRoutes.setLanguage);
  await before.launch(BuyerApp);
  await press('บัญชี', 'tab');
  await press('English', 'radio');
  expect(screen.queryByText('Saved on this phone only')).not.toBeNull();
  screen.unmount();

  const app = new TestApp({ device: before.device, language: 'th' });
  await app.launch(BuyerApp);
  expect(screen.queryByRole('tab', { name: 'Account' })).not.toBeNull();
});

describe('the admin', () => {
  const request = (id: string, unfinishedOrders: number): DeletionRequest => ({
    id,
    userId: id,
    email: `${id}@example.com`,
    organisation: null,
    buyerStatus: 'verified',
    suspendReason: null,
    state: 'open',
    createdAt: fromNow(-91 * DAY_MS),
    dueAt: fromNow(-DAY_MS),
    completedAt: null,
    holds: { standingBids: 0, unfinishedOrders, openDisputes: 0 },
  });

  it('sees what holds a deletion up, and completes one that is free after a second look', async () => {
    const app = new TestApp({ role: 'admin' });
    app.api.answer(
      accountRoutes.listDeletions,
      page([request('held', 2), request('free', 0)]),
    );
    await app.show(<DeletionsScreen />);
    expect(screen.getAllByText('Overdue since')).toHaveLength(2);
    expect(screen.queryByText(/unfinished orders \(2\)/)).not.toBeNull();
    expect(screen.queryByLabelText('Delete data: held@example.com')).toBeNull();

    await press('Delete data: free@example.com');
    expect(app.api.callsTo(accountRoutes.completeDeletion)).toMatchObject([]);
    const sheet = within(
      screen.getByLabelText('Delete this account for good?'),
    );
    await settle(() => fireEvent.press(sheet.getByText('Delete data')));
    expect(app.api.callsTo(accountRoutes.completeDeletion)).toMatchObject([
      { params: { id: 'free' } },
    ]);
  });

  it('sets the rate, but not with a slipped decimal point', async () => {
    const app = new TestApp({ role: 'admin' });
    await app.show(<RateScreen />);
    expect(screen.queryByText(/No rate is set/)).not.toBeNull();
    for (const typed of ['352', '๓๕.๒']) {
      await type(/^Baht per/, typed);
      await press('Set rate');
    }
    expect(app.api.callsTo(rateRoutes.set)).toMatchObject([
      { body: { thbPerUsd: 35.2 } },
    ]);
  });
});
