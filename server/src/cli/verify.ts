import {
  verifyClosedAuctions,
  type OrderDifference,
  type OrderTerms,
} from '../auctions/queries/verify';
import type { WriteContext } from '../platform/context';
import { SetupError } from '../platform/settings';

function faultOf({ orderId, expected, found }: OrderDifference): string {
  if (!found) return 'the fill has no order';
  if (!expected) return `no fill calls for order ${orderId}`;
  const faults = (Object.keys(expected) as (keyof OrderTerms)[])
    .filter(term => found[term] !== expected[term])
    .map(term => `${term} ${found[term]} in place of ${expected[term]}`);
  return `order ${orderId} has ${faults.join(', ')}`;
}

/** Fails, with a line for each, if any order differs from its auction's replay. */
export function verifyOrders({ store }: WriteContext): string {
  const lines = verifyClosedAuctions(store).map(
    difference =>
      `  auction ${difference.auctionId}, bid ${difference.bidId}: ${faultOf(difference)}`,
  );
  if (lines.length === 0) return 'Every order agrees with its bids.';
  throw new SetupError(
    [`Orders that differ from their bids: ${lines.length}`, ...lines].join(
      '\n',
    ),
  );
}
