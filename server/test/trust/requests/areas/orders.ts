import { OrderScene } from '../../../orders/orderScene';
import { on, reason, type Maker } from '../makers';
import type { Stage } from '../stage';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     ok     ok          ok      ok           403    GET /orders
401     ok     ok          ok      ok           403    GET /orders.csv
401     ok     ok          ok      ok           403    GET /orders.xlsx
401     ok     ok          ok      ok           403    GET /orders/totals
401     ok     404         ok      404          403    GET /orders/:id
401     ok     404         ok      404          ok     GET /orders/:id/confirmation.pdf
401     ok     404         ok      404          403    POST /orders/:id/decline
401     ok     404         403     403          403    POST /orders/:id/reading
401     ok     404         403     403          403    PUT /orders/:id/loads/:loadId/reading
401     ok     404         403     403          403    DELETE /orders/:id/loads/:loadId/reading
401     ok     404         403     403          403    POST /orders/:id/answer
401     ok     404         403     403          403    POST /orders/:id/receive
401     ok     404         403     403          403    POST /orders/:id/dispute
401     403    403         ok      404          403    POST /coop/orders/:id/deliver
401     403    403         ok      404          403    POST /coop/orders/:id/answer
401     403    403         ok      404          403    POST /coop/orders/:id/dispute
401     403    403         ok      404          403    POST /coop/orders/:id/loads
401     403    403         ok      404          403    PUT /coop/orders/:id/loads/:loadId
401     403    403         ok      404          403    DELETE /coop/orders/:id/loads/:loadId
401     403    403         403     403          ok     GET /admin/orders
401     403    403         403     403          ok     GET /admin/orders/counts
401     403    403         403     403          ok     GET /admin/orders/:id
401     403    403         403     403          ok     GET /admin/disputes
401     403    403         403     403          ok     GET /admin/disputes/:id
401     403    403         403     403          ok     POST /admin/disputes/:id/resolve
`;

const onDispute = (body?: object) =>
  on(async stage => (await stage.order('disputed')).dispute, body);

const toScene = ({ market, buyer, seller }: Stage) =>
  new OrderScene(market, buyer, seller);

const weighing = { netT: 29.4, drcPercent: 31, moisturePercent: 14 };
const load = { ...weighing, transportReference: '81-2345' };
const onLoad =
  (body?: object): Maker =>
  async stage => {
    const { id, loads } = await toScene(stage).addLoad(
      await stage.order('awaiting_delivery'),
      { netT: 30 },
    );
    return { params: { id, loadId: loads[0].id }, body };
  };
const inThisYear: Maker = () => ({
  query: { from: '2027-01-01', to: '2027-12-31' },
});

export const examples: Record<string, Maker> = {
  'disputes.get': onDispute(),
  'disputes.resolve': onDispute({
    outcome: 'buyer',
    remedy: { kind: 'reduce', amountTHB: 500 },
  }),

  'orders.export': inThisYear,
  'orders.exportWorkbook': inThisYear,
  'orders.confirmation': on(stage => stage.order('awaiting_delivery')),
  'orders.getAny': on(stage => stage.order('awaiting_delivery')),
  'orders.decline': on(stage => toScene(stage).winSmallFill()),
  'orders.addLoad': on(stage => stage.order('awaiting_delivery'), load),
  'orders.correctLoad': onLoad(load),
  'orders.removeLoad': onLoad(),
  'orders.weighDelivery': on(stage => stage.order('delivered'), weighing),
  'orders.saveReading': onLoad(weighing),
  'orders.removeReading': onLoad(),
  'orders.disputeAsSeller': on(stage => stage.order('received'), { reason }),
  'orders.answerAsBuyer': on(
    async stage =>
      toScene(stage).disputeAsSeller(await stage.order('received')),
    { reason },
  ),
  'orders.get': on(stage => stage.order('awaiting_delivery')),
  'orders.deliver': on(stage => stage.order('awaiting_delivery'), {}),
  'orders.receive': on(stage => stage.order('delivered'), {}),
  'orders.dispute': on(stage => stage.order('delivered'), { reason }),
  'orders.answerDispute': on(stage => stage.order('disputed'), { reason }),
};
