import { on, reason, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           403    GET /orders
401     ok     ok          ok      ok           403    GET /orders.csv
401     ok     404         ok      404          403    GET /orders/:id
401     ok     404         403     403          403    POST /orders/:id/receive
401     ok     404         403     403          403    POST /orders/:id/dispute
401     403    403         ok      404          403    POST /coop/orders/:id/deliver
401     403    403         ok      404          403    POST /coop/orders/:id/answer
401     403    403         403     403          ok     GET /admin/disputes
401     403    403         403     403          ok     GET /admin/disputes/:id
401     403    403         403     403          ok     POST /admin/disputes/:id/resolve
`;

const onDispute = (body?: object) =>
  on(async stage => (await stage.order('disputed')).dispute, body);

export const examples: Record<string, Maker> = {
  'disputes.get': onDispute(),
  'disputes.resolve': onDispute({ outcome: 'buyer' }),

  'orders.export': () => ({ query: { from: '2027-01-01', to: '2027-12-31' } }),
  'orders.get': on(stage => stage.order('awaiting_delivery')),
  'orders.deliver': on(stage => stage.order('awaiting_delivery'), {}),
  'orders.receive': on(stage => stage.order('delivered')),
  'orders.dispute': on(stage => stage.order('delivered'), { reason }),
  'orders.answerDispute': on(stage => stage.order('disputed'), { reason }),
};
