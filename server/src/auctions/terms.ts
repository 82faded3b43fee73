import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import type { Commodity } from '@kwian/core/contract/common/fields';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { statusDue } from '@kwian/core/rules/auctions/auctionTime';
import type { WriteContext } from '../platform/context';
import type { AuctionContext } from './context';
import { updateTermsRow } from './engine/saveTerms';
import { findAuction, toTiming, type AuctionRow } from './queries/reading';
import { runCommand } from './runCommand';

/** Times are milliseconds since the epoch. */
export interface AuctionTerms {
  readonly scheduleId: string | null;
  readonly cooperativeId: string;
  readonly symbolId: string;
  readonly symbolVersion: number;
  readonly commodity: Commodity;
  readonly startsAt: number;
  readonly endsAt: number;
  readonly volumeKg: number;
  readonly minBidKg: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
  readonly saleTerms: SaleTerms;
}

export type RevisedTerms = Omit<AuctionTerms, 'scheduleId' | 'cooperativeId'>;

/** Returns the id of the new auction, which is live at once if its start has come. */
export const insertAuction = (
  { store, engine }: AuctionContext,
  terms: AuctionTerms,
): string => store.transaction(() => engine.createAuction(terms));

/** Undoes the cancellation of an auction whose start has not come. */
export const reinstateAuction = (
  context: AuctionContext,
  row: AuctionRow,
): AuctionRow => runCommand(context, row.id, { type: 'reinstate' });

/** Changes the terms of a cancelled run, which may be reinstated later. */
export function updateAuctionTerms(
  { store }: WriteContext,
  auctionId: string,
  terms: RevisedTerms,
): void {
  updateTermsRow(store, auctionId, terms);
}

/**
 * Changes the terms of an auction whose start has not come. Its automatic bids end if a term
 * differs, or if `hasLotChanged` says that the goods are now described differently.
 */
export function reviseAuction(
  context: AuctionContext,
  auctionId: string,
  terms: RevisedTerms,
  { hasLotChanged = false } = {},
): void {
  context.store.transaction(() => {
    const timing = toTiming(findAuction(context, auctionId));
    if (statusDue(timing, context.clock.now()) !== 'scheduled')
      throw auctionRefusals.auction_locked();
    context.engine.reviseAuction(auctionId, terms, hasLotChanged);
  });
}
