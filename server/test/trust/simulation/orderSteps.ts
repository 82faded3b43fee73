import type { Route } from '@kwian/core/contract/common/route';
import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { DAY, HOUR } from './auctionModel';
import type { ModelOrder, Side } from './orderModel';
import type { World } from './world';

type OrderStep = (world: World, order: ModelOrder) => Promise<void>;

const findIds = ({ market }: World, order: ModelOrder) =>
  market.store.get(
    `SELECT o.id, d.id AS disputeId FROM orders o LEFT JOIN disputes d ON order_id = o.id
     WHERE bid_id = ? ORDER BY d.number DESC`,
    order.bid.id,
  );

/** Expects the refusal that fits the order's state, unless `isAllowed`. */
function sendCommand(
  world: World,
  order: ModelOrder,
  [side, route]: [Side, Route],
  { isAllowed, body = {}, loadId = undefined, refusal = undefined },
) {
  const stateRefusal = order.isCancelled
    ? 'order_cancelled'
    : 'invalid_order_move';
  return world.ask(route, {
    by: side === 'buyer' ? order.bid.buyer.id : order.auction.sellerId,
    params: { id: findIds(world, order).id, loadId },
    body,
    refusal: isAllowed ? refusal : stateRefusal,
  });
}

function createWeighing({ dice }: World, order: ModelOrder, replacedKg = 0) {
  const kg = Math.ceil((order.qtyKg * dice.pick([30, 50, 94, 96])) / 100);
  return {
    kg,
    body: { netT: kg / 1000 },
    isAllowed: !order.isFinished && !order.wasReceived,
    refusal:
      order.weighedKg - replacedKg + kg > 2 * order.qtyKg && 'weight_unlikely',
  };
}

const addLoad: OrderStep = async (world, order) => {
  const weighing = createWeighing(world, order);
  const answer = await sendCommand(
    world,
    order,
    ['seller', orderRoutes.addLoad],
    weighing,
  );
  if (!answer) return;
  const { id, createdAt } = answer.loads.at(-1);
  order.loads.push({
    id,
    isTimely: Date.parse(createdAt) < order.dueAt,
    netKg: weighing.kg,
  });
  order.notify('load_recorded', 'buyer');
};

const weighLoad: OrderStep = async (world, order) => {
  const load = order.loads.find(each => !each.readingKg);
  if (!load) return;
  const weighing = {
    ...createWeighing(world, order, load.netKg),
    loadId: load.id,
  };
  if (
    !(await sendCommand(
      world,
      order,
      ['buyer', orderRoutes.saveReading],
      weighing,
    ))
  )
    return;
  load.readingKg = weighing.kg;
  order.notify('load_weighed', 'seller');
};

const deliver: OrderStep = async (world, order) => {
  const isAllowed = order.isIn('awaiting_delivery', 'late');
  const answer = await sendCommand(
    world,
    order,
    ['seller', orderRoutes.deliver],
    { isAllowed },
  );
  if (!answer) return;
  order.move('delivered');
  order.deliveredAt = Date.parse(answer.deliveredAt);
  order.notify('delivered', 'buyer');
};

const receive: OrderStep = async (world, order) => {
  const isAllowed = order.isIn('delivered');
  if (
    !(await sendCommand(world, order, ['buyer', orderRoutes.receive], {
      isAllowed,
    }))
  )
    return;
  order.move('received');
  order.notify('received', 'seller');
};

const dispute: OrderStep = async (world, order) => {
  const isSellers = world.dice.oneIn(3);
  const command: [Side, Route] = isSellers
    ? ['seller', orderRoutes.disputeAsSeller]
    : ['buyer', orderRoutes.dispute];
  const isAllowed = isSellers
    ? !order.isIn('disputed') && !order.isCancelled
    : order.isIn('late', 'delivered');
  const body = { reason: 'Not as it was agreed' };
  if (!(await sendCommand(world, order, command, { isAllowed, body }))) return;
  order.move('disputed');
  order.notify('disputed', isSellers ? 'buyer' : 'seller');
};

const decide: OrderStep = async (world, order) => {
  const { disputeId } = findIds(world, order);
  if (!disputeId) return;
  const dueAt = Math.max(world.model.now, order.dueAt) + 2 * DAY;
  const outcome = world.dice.pick(['buyer', 'seller']);
  const remedy = world.dice.pick([
    null,
    { kind: 'cancel' },
    { kind: 'reduce', amountTHB: 1 },
    { kind: 'extend', deliverBy: new Date(dueAt).toISOString() },
  ]);
  const isExtension = remedy?.kind === 'extend';
  const isAllowed =
    order.isIn('disputed') && !(isExtension && order.wasReceived);
  await world.ask(disputeRoutes.resolve, {
    params: { id: disputeId },
    body: { outcome, remedy },
    refusal: !isAllowed && 'invalid_order_move',
  });
  if (!isAllowed) return;

  order.move('resolved');
  order.notify('dispute_resolved', 'buyer', 'seller');
  order.hasLostDispute ||= outcome === 'buyer';
  order.wasEndedByDecision = !isExtension;
  if (outcome === 'seller' && !order.states.includes('delivered'))
    order.isLate = false;
  order.isCancelled = remedy?.kind === 'cancel';
  order.hasEndedUndelivered =
    outcome === 'buyer' && !remedy && !order.deliveredAt && !order.weighedKg;
  if (remedy?.kind === 'reduce') order.reductionSatang += 100;
  if (isExtension) {
    order.move('awaiting_delivery');
    order.dueAt = dueAt;
    order.deliveredAt = undefined;
    for (const load of order.loads) load.isTimely = true;
  }
};

/** The steps that bring an order of each state nearer to its end. */
const NEXT_STEPS = {
  awaiting_delivery: [deliver],
  late: [deliver, dispute],
  delivered: [receive, dispute],
  disputed: [decide],
  received: [],
  resolved: [],
};
const ALL_STEPS = [addLoad, weighLoad, deliver, receive, dispute, decide];

export const openMoves = (order: ModelOrder): OrderStep[] =>
  NEXT_STEPS[order.states.at(-1)];

export async function moveOrder(world: World) {
  const { dice, model } = world;
  const order = dice.pick(
    model.orders.filter(({ bid }) => !bid.buyer.erased).slice(-15),
  );
  if (!order) return;
  if (dice.oneIn(2)) await dice.pick([addLoad, weighLoad])(world, order);
  await dice.pick([...openMoves(order), dice.pick(ALL_STEPS)])(world, order);
}

export async function deliverAtTheDeadline(world: World) {
  const order = world.model.orders.find(each => each.isIn('awaiting_delivery'));
  if (!order || order.dueAt > world.model.now + 24 * HOUR) return;
  await world.passTimeTo(order.dueAt - world.dice.between(0, 1));
  await deliver(world, order);
  world.saw('delivery at the deadline');
}

export async function finishOrder(world: World, order: ModelOrder) {
  while (!order.isFinished)
    await world.dice.pick(openMoves(order))(world, order);
}
