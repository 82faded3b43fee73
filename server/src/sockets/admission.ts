import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { visibleAuction } from '../auctions/queries/reading';
import type { Actor } from '../platform/actor';
import type { ServerContext } from '../platform/context';

/** What serving a socket needs to know from the book. Both throw a Refusal to say no. */
export interface Admission {
  identify(token: string): Promise<Actor>;
  allowWatching(actor: Actor, auctionId: string): void | Promise<void>;
}

export const admissionTo = (context: ServerContext): Admission => ({
  async identify(token) {
    const actor = await context.tokens.identify(token);
    if (!actor) throw commonRefusals.unauthorized();
    return actor;
  },
  allowWatching(actor, auctionId) {
    visibleAuction(context, actor, auctionId);
  },
});
