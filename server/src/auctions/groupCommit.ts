import type { AuctionContext } from './context';
import { forgetFloor } from './floor';

export interface AuctionWrite {
  readonly auctionId: string;
  /** May run again after a rollback. */
  write(): void;
  committed?(): void;
  failed(error: unknown): void;
}

/**
 * Commits many writes with one flush of the disk. If that fails, each is tried
 * alone, so that a write fails only by its own fault.
 */
export function commitTogether(
  context: AuctionContext,
  writes: readonly AuctionWrite[],
): void {
  const transaction = { isCommitted: false };
  try {
    context.store.transaction(() => {
      context.store.afterCommit(() => {
        transaction.isCommitted = true;
        for (const each of writes) each.committed?.();
      });
      for (const each of writes) each.write();
    });
  } catch (error) {
    if (transaction.isCommitted) {
      context.log.error({ err: error }, 'A committed change was not announced');
      return;
    }
    for (const each of writes) forgetFloor(context, each.auctionId);
    for (const each of writes) {
      if (writes.length === 1) each.failed(error);
      else commitTogether(context, [each]);
    }
  }
}
