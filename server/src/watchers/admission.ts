import { commonRefusals } from '@kwian/core/contract/refusal';
import type { Actor } from '../actor';
import { visibleAuction } from '../auctions/reading';
import type { Market } from '../market';

/** What serving a socket needs to know from the book. Both throw a Refusal to say no. */
export interface Admission {
  identify(token: string): Promise<Actor>;
  allowWatching(actor: Actor, auctionId: string): void | Promise<void>;
}

export const admissionTo = (market: Market): Admission => ({
  async identify(token) {
    const actor = await market.tokens.identify(token);
    if (!actor) throw commonRefusals.unauthorized();
    return actor;
  },
  allowWatching(actor, auctionId) {
    visibleAuction(market, actor, auctionId);
  },
});
