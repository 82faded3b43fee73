import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { AuctionEvents, ServerEvents } from '@kwian/core/contract/events';
import type { Client } from '../test/support/client';
import { Listener } from '../test/support/listener';

/** Follows an auction as the app does: join, fetch, then apply the events that come after. */
export class Follower {
  private constructor(
    readonly listener: Listener,
    private readonly fetched: {
      seq: number;
      bidCount: number;
      highBidTHB: number | null;
    },
  ) {}

  static async join(
    user: Client,
    url: string,
    { id }: { id: string },
  ): Promise<Follower> {
    const listener = await Listener.withToken(url, user.session.accessToken);
    const joined = await listener.join(id, true);
    if (!joined.ok) throw new Error(joined.code);
    return new Follower(
      listener,
      await user.call(auctionRoutes.get, { params: { id } }),
    );
  }

  /** A missed or doubled event shows in the count, and a reordered one in the price. */
  get view(): { bidCount: number; highBidTHB: number | null } {
    const bids = this.listener.heard
      .flatMap(event =>
        event.name === 'auction:batch'
          ? (event.payload as ServerEvents['auction:batch']).events
          : [event],
      )
      .filter(({ name }) => name === 'bid:new')
      .map(({ payload }) => payload as AuctionEvents['bid:new'])
      .filter(({ seq }) => seq > this.fetched.seq);
    return {
      bidCount: this.fetched.bidCount + bids.length,
      highBidTHB: bids.at(-1)?.priceTHB ?? this.fetched.highBidTHB,
    };
  }
}
