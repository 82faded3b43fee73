import { Refusal } from '@kwian/core/contract/common/refusal';
import type { AuctionCommand } from '@kwian/core/rules/auctions/engine/commands';
import type { AuctionContext } from './context';
import type { AuctionRow } from './queries/reading';

/** Runs a command at once, inside the caller's transaction if there is one. Throws its refusal. */
export const runCommand = (
  { store, engine }: AuctionContext,
  auctionId: string,
  command: AuctionCommand,
): AuctionRow =>
  store.transaction(() => {
    const outcome = engine.execute(auctionId, command);
    if (outcome instanceof Refusal) throw outcome;
    return outcome.auction.row;
  });
