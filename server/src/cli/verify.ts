import {
  verifyClosedAuctions,
  type OrderDifference,
  type OrderTerms,
} from '../auctions/queries/verify';
import type { ReadStore } from '../platform/database/store';
import { SetupError } from '../platform/settings';
import {
  checkIntegrity,
  countMissingPhotos,
  describeMissingPhotos,
  listUploadIds,
} from './integrity';
import type { CliContext } from './openMarket';

function describeDifference({
  orderId,
  expected,
  found,
}: OrderDifference): string {
  if (!found) return 'the fill has no order';
  if (!expected) return `no fill calls for order ${orderId}`;
  const faults = (Object.keys(expected) as (keyof OrderTerms)[])
    .filter(term => found[term] !== expected[term])
    .map(term => `${term} ${found[term]} in place of ${expected[term]}`);
  return `order ${orderId} has ${faults.join(', ')}`;
}

/** Fails, with a line for each, if any order differs from its auction's replay. */
function checkOrders(store: ReadStore): void {
  const lines = verifyClosedAuctions(store).map(
    difference =>
      `  auction ${difference.auctionId}, bid ${difference.bidId}: ${describeDifference(difference)}`,
  );
  if (lines.length === 0) return;
  throw new SetupError(
    [`Orders that differ from their bids: ${lines.length}`, ...lines].join(
      '\n',
    ),
  );
}

export function verifyMarket({ store, settings }: CliContext): string {
  checkIntegrity(store.db.name);
  checkOrders(store);
  const missingCount = countMissingPhotos(
    listUploadIds(store),
    settings.DATA_DIR,
  );
  return `Every order agrees with its bids.${describeMissingPhotos(missingCount)}`;
}
