import type { AuctionStatus } from '@kwian/core/contract/auctions';
import type { OfferInput } from '@kwian/core/contract/offers';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { bangkokDay } from '@kwian/core/format/time';
import { statusDue } from '@kwian/core/rules/auctionTime';
import { callOffReason } from '@kwian/core/rules/callOffReasons';
import { cancelRefusal, editRefusal } from '@kwian/core/rules/offers';
import type { Seller } from '../actor';
import { cancelAuction } from '../auctions/cancel';
import {
  findAuction,
  timingOf,
  visibleAuction,
  type AuctionRow,
} from '../auctions/reading';
import { reviseAuction } from '../auctions/terms';
import type { Market } from '../market';
import { planRuns } from '../schedules/plan';
import { recordCommitment } from '../publishing/commitments';
import { saveEvidence, saveLot } from '../auctions/lots';
import {
  getReviewedSymbol,
  toAuctionTerms,
  toLotTerms,
} from '../publishing/lotTerms';
import { openingTime } from './publish';

const statusNow = (market: Market, row: AuctionRow): AuctionStatus =>
  statusDue(timingOf(row), market.clock.now());

function unopenedAuction(
  market: Market,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const row = visibleAuction(market, seller, auctionId);
  const refusal = editRefusal(statusNow(market, row));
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
function afterChange(market: Market, row: AuctionRow): AuctionRow {
  if (row.schedule_id) planRuns(market, row.schedule_id);
  market.publisher.changed({ cooperativeId: row.cooperative_id }, 'offers');
  return findAuction(market, row.id);
}

export function editOffer(
  market: Market,
  seller: Seller,
  auctionId: string,
  input: OfferInput,
): AuctionRow {
  return market.store.transaction(() => {
    const row = unopenedAuction(market, seller, auctionId);
    const startsAt = openingTime(market, input);
    if (row.schedule_id) holdRunToItsPlace(row, input.symbolId, startsAt);
    const symbol = getReviewedSymbol(market, input, row.symbol_id);
    const terms = toLotTerms(input, symbol);
    saveLot(market, auctionId, recordCommitment(market, seller), terms);
    saveEvidence(market, seller, { auctionId, symbol }, input);
    reviseAuction(market, auctionId, toAuctionTerms(terms, startsAt));
    return afterChange(market, row);
  });
}

export function cancelOffer(
  market: Market,
  seller: Seller,
  auctionId: string,
  reason: string,
): AuctionRow {
  return market.store.transaction(() => {
    const row = visibleAuction(market, seller, auctionId);
    const refusal = cancelRefusal(statusNow(market, row), row.bid_count);
    if (refusal) throw refusal;
    cancelAuction(market, auctionId, reason);
    return afterChange(market, row);
  });
}

export function skipRun(
  market: Market,
  seller: Seller,
  auctionId: string,
): AuctionRow {
  const row = unopenedAuction(market, seller, auctionId);
  if (!row.schedule_id) throw offerRefusals.not_a_run();
  return cancelOffer(market, seller, auctionId, callOffReason('skipped'));
}
