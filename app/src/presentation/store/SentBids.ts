import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import type { Bid, BidRequest } from '@kwian/core/contract/auctions/bids';
import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import { SECOND_MS } from '@kwian/core/limits';
import { withMyBid } from '@kwian/core/rules/auctions/liveAuction';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { Refused } from '../../domain/api';
import type { Unsubscribe } from '../../domain/device';
import type { Services } from '../../domain/services';
import type { UserStorage } from '../../domain/session';
import { invalidateQueries } from './invalidateQueries';
import { queryKeyOf } from './queryKeys';

const ASK_AGAIN_MS = 2 * SECOND_MS;

/** What the buyer is asked to confirm. Its key makes any number of sends one bid. */
export interface Attempt {
  auctionId: string;
  symbol: SymbolSummary;
  request: BidRequest;
  idempotencyKey: string;
}

export interface SentBid extends Attempt {
  /** "unknown" means that no answer came, so the bid may or may not stand. */
  fate: 'sending' | 'unknown' | 'placed' | 'not_placed';
}

interface State {
  /** Kept on the phone until the buyer has been told the outcome. */
  untold: SentBid[];
  /** By auction. */
  lastPlaced: Record<string, Bid>;
}

export const isUnsettled = ({ fate }: SentBid): boolean =>
  fate === 'sending' || fate === 'unknown';

/** Any other 5xx may have occurred after the commit, so its outcome is unknown. */
const isDefiniteRefusal = (error: unknown): error is Refused =>
  error instanceof Refused &&
  (error.status < 500 || error.body.code === 'bid_not_saved');

/** Sends each bid once, and learns what became of it whichever screen is open, also after a restart. */
export class SentBids {
  readonly state;
  private isAsking = false;

  constructor(
    private readonly services: Pick<Services, 'api' | 'online' | 'realtime'>,
    private readonly client: QueryClient,
    storage: UserStorage,
  ) {
    this.state = createStore<State>()(
      persist((): State => ({ untold: [], lastPlaced: {} }), {
        name: 'bids',
        storage: createJSONStorage(() => storage),
        skipHydration: true,
        // If the app dies while a bid is on its way, the answer dies with it.
        partialize: ({ untold }) => ({
          untold: untold.map(bid =>
            isUnsettled(bid) ? { ...bid, fate: 'unknown' } : bid,
          ),
        }),
      }),
    );
  }

  /** Resolves to null if no answer came. Whoever tells the buyer the outcome then calls `dismiss`. */
  async send(attempt: Attempt): Promise<Bid | Refused | null> {
    const { auctionId, request, idempotencyKey } = attempt;
    this.record(attempt, 'sending');
    try {
      const bid = await this.services.api.call(auctionRoutes.bid, {
        params: { id: auctionId },
        body: request,
        idempotencyKey,
      });
      this.settle(attempt, bid);
      return bid;
    } catch (error) {
      if (isDefiniteRefusal(error)) {
        this.settle(attempt, null);
        return error;
      }
      this.record(attempt, 'unknown');
      void this.askAboutUnknown();
      return null;
    }
  }

  isSending(auctionId: string): boolean {
    return this.untold.some(
      bid => bid.auctionId === auctionId && bid.fate === 'sending',
    );
  }

  dismiss({ auctionId }: Attempt): void {
    this.state.setState({ untold: this.besides(auctionId) });
  }

  onSettled(listener: (bid: SentBid) => void): Unsubscribe {
    return this.state.subscribe(({ untold }, before) =>
      untold
        .filter(bid => !isUnsettled(bid) && !before.untold.includes(bid))
        .forEach(bid => listener(bid)),
    );
  }

  /** Keeps asking about unanswered bids. Asking never places one. */
  keepAsking(): Unsubscribe {
    const ask = (): void => void this.askAboutUnknown();
    const timer = setInterval(ask, ASK_AGAIN_MS);
    const stopListening = this.services.online.subscribe(ask);
    ask();
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }

  private get untold(): SentBid[] {
    return this.state.getState().untold;
  }

  private besides(auctionId: string): SentBid[] {
    return this.untold.filter(bid => bid.auctionId !== auctionId);
  }

  private async askAboutUnknown(): Promise<void> {
    const { api, online } = this.services;
    if (this.isAsking || !online.getState()) return;
    this.isAsking = true;
    await Promise.allSettled(
      this.untold
        .filter(({ fate }) => fate === 'unknown')
        .map(async attempt => {
          const { bid } = await api.call(auctionRoutes.resolveBid, {
            params: { id: attempt.auctionId },
            body: { idempotencyKey: attempt.idempotencyKey },
          });
          this.settle(attempt, bid);
        }),
    );
    this.isAsking = false;
  }

  private settle(attempt: Attempt, bid: Bid | null): void {
    if (bid) {
      this.client.setQueryData<AuctionDetail>(
        queryKeyOf(auctionRoutes.get, { params: { id: bid.auctionId } }),
        auction => auction && withMyBid(auction, bid),
      );
      this.state.setState(({ lastPlaced }) => ({
        lastPlaced: { ...lastPlaced, [bid.auctionId]: bid },
      }));
    }
    this.record(attempt, bid ? 'placed' : 'not_placed');
    // With the socket up, the outcome arrives as events.
    if (this.services.realtime.connection.getState() !== 'live') {
      void invalidateQueries(this.client, { areas: ['auctions', 'bids'] });
    }
  }

  private record(attempt: Attempt, fate: SentBid['fate']): void {
    this.state.setState({
      untold: [...this.besides(attempt.auctionId), { ...attempt, fate }],
    });
  }
}
