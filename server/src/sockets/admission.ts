import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { visibleAuction } from '../auctions/queries/reading';
import type { Actor } from '../platform/actor';
import type { ServerContext } from '../platform/context';

/** What serving a socket needs to know from the book. Both throw a Refusal to say no. */
export interface Admission {
  identify(token: string): Promise<Actor>;
  /** Returns the auction's `seq`. */
  allowWatching(actor: Actor, auctionId: string): number | Promise<number>;
}

export const createAdmission = (context: ServerContext): Admission => ({
  async identify(token) {
    const actor = await context.tokens.identify(token);
    if (!actor) throw commonRefusals.unauthorized();
    return actor;
  },
  allowWatching(actor, auctionId) {
    return visibleAuction(context, actor, auctionId).seq;
  },
});
