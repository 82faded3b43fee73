import { DAY_MS, DELIVERY_DAYS } from '../../limits';

export const ORDER_STATES = [
  'awaiting_delivery',
  'late',
  'delivered',
  'disputed',
  'received',
  'resolved',
] as const;
export type OrderState = (typeof ORDER_STATES)[number];

export const SIDES = ['buyer', 'seller'] as const;
export type Side = (typeof SIDES)[number];

export const getOtherSide = (side: Side): Side =>
  side === 'buyer' ? 'seller' : 'buyer';

export const isDeliveryDue = (state: OrderState): boolean =>
  state === 'awaiting_delivery' || state === 'late';

/** Nothing is left to do, though the cooperative may still raise a dispute. */
export const isFinished = (state: OrderState): boolean =>
  state === 'received' || state === 'resolved';

export const deliveryDeadlineMs = (endsAtMs: number): number =>
  endsAtMs + DELIVERY_DAYS * DAY_MS;

/** The states in which an order waits for one side, most urgent first. */
export const WAITS_FOR: Record<Side, readonly OrderState[]> = {
  buyer: ['delivered', 'late'],
  seller: ['late', 'awaiting_delivery'],
};

/** An open dispute waits for its answer, and after that only for the market. */
export function getAwaitedSides(
  state: OrderState,
  openDispute: { raisedBy: Side; answeredAt: string | null } | undefined,
): Side[] {
  if (!openDispute)
    return SIDES.filter(side => WAITS_FOR[side].includes(state));
  return openDispute.answeredAt ? [] : [getOtherSide(openDispute.raisedBy)];
}
