import { disputeRoutes } from '@kwian/core/contract/orders/disputes';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { HOUR } from './auctionModel';
import { mayMove, type ModelOrder, type Move } from './marketModel';
import type { World } from './world';

const ASKED_MOVES = ['delivered', 'received', 'disputed', 'resolved'] as const;

export const openMoves = (order: ModelOrder) =>
  ASKED_MOVES.filter(move => mayMove(order, move));

async function askFor(world: World, order: ModelOrder, move: Move) {
  const { id, disputeId } = world.market.store.get(
    'SELECT o.id, d.id AS disputeId FROM orders o LEFT JOIN disputes d ON order_id = o.id WHERE bid_id = ?',
    order.bid.id,
  );
  if (move === 'resolved' && !disputeId) return;
  const [route, request] = {
    delivered: [orderRoutes.deliver, { by: order.auction.sellerId }],
    received: [orderRoutes.receive, { by: order.bid.buyer.id }],
    disputed: [
      orderRoutes.dispute,
      { by: order.bid.buyer.id, body: { reason: 'Too wet to mill' } },
    ],
    resolved: [
      disputeRoutes.resolve,
      { params: { id: disputeId }, body: { outcome: 'buyer' } },
    ],
  }[move];
  const refusal = !mayMove(order, move) && 'invalid_order_move';
  if (await world.ask(route, { params: { id }, refusal, ...request })) {
    world.model.move(order, move);
  }
}

export async function moveOrder(world: World) {
  const { dice, model } = world;
  const order = dice.pick(
    model.orders.filter(({ bid }) => !bid.buyer.erased).slice(-15),
  );
  if (order)
    await askFor(
      world,
      order,
      dice.pick([...openMoves(order), dice.pick(ASKED_MOVES)]),
    );
}

export async function deliverAtTheDeadline(world: World) {
  const order = world.model.orders.find(each => mayMove(each, 'late'));
  if (!order || order.deliverBy > world.model.now + 24 * HOUR) return;
  await world.passTimeTo(order.deliverBy - world.dice.between(0, 1));
  await askFor(world, order, 'delivered');
  world.saw('delivery at the deadline');
}

export async function finishOrder(world: World, order: ModelOrder) {
  while (openMoves(order).length > 0) {
    await askFor(world, order, world.dice.pick(openMoves(order)));
  }
}
