import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import type {
  AuctionEvent,
  AuctionEventName,
} from '@kwian/core/contract/events';
import {
  adoptOwnBids,
  applyAuctionEvents,
} from '@kwian/core/rules/auctions/liveAuction';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Unsubscribe } from '../../domain/device';
import type { Services } from '../../domain/services';
import { queryKeyOf, type ApiQueryKey } from './queryKeys';

const EVENT_NAMES: readonly AuctionEventName[] = [
  'bid:new',
  'auction:extended',
  'auction:closed',
  'auction:changed',
];

/** A lone event shows at once; a burst is drawn at this pace, which leaves time for taps. */
const REDRAW_EVERY_MS = 500;
/** Enough to replay over a slow fetch. Past that a gap shows, and the auction is fetched again. */
const MAX_REMEMBERED_EVENTS = 1000;

/**
 * - saved: a copy from before this visit.
 * - lagging: fetched during this visit, but events may have been missed since.
 * - live: fetched while in the auction's room, with every later event applied.
 */
export type Freshness = 'saved' | 'lagging' | 'live';

/** Shares a fetch that is already under way. */
type Refetch = () => Promise<unknown>;

/** Keeps one cached auction in step with its room, and knows when it is not. */
export class AuctionFeed {
  readonly queryKey: ApiQueryKey;
  readonly freshness = createStore<Freshness>(() => 'saved');

  /** The events since the latest join; null while outside the room. */
  private received: AuctionEvent[] | null = null;
  private joinedAtSeq = Infinity;
  private hasFetchedSinceGap = false;
  private redrawTimer: ReturnType<typeof setTimeout> | undefined;
  private hasUndrawnEvents = false;
  private isResyncing = false;
  /** Set for as long as the auction is followed. */
  private refetch: Refetch | undefined;

  constructor(
    private readonly services: Pick<Services, 'api' | 'realtime'>,
    private readonly client: QueryClient,
    private readonly auctionId: string,
    private readonly userId: string,
  ) {
    this.queryKey = queryKeyOf(auctionRoutes.get, {
      params: { id: auctionId },
    });
  }

  /** Fetches the auction, and replays the events that overtook the answer. */
  async fetch(): Promise<AuctionDetail> {
    const receivedAtStart = this.received;
    const fetched = await this.services.api.call(auctionRoutes.get, {
      params: { id: this.auctionId },
    });
    const { auction, stale } = applyAuctionEvents(fetched, this.received ?? []);
    const wasInRoomThroughout =
      receivedAtStart !== null && receivedAtStart === this.received;
    const hasReachedJoin =
      this.received !== null && fetched.seq >= this.joinedAtSeq;
    const isLive = (wasInRoomThroughout || hasReachedJoin) && !stale;
    this.hasFetchedSinceGap = this.refetch !== undefined;
    if (this.refetch) this.freshness.setState(isLive ? 'live' : 'lagging');
    return auction;
  }

  follow(refetch: Refetch): Unsubscribe {
    const { realtime } = this.services;
    this.refetch = refetch;
    const subscriptions = [
      ...EVENT_NAMES.map(name =>
        realtime.on(name, payload =>
          this.receive({ name, payload } as AuctionEvent),
        ),
      ),
      realtime.connection.subscribe(connection => {
        if (connection === 'live') return;
        this.received = null;
        this.hasFetchedSinceGap = false;
        this.fallBehind();
      }),
      realtime.joinAuction(this.auctionId, (seq = Infinity) => {
        this.received = [];
        this.joinedAtSeq = seq;
        const cached = this.client.getQueryData<AuctionDetail>(this.queryKey);
        if (this.hasFetchedSinceGap && cached?.seq === seq)
          this.freshness.setState('live');
        else void this.resync();
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(this.redrawTimer);
      this.redrawTimer = undefined;
      this.received = null;
      this.refetch = undefined;
      this.hasFetchedSinceGap = false;
      this.freshness.setState('saved');
    };
  }

  private receive(event: AuctionEvent): void {
    if (!this.received || event.payload.auctionId !== this.auctionId) return;
    if (this.received.push(event) > MAX_REMEMBERED_EVENTS)
      this.received.shift();
    this.hasUndrawnEvents = true;
    // The zero wait gathers what came in one frame, such as a bid and its extension.
    this.redrawTimer ??= setTimeout(() => this.redraw(), 0);
  }

  private redraw(): void {
    this.redrawTimer = undefined;
    const cached = this.client.getQueryData<AuctionDetail>(this.queryKey);
    if (!cached || !this.hasUndrawnEvents) return;
    this.hasUndrawnEvents = false;
    this.redrawTimer = setTimeout(() => this.redraw(), REDRAW_EVERY_MS);

    const { auction, stale } = applyAuctionEvents(cached, this.received ?? []);
    if (auction !== cached)
      this.client.setQueryData(
        this.queryKey,
        adoptOwnBids(auction, this.userId),
      );
    if (stale) void this.resync();
  }

  private fallBehind(): void {
    if (this.freshness.getState() === 'live')
      this.freshness.setState('lagging');
  }

  private async resync(): Promise<void> {
    this.fallBehind();
    if (this.isResyncing) return;
    this.isResyncing = true;
    await this.refetch?.();
    // That may have been a fetch from before the join or the gap, which proves nothing.
    if (this.received && this.freshness.getState() !== 'live')
      await this.refetch?.();
    this.isResyncing = false;
  }
}
