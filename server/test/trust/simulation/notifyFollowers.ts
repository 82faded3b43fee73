import type { ModelAuction } from './auctionModel';
import type { MarketModel } from './marketModel';

/** Tells the followers of the symbol that `auction` has now, if it is announced. */
export function notifyFollowers(
  model: MarketModel,
  type: string,
  auction?: ModelAuction,
) {
  if (auction?.status !== 'scheduled') return;
  for (const { id, follows, erased } of model.buyers) {
    if (erased || !follows.has(auction.terms.symbol)) continue;
    model.notices.push({
      userId: id,
      type,
      // A new run learns its id only after the server's jobs have run.
      get about() {
        return auction.id;
      },
    });
  }
}
