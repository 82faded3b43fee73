import type { AuctionContext } from './context';
import { runCommand } from './runCommand';

/** Withdraws a buyer's bids and ends their automatic ones. An auction whose time is up closes with them. */
export function withdrawBids(context: AuctionContext, buyerId: string): void {
  for (const { row } of context.engine.listAuctionsOf(buyerId)) {
    runCommand(context, row.id, { type: 'withdraw', buyerId });
  }
}

/** Call it whenever a buyer may have become able to bid again. */
export function resumeAutoBids(context: AuctionContext, buyerId: string): void {
  for (const { row, state } of context.engine.listAuctionsOf(buyerId)) {
    if (state.autoBids.has(buyerId))
      runCommand(context, row.id, { type: 'resolve' });
  }
}
