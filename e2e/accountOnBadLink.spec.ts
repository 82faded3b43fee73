import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { emailRoutes } from '@kwian/core/contract/members/email';
import { PASSWORD } from '../server/test/support/samples';
import { AccountDriver } from './drivers/account';
import { test as base } from './support/badLinkTest';
import { expect } from './support/test';

const test = base.extend({
  /** Kwian Co-op, signed out. `submitTwice` loses the first answer. */
  async clerk({ openPhone, link }, provide) {
    const { page } = await openPhone({ app: 'coop' });
    const app = new AccountDriver(page);

    async function submitTwice(route, fields, button) {
      link.loseNextAnswer(route);
      await app.submit(fields, button);
      await expect(app.text('The market did not answer')).toBeVisible();
      await app.button(button).click();
    }

    await provide({ app, submitTwice });
  },
});

test('a clerk joins, corrects a mistyped address and changes the password, though every first answer is lost', async ({
  market,
  clerk: { app, submitTwice },
}) => {
  const invitationCode = await market.invitation(await market.cooperative());
  await app.button('Create account').click();
  await submitTwice(
    authRoutes.signup,
    {
      'Invitation code': invitationCode,
      'E-mail': 'clrek@example.com',
      Password: PASSWORD,
    },
    'Create account',
  );

  await app.openSetting('Confirm your e-mail');
  await app.button('Change e-mail').click();
  await submitTwice(
    emailRoutes.change,
    { 'New e-mail': 'clerk@example.com', Password: PASSWORD },
    'Send code',
  );
  await app.submit(
    { 'Confirmation code': market.mailbox.getLatestCode('clerk@example.com') },
    'Confirm',
  );
  await expect(app.text('E-mail confirmed')).toBeVisible();
  await app.button('Back').click();
  await expect(app.text('clerk@example.com')).toBeVisible();

  await app.button('Change password').click();
  await submitTwice(
    authRoutes.changePassword,
    { 'Current password': PASSWORD, 'New password': 'a new password' },
    'Save',
  );
  await expect(app.text('Password changed')).toBeVisible();
});

test('an enquiry and a reset survive a lost answer, and an offline sign-out reaches the server', async ({
  market,
  link,
  clerk: { app, submitTwice },
}) => {
  await app.button('Set up a market').click();
  await submitTwice(
    enquiryRoutes.create,
    {
      Name: 'Dara',
      Organisation: 'Mekong Growers',
      Country: 'Laos',
      Commodities: 'Coffee',
      Message: 'How do we start?',
    },
    'Send enquiry',
  );
  await app.button('Add a way to reach you').click();
  await app.submit({ 'How to reach you': 'LINE: dara' }, 'Send enquiry');
  await app.button('Done').click();
  expect((await market.admin.call(enquiryRoutes.list, {})).items).toMatchObject(
    [{ contact: 'LINE: dara' }],
  );

  const { email, userId } = (await market.cooperative()).seller;
  await app.button('Sign in').click();
  await app.submit({ 'E-mail': email }, 'Forgot your password?');
  await app.button('Send code').click();
  await expect(app.text('a code is on its way')).toBeVisible();
  await submitTwice(
    authRoutes.resetPassword,
    {
      'Reset code': market.mailbox.getLatestCode(email),
      'New password': 'a new password',
    },
    'Save and sign in',
  );
  await expect(app.tab('Account')).toBeVisible();

  const countSessions = () =>
    market.store.all('SELECT 1 FROM sessions WHERE user_id = ?', userId).length;
  const sessionCount = countSessions();
  link.cut();
  await app.signOut();
  expect(countSessions()).toBe(sessionCount);
  link.mend();
  await expect.poll(countSessions).toBe(sessionCount - 1);
});
