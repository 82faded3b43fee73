import { accountRoutes } from '@kwian/core/contract/admin/account';
import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import { TERMS_VERSION } from '@kwian/core/contract/members/profile';
import { sampleProfile } from '../../../support/samples';
import { on, reason, sending, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           403    POST /deletion-requests
401     ok     ok          ok      ok           403    GET /deletion-requests/open
401     ok     ok          ok      ok           403    DELETE /deletion-requests/open
401     ok     ok          403     403          403    GET /profile
401     ok     422         403     403          403    PUT /profile
401     ok     ok          403     403          403    PUT /profile/terms
401     ok     ok          403     403          403    PUT /profile/language
401     403    403         403     403          ok     GET /admin/counts
401     403    403         403     403          ok     GET /admin/record
401     403    403         403     403          ok     GET /admin/buyers
401     403    403         403     403          ok     GET /admin/buyers/:userId
401     403    403         403     403          ok     GET /admin/buyers/:userId/trading-record
401     403    403         403     403          ok     PUT /admin/buyers/:userId/limit
401     403    403         403     403          ok     POST /admin/buyers/:userId/approve
401     403    403         403     403          ok     POST /admin/buyers/:userId/reject
401     403    403         403     403          ok     POST /admin/buyers/:userId/suspend
401     403    403         403     403          ok     POST /admin/buyers/:userId/reinstate
401     403    403         403     403          ok     GET /admin/deletion-requests
401     403    403         403     403          ok     POST /admin/deletion-requests/:id/complete
`;

const onNewBuyer =
  (body?: object): Maker =>
  async ({ market }) => ({
    params: { userId: (await market.pendingBuyer()).userId },
    body,
  });

export const examples: Record<string, Maker> = {
  'account.completeDeletion': on(async ({ market }) =>
    (await market.signUp()).call(accountRoutes.requestDeletion),
  ),

  'buyers.get': ({ buyer: { userId } }) => ({ params: { userId } }),
  'buyers.tradingRecord': ({ buyer: { userId } }) => ({ params: { userId } }),
  'buyers.setLimit': onNewBuyer({ limitTHB: 1_000_000 }),
  'buyers.approve': onNewBuyer({ revision: 1 }),
  'buyers.reject': onNewBuyer({ revision: 1, reason }),
  'buyers.suspend': onNewBuyer({ reason }),
  'buyers.reinstate': async stage => {
    const example = await onNewBuyer({ reason })(stage);
    await stage.market.admin.send(buyerRoutes.suspend, example);
    return example;
  },

  'profile.save': async ({ market, buyer }) => ({
    body: sampleProfile(0, await market.photo(buyer)),
  }),
  'profile.acceptTerms': sending({ termsVersion: TERMS_VERSION }),
  'profile.setLanguage': sending({ language: 'th' }),
};
