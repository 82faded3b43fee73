import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import {
  getParticipantIds,
  getStandingBids,
  type LiveAuctionState,
} from '@kwian/core/rules/auctions/engine/state';
import type { Store } from '../../platform/database/store';
import type { LoadedAuction } from './loadAuction';

const hasOpenBid = (state: LiveAuctionState, buyerId: string): boolean =>
  !isFinished(state.status) &&
  (state.autoBids.has(buyerId) || getStandingBids(state, buyerId).length > 0);

/** Unfinished auctions by id. A change is staged, and enters the cache only with its commit. */
export class AuctionCache {
  private readonly committed = new Map<string, LoadedAuction>();
  private readonly staged = new Map<string, LoadedAuction>();
  /** May also hold auctions that the buyer has left, or joined in a transaction that rolled back. */
  private readonly auctionIdsByBuyer = new Map<string, Set<string>>();

  constructor(private readonly store: Store) {}

  /** Like a SQL read, it sees the open transaction's own changes. */
  find(auctionId: string): LoadedAuction | undefined {
    return this.staged.get(auctionId) ?? this.committed.get(auctionId);
  }

  /** The auctions in which a buyer has a standing or an automatic bid. */
  listAuctionsOf(buyerId: string): LoadedAuction[] {
    const auctions: LoadedAuction[] = [];
    const auctionIds = this.auctionIdsByBuyer.get(buyerId) ?? new Set();
    for (const id of auctionIds) {
      const auction = this.find(id);
      if (!auction) auctionIds.delete(id);
      else if (hasOpenBid(auction.state, buyerId)) auctions.push(auction);
    }
    return auctions;
  }

  stage(auction: LoadedAuction): void {
    const { id } = auction.row;
    this.indexParticipants(auction);
    const previous = this.staged.get(id);
    this.store.onRollback(() =>
      previous ? this.staged.set(id, previous) : this.staged.delete(id),
    );
    if (!previous) this.store.afterCommit(() => this.promoteStaged());
    this.staged.set(id, auction);
  }

  private indexParticipants({ row, state }: LoadedAuction): void {
    const before = this.find(row.id)?.state;
    // `bidsByBuyer` never loses a key, so an equal size means the same buyers.
    const isUnchanged =
      before?.bidsByBuyer.size === state.bidsByBuyer.size &&
      before.autoBids === state.autoBids;
    if (isUnchanged) return;
    for (const buyerId of getParticipantIds(state)) {
      const auctionIds = this.auctionIdsByBuyer.get(buyerId) ?? new Set();
      this.auctionIdsByBuyer.set(buyerId, auctionIds.add(row.id));
    }
  }

  private promoteStaged(): void {
    for (const [id, auction] of this.staged) {
      if (isFinished(auction.state.status)) this.committed.delete(id);
      else this.committed.set(id, auction);
    }
    this.staged.clear();
  }
}
