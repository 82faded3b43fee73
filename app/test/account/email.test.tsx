import { expect, it } from '@jest/globals';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { emailRoutes } from '@kwian/core/contract/members/email';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import { systemRoutes } from '@kwian/core/contract/services/system';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccountScreen } from '../../src/presentation/screens/account/AccountScreen';
import { ConfirmEmailPrompt } from '../../src/presentation/screens/account/components/ConfirmEmailPrompt';
import { EmailScreen } from '../../src/presentation/screens/account/EmailScreen';
import { ForgotPasswordScreen } from '../../src/presentation/screens/auth/ForgotPasswordScreen';
import { settle, TestApp } from '../support/TestApp';
import { tap } from '../verification/hands';

const SETTINGS = {
  email: 'clerk@example.com',
  isConfirmed: false,
  codeSentTo: null,
  mailsNotices: true,
  marketSendsMail: true,
};

async function show(subject, changes = {}) {
  const app = new TestApp({ role: 'seller' });
  const settings = { ...SETTINGS, ...changes };
  app.api.respond(emailRoutes.get, () => ({ ...settings }));
  app.api.respond(
    emailRoutes.setPreferences,
    ({ body: { mailsNotices = true } }) => ({
      ...Object.assign(settings, { mailsNotices }),
    }),
  );
  await app.show(subject);
  return app;
}

const querySwitch = () => screen.queryByLabelText('Notices by e-mail');
const setSwitch = (checked: boolean) =>
  settle(() => fireEvent(querySwitch(), 'valueChange', checked));

it('turns mailed notices off', async () => {
  const app = await show(<AccountScreen />, { isConfirmed: true });
  await setSwitch(false);
  expect(app.api.callsTo(emailRoutes.setPreferences)).toMatchObject([
    { body: { mailsNotices: false } },
  ]);
  expect(querySwitch().props.value).toBe(false);
});

it('puts the switch back, and says why, if the market does not answer', async () => {
  const app = await show(<AccountScreen />, { isConfirmed: true });
  app.api.timeOut(emailRoutes.setPreferences);
  await setSwitch(false);
  expect(querySwitch().props.value).toBe(true);
  expect(screen.queryByText(/did not answer/)).not.toBeNull();
});

it('leads from the switch to confirming an unconfirmed address', async () => {
  const app = await show(<AccountScreen />);
  await setSwitch(true);
  expect(app.visits).toMatchObject([{ name: 'Email' }]);
});

it('has no switch where the market sends no mail', async () => {
  await show(<AccountScreen />, { marketSendsMail: false });
  expect(querySwitch()).toBeNull();
});

it("saves a clerk's language for mail", async () => {
  const app = await show(<AccountScreen />);
  await tap('ไทย');
  expect(app.api.callsTo(emailRoutes.setPreferences)).toMatchObject([
    { body: { language: 'th' } },
  ]);
});

it('does not ask for a code that could not be sent', async () => {
  const app = await show(<EmailScreen />);
  app.api.refuse(emailRoutes.sendCode, authRefusals.mail_not_sent());
  await tap('Send code');
  expect(screen.queryByText(/cannot send e-mail right now/)).not.toBeNull();
  expect(screen.queryByLabelText(/^Confirmation code/)).toBeNull();
});

it('prompts for confirmation until dismissed', async () => {
  await show(<ConfirmEmailPrompt />);
  await settle(() => fireEvent.press(screen.getByLabelText('Close')));
  expect(screen.queryByText('Confirm your e-mail')).toBeNull();
});

it('offers to call the market in case a reset code never arrives', async () => {
  const app = new TestApp({ role: 'visitor' });
  app.api.answer(authRoutes.resetOptions, { mailAvailable: true });
  app.api.answer(authRoutes.requestReset, undefined);
  app.api.answer(systemRoutes.contact, { phone: '+6621234567' });
  await app.show(
    <ForgotPasswordScreen route={{ params: { email: SETTINGS.email } }} />,
  );
  await tap('Send code');
  expect(screen.queryByText('Call the market')).not.toBeNull();
});
