import type { AuctionStatus } from '@kwian/core/contract/auctions/auctions';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { statusDue } from '@kwian/core/rules/auctions/auctionTime';
import { cancelRefusal, editRefusal } from '@kwian/core/rules/offers/offers';
import { cancelAsAdmin, cancelAuction } from '../auctions/cancel';
import type { AuctionContext } from '../auctions/context';
import {
  findAuction,
  toTiming,
  visibleAuction,
  type AuctionRow,
} from '../auctions/queries/reading';
import type { Admin, Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { notifyCalledOff } from './publishing/announcements';
import { syncRuns } from './schedules/syncRuns';

const getCurrentStatus = (
  context: QueryContext,
  row: AuctionRow,
): AuctionStatus => statusDue(toTiming(row), context.clock.now());

export function findUnopenedAuction(
  context: QueryContext,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const row = visibleAuction(context, seller, auctionId);
  const refusal = editRefusal(getCurrentStatus(context, row));
  if (refusal) throw refusal;
  return row;
}

/** Moving or cancelling a run changes which others its schedule must announce. */
export function finishChange(
  context: AuctionContext,
  row: AuctionRow,
): AuctionRow {
  if (row.schedule_id) syncRuns(context, row.schedule_id);
  return findAuction(context, row.id);
}

function finishCancellation(
  context: AuctionContext,
  before: AuctionRow,
): AuctionRow {
  notifyCalledOff(context, before);
  return finishChange(context, before);
}

export function cancelOffer(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
  reason: string,
): AuctionRow {
  return context.store.transaction(() => {
    const row = visibleAuction(context, seller, auctionId);
    const refusal = cancelRefusal(
      getCurrentStatus(context, row),
      row.bid_count,
    );
    if (refusal) throw refusal;
    cancelAuction(context, auctionId, 'seller', reason);
    return finishCancellation(context, row);
  });
}

export function cancelOfferAsAdmin(
  context: AuctionContext,
  admin: Admin,
  auctionId: string,
  reason: string,
): AuctionRow {
  return context.store.transaction(() => {
    const row = findAuction(context, auctionId);
    cancelAsAdmin(context, admin, auctionId, reason);
    return finishCancellation(context, row);
  });
}

export function skipRun(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  return context.store.transaction(() => {
    const row = findUnopenedAuction(context, seller, auctionId);
    if (!row.schedule_id) throw offerRefusals.not_a_run();
    cancelAuction(context, auctionId, 'skipped');
    return finishCancellation(context, row);
  });
}
