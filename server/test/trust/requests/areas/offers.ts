import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { at, editOf, termsFor } from '../../../offers/terms';
import { on, onLiveAuction, reason, type Maker } from '../makers';
import { Stage } from '../stage';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     403    403         ok      ok           ok     GET /holidays
401     403    403         ok      ok           403    GET /coop/cooperative
401     403    403         ok      ok           403    GET /coop/last-terms
401     403    403         ok      ok           403    POST /coop/auctions
401     403    403         ok      404          403    GET /coop/auctions/:id
401     403    403         ok      404          403    PUT /coop/auctions/:id
401     403    403         ok      404          403    POST /coop/auctions/:id/cancel
401     403    403         ok      404          403    POST /coop/auctions/:id/skip
401     403    403         ok      404          403    POST /coop/auctions/:id/restore
401     403    403         ok      404          403    POST /coop/auctions/:id/reoffer
401     403    403         ok      ok           403    GET /coop/schedules
401     403    403         ok      ok           403    POST /coop/schedules
401     403    403         ok      404          403    GET /coop/schedules/:id
401     403    403         ok      404          403    PUT /coop/schedules/:id
401     403    403         ok      404          403    POST /coop/schedules/:id/pause
401     403    403         ok      404          403    POST /coop/schedules/:id/resume
401     403    403         ok      404          403    POST /coop/schedules/:id/end
401     403    403         403     403          ok     GET /admin/cooperatives
401     403    403         403     403          ok     POST /admin/cooperatives
401     403    403         403     403          ok     GET /admin/cooperatives/:id
401     403    403         403     403          ok     PUT /admin/cooperatives/:id
401     403    403         403     403          ok     POST /admin/cooperatives/:id/suspend
401     403    403         403     403          ok     POST /admin/cooperatives/:id/reinstate
401     403    403         403     403          ok     POST /admin/cooperatives/:id/invitations
401     403    403         403     403          ok     DELETE /admin/cooperatives/:id/invitations/:invitationId
401     403    403         403     403          ok     DELETE /admin/cooperatives/:id/staff/:userId
401     403    403         403     403          ok     POST /admin/holidays
401     403    403         403     403          ok     DELETE /admin/holidays/:day
`;

const newCooperative = (stage: Stage) => ({
  name: `Phon Sai ${stage.next()}`,
  province: 'Roi Et',
  lat: 15.5,
  lng: 104,
});
const registerCooperative = (stage: Stage) =>
  stage.market.admin.call(cooperativeRoutes.register, {
    body: newCooperative(stage),
  });
const onSchedule = on(stage => stage.schedule());

export const examples: Record<string, Maker> = {
  'cooperatives.register': stage => ({ body: newCooperative(stage) }),
  'cooperatives.get': on(stage => stage.cooperative),
  'cooperatives.update': stage => ({
    ...at(stage.cooperative),
    body: newCooperative(stage),
  }),
  'cooperatives.suspend': on(registerCooperative, { reason }),
  'cooperatives.reinstate': on(registerCooperative),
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

  'schedules.publish': stage => ({ body: stage.scheduleTerms() }),
  'schedules.edit': async stage => ({
    ...at(await stage.schedule()),
    body: stage.scheduleTerms(),
  }),
  'schedules.get': onSchedule,
  'schedules.pause': onSchedule,
  'schedules.resume': onSchedule,
  'schedules.end': onSchedule,
};
