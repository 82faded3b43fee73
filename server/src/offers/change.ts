import type { AuctionStatus } from '@kwian/core/contract/auctions/auctions';
import type { OfferInput } from '@kwian/core/contract/offers/offers';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { bangkokDay } from '@kwian/core/format/time';
import { statusDue } from '@kwian/core/rules/auctions/auctionTime';
import { cancelRefusal, editRefusal } from '@kwian/core/rules/offers/offers';
import { cancelAuction } from '../auctions/cancel';
import type { AuctionContext } from '../auctions/context';
import {
  findAuction,
  timingOf,
  toSaleTerms,
  visibleAuction,
  type AuctionRow,
} from '../auctions/queries/reading';
import { reviseAuction } from '../auctions/terms';
import type { Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { saveEvidence, saveLot } from './lots';
import { openingTime } from './publish';
import { recordCommitment } from './publishing/commitments';
import {
  getReviewedSymbol,
  toAuctionTerms,
  toLotTerms,
} from './publishing/lotTerms';
import { planRuns } from './schedules/plan';

const statusNow = (context: QueryContext, row: AuctionRow): AuctionStatus =>
  statusDue(timingOf(row), context.clock.now());

function unopenedAuction(
  context: QueryContext,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const row = visibleAuction(context, seller, auctionId);
  const refusal = editRefusal(statusNow(context, row));
  if (refusal) throw refusal;
  return row;
}

function holdRunToItsPlace(
  run: AuctionRow,
  symbolId: string,
  startsAt: number,
): void {
  if (symbolId !== run.symbol_id) throw offerRefusals.run_is_fixed('symbolId');
  if (bangkokDay(startsAt) !== bangkokDay(run.starts_at)) {
    throw offerRefusals.run_is_fixed('startsAt');
  }
}

/** A run that was moved or cancelled may have been its schedule's next. */
function afterChange(context: AuctionContext, row: AuctionRow): AuctionRow {
  if (row.schedule_id) planRuns(context, row.schedule_id);
  return findAuction(context, row.id);
}

export function editOffer(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
  input: OfferInput,
): AuctionRow {
  return context.store.transaction(() => {
    const row = unopenedAuction(context, seller, auctionId);
    const startsAt = openingTime(context, input);
    if (row.schedule_id) holdRunToItsPlace(row, input.symbolId, startsAt);
    const symbol = getReviewedSymbol(context, input, row.symbol_id);
    const terms = toLotTerms(input, symbol, toSaleTerms(row));
    saveLot(context, auctionId, recordCommitment(context, seller), terms);
    saveEvidence(context, seller, { auctionId, symbol }, input);
    reviseAuction(context, auctionId, toAuctionTerms(terms, startsAt));
    return afterChange(context, row);
  });
}

export function cancelOffer(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
  reason: string,
): AuctionRow {
  return context.store.transaction(() => {
    const row = visibleAuction(context, seller, auctionId);
    const refusal = cancelRefusal(statusNow(context, row), row.bid_count);
    if (refusal) throw refusal;
    cancelAuction(context, auctionId, 'seller', reason);
    return afterChange(context, row);
  });
}

export function skipRun(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const row = unopenedAuction(context, seller, auctionId);
  if (!row.schedule_id) throw offerRefusals.not_a_run();
  return context.store.transaction(() =>
    afterChange(context, cancelAuction(context, auctionId, 'skipped')),
  );
}
