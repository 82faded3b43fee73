import { DAY_MS, DELIVERY_DAYS } from '../../limits';

/** An order only ever moves down this list. */
export const ORDER_STATES = [
  'awaiting_delivery',
  'late',
  'delivered',
  'disputed',
  'received',
  'resolved',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

const MOVES: Record<OrderState, readonly OrderState[]> = {
  awaiting_delivery: ['late', 'delivered'],
  late: ['delivered', 'disputed'],
  delivered: ['received', 'disputed'],
  disputed: ['resolved'],
  received: [],
  resolved: [],
};

export const canMove = (from: OrderState, to: OrderState): boolean =>
  MOVES[from].includes(to);

export const isFinished = (state: OrderState): boolean =>
  MOVES[state].length === 0;

export const deliveryDeadlineMs = (endsAtMs: number): number =>
  endsAtMs + DELIVERY_DAYS * DAY_MS;

export const SIDES = ['buyer', 'seller'] as const;
export type Side = (typeof SIDES)[number];

/** The states in which an order waits for one side, most urgent first. */
export const WAITS_FOR: Record<Side, readonly OrderState[]> = {
  buyer: ['delivered', 'late'],
  seller: ['late', 'awaiting_delivery', 'disputed'],
};

/** Once a dispute is answered it waits only for the market. */
export const sidesAwaited = (
  state: OrderState,
  disputeAnswered: boolean,
): Side[] =>
  SIDES.filter(side => !disputeAnswered && WAITS_FOR[side].includes(state));
