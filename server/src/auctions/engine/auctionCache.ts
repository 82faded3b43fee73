import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import type { Store } from '../../platform/database/store';
import type { LoadedAuction } from './loadAuction';

/** Unfinished auctions by id. A change is staged, and enters the cache only with its commit. */
export class AuctionCache {
  private readonly committed = new Map<string, LoadedAuction>();
  private readonly staged = new Map<string, LoadedAuction>();

  constructor(private readonly store: Store) {}

  /** Like a SQL read, it sees the open transaction's own changes. */
  find(auctionId: string): LoadedAuction | undefined {
    return this.staged.get(auctionId) ?? this.committed.get(auctionId);
  }

  list(): LoadedAuction[] {
    const unchanged = [...this.committed.values()].filter(
      ({ row }) => !this.staged.has(row.id),
    );
    return [...unchanged, ...this.staged.values()].filter(
      ({ state }) => !isFinished(state.status),
    );
  }

  stage(auction: LoadedAuction): void {
    const { id } = auction.row;
    const previous = this.staged.get(id);
    this.store.onRollback(() =>
      previous ? this.staged.set(id, previous) : this.staged.delete(id),
    );
    if (!previous) this.store.afterCommit(() => this.promoteStaged());
    this.staged.set(id, auction);
  }

  private promoteStaged(): void {
    for (const [id, auction] of this.staged) {
      if (isFinished(auction.state.status)) this.committed.delete(id);
      else this.committed.set(id, auction);
    }
    this.staged.clear();
  }
}
