import { accountRoutes } from '@kwian/core/contract/account';
import { authRoutes } from '@kwian/core/contract/auth';
import { buyerRoutes } from '@kwian/core/contract/buyers';
import { cooperativeRoutes } from '@kwian/core/contract/cooperatives';
import { enquiryRoutes } from '@kwian/core/contract/enquiries';
import { holidayRoutes } from '@kwian/core/contract/holidays';
import { rateRoutes } from '@kwian/core/contract/rate';
import type { Route, RouteInput } from '@kwian/core/contract/route';
import { idOfUpload } from '../../../src/uploads/urls';
import { at, editOf, termsFor } from '../../offers/terms';
import {
  PASSWORD,
  photoForm,
  samplePhoto,
  sampleProfile,
} from '../../support/samples';
import type { Stage } from './stage';

export type Example = RouteInput<Route>;
type Maker = (stage: Stage) => Example | Promise<Example>;

const reason = 'Too wet to mill';
const newCooperative = (stage: Stage) => ({
  name: `Phon Sai ${stage.next()}`,
  province: 'Roi Et',
  lat: 15.5,
  lng: 104,
});
const enquiry = {
  name: 'Dara',
  organisation: 'Mekong Growers',
  country: 'Laos',
  commodities: 'Coffee',
  message: 'How do we start?',
};

const sending =
  (body: object): Maker =>
  () => ({ body });
const on =
  (
    make: (stage: Stage) => { id: string } | Promise<{ id: string }>,
    body?: object,
  ): Maker =>
  async stage => ({ ...at(await make(stage)), body });
const onLiveAuction = (body?: object) => on(stage => stage.liveAuction(), body);
const onSchedule = on(stage => stage.schedule());
const onDispute = (body?: object) =>
  on(async stage => (await stage.order('disputed')).dispute, body);
const onSymbol: Maker = ({ symbolId }) => ({ params: { symbolId } });
const onNewBuyer =
  (body?: object): Maker =>
  async ({ market }) => ({
    params: { userId: (await market.pendingBuyer()).userId },
    body,
  });
const withSpareSession: Maker = async ({ market, buyer }) => ({
  body: {
    refreshToken: (await market.signInAgain(buyer)).session.refreshToken,
  },
});

/** A route that is not here needs no input. */
const MAKERS: Record<string, Maker> = {
  'account.completeDeletion': on(async ({ market }) =>
    (await market.signUp()).call(accountRoutes.requestDeletion),
  ),

  'auctions.get': onLiveAuction(),
  'auctions.bid': onLiveAuction({ priceTHB: 15_000, qtyT: 10 }),
  'auctions.resolveBid': onLiveAuction({ idempotencyKey: 'tap' }),
  'auctions.cancel': onLiveAuction({ reason }),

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
    const code = market.mailbox.resetCodeFor(email);
    return { body: { email, code, newPassword: PASSWORD } };
  },

  'buyers.get': ({ buyer: { userId } }) => ({ params: { userId } }),
  'buyers.approve': onNewBuyer({ revision: 1 }),
  'buyers.reject': onNewBuyer({ revision: 1, reason }),
  'buyers.suspend': onNewBuyer({ reason }),
  'buyers.reinstate': async stage => {
    const example = await onNewBuyer({ reason })(stage);
    await stage.market.admin.send(buyerRoutes.suspend, example);
    return example;
  },

  'cooperatives.register': stage => ({ body: newCooperative(stage) }),
  'cooperatives.get': on(stage => stage.cooperative),
  'cooperatives.update': stage => ({
    ...at(stage.cooperative),
    body: newCooperative(stage),
  }),
  'cooperatives.invite': on(stage => stage.cooperative),
  'cooperatives.revokeInvitation': async ({ market, cooperative: params }) => {
    const { id } = await market.admin.call(cooperativeRoutes.invite, {
      params,
    });
    return { params: { ...params, invitationId: id } };
  },
  'cooperatives.removeStaff': async ({ market, cooperative: params }) => ({
    params: { ...params, userId: (await market.seller(params)).userId },
  }),

  'disputes.get': onDispute(),
  'disputes.resolve': onDispute({ outcome: 'buyer' }),

  'enquiries.create': sending(enquiry),
  'enquiries.remove': on(({ market }) =>
    market.visitor().call(enquiryRoutes.create, { body: enquiry }),
  ),

  'holidays.add': stage => ({
    body: { day: stage.freeDay(), name: 'Songkran' },
  }),
  'holidays.remove': async stage => {
    const day = stage.freeDay();
    await stage.market.admin.call(holidayRoutes.add, {
      body: { day, name: 'Songkran' },
    });
    return { params: { day } };
  },

  'notifications.markRead': on(
    async ({ market, buyer }) => (await market.notifications(buyer))[0],
  ),

  'offers.publish': ({ symbolId }) => ({ body: termsFor(symbolId) }),
  'offers.get': onLiveAuction(),
  'offers.edit': async stage => editOf(await stage.comingAuction()),
  'offers.cancel': onLiveAuction({ reason }),
  'offers.skip': on(async stage => (await stage.schedule()).runs[0]),
  'offers.restore': on(async stage => (await stage.schedule()).runs[0]),
  'offers.reoffer': on(
    async stage => ({ id: (await stage.order('awaiting_delivery')).auctionId }),
    { commitsToDelivery: true },
  ),

  'orders.export': () => ({ query: { from: '2027-01-01', to: '2027-12-31' } }),
  'orders.get': on(stage => stage.order('awaiting_delivery')),
  'orders.deliver': on(stage => stage.order('awaiting_delivery'), {}),
  'orders.receive': on(stage => stage.order('delivered')),
  'orders.dispute': on(stage => stage.order('delivered'), { reason }),
  'orders.answerDispute': on(stage => stage.order('disputed'), { reason }),

  'profile.save': async ({ market, buyer }) => ({
    body: sampleProfile(0, await market.photo(buyer)),
  }),
  'profile.setLanguage': sending({ language: 'th' }),

  'rate.set': sending({ thbPerUsd: 35.2 }),
  'rate.get': async ({ market }) => {
    await market.admin.call(rateRoutes.set, { body: { thbPerUsd: 35.2 } });
    return {};
  },

  'schedules.publish': stage => ({ body: stage.scheduleTerms() }),
  'schedules.edit': async stage => ({
    ...at(await stage.schedule()),
    body: stage.scheduleTerms(),
  }),
  'schedules.get': onSchedule,
  'schedules.pause': onSchedule,
  'schedules.resume': onSchedule,
  'schedules.end': onSchedule,

  'symbols.get': on(stage => stage.symbol()),
  'symbols.retire': on(stage => stage.symbol()),
  'symbols.follow': onSymbol,
  'symbols.unfollow': onSymbol,
  'symbols.advise': stage => ({ body: stage.definition() }),
  'symbols.create': stage => ({ body: stage.definition() }),
  'symbols.revise': async stage => ({
    ...at(await stage.symbol()),
    body: stage.definition(),
  }),

  'uploads.create': async () => ({ body: photoForm(await samplePhoto()) }),
  'uploads.read': on(async ({ market, buyer }) => ({
    id: idOfUpload(await market.photo(buyer)),
  })),
};

/** A request that succeeds for whoever has the right to it, on things of the stage's owners. */
export const exampleOf = async (route: Route, stage: Stage): Promise<Example> =>
  MAKERS[`${route.area}.${route.name}`]?.(stage) ?? {};
