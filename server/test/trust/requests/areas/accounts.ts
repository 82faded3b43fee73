import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { authRoutes } from '@kwian/core/contract/members/auth';
import { emailRoutes } from '@kwian/core/contract/members/email';
import { PASSWORD } from '../../../support/samples';
import { on, sending, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
ok      ok     ok          ok      ok           ok     POST /enquiries
ok      ok     ok          ok      ok           ok     POST /auth/signup
ok      ok     ok          ok      ok           ok     POST /auth/login
ok      ok     ok          ok      ok           ok     POST /auth/refresh
ok      ok     ok          ok      ok           ok     POST /auth/logout
ok      ok     ok          ok      ok           ok     GET /auth/reset
ok      ok     ok          ok      ok           ok     POST /auth/reset/code
ok      ok     ok          ok      ok           ok     POST /auth/reset
401     ok     ok          ok      ok           ok     POST /auth/password
401     ok     ok          ok      ok           ok     GET /auth/email
401     ok     ok          ok      ok           ok     PUT /auth/email
401     ok     ok          ok      ok           ok     POST /auth/email/code
401     ok     ok          ok      ok           ok     DELETE /auth/email/code
401     ok     ok          ok      ok           ok     PUT /auth/email/preferences
401     ok     422         422     422          422    POST /auth/email/confirm
401     ok     ok          ok      ok           ok     GET /notifications
401     ok     ok          ok      ok           ok     GET /notifications/unread-count
401     ok     ok          ok      ok           ok     POST /notifications/read
401     ok     404         404     404          404    POST /notifications/:id/read
401     403    403         403     403          ok     GET /admin/enquiries
401     403    403         403     403          ok     DELETE /admin/enquiries/:id
`;

const enquiry = {
  name: 'Dara',
  organisation: 'Mekong Growers',
  country: 'Laos',
  commodities: 'Coffee',
  message: 'How do we start?',
};

const withSpareSession: Maker = async ({ market, buyer }) => ({
  body: {
    refreshToken: (await market.signInAgain(buyer)).session.refreshToken,
  },
});

export const examples: Record<string, Maker> = {
  'auth.signup': stage => ({
    body: { email: `new${stage.next()}@example.com`, password: PASSWORD },
  }),
  'auth.login': ({ buyer }) => ({
    body: { email: buyer.email, password: PASSWORD },
  }),
  'auth.refresh': withSpareSession,
  'auth.logout': withSpareSession,
  'auth.changePassword': sending({
    currentPassword: PASSWORD,
    newPassword: PASSWORD,
  }),
  'auth.requestReset': ({ buyer }) => ({ body: { email: buyer.email } }),
  'auth.resetPassword': async ({ market, buyer }) => {
    const { email } = await market.signUp();
    await buyer.call(authRoutes.requestReset, { body: { email } });
    const code = market.mailbox.getLatestCode(email);
    return { body: { email, code, newPassword: PASSWORD } };
  },

  'email.change': stage => ({
    body: {
      email: `changed${stage.next()}@example.com`,
      currentPassword: PASSWORD,
    },
  }),
  'email.confirm': async ({ market, buyer }) => {
    market.store.run(
      'UPDATE users SET email_confirmed_at = NULL WHERE id = ?',
      buyer.userId,
    );
    await buyer.call(emailRoutes.cancelCode);
    await buyer.call(emailRoutes.sendCode);
    return { body: { code: market.mailbox.getLatestCode(buyer.email) } };
  },
  'email.setPreferences': sending({ mailsNotices: false, language: 'en' }),

  'enquiries.create': sending(enquiry),
  'enquiries.remove': on(({ market }) =>
    market.visitor().call(enquiryRoutes.create, { body: enquiry }),
  ),

  'notifications.markRead': on(
    async ({ market, buyer }) => (await market.notifications(buyer))[0],
  ),
};
