import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { SECOND_MS } from '@kwian/core/limits';
import { getActiveAutoBid } from '@kwian/core/rules/auctions/bidPreview';
import { withMyBid } from '@kwian/core/rules/auctions/liveAuction';
import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { Refused } from '../../domain/api';
import type { Unsubscribe } from '../../domain/device';
import type { Services } from '../../domain/services';
import type { UserStorage } from '../../domain/session';
import {
  resolveAttempt,
  sendAttempt,
  type Attempt,
  type AttemptOutcome,
} from './bidAttempts';
import { invalidateQueries } from './invalidateQueries';
import { queryKeyOf } from './queryKeys';

const RESOLVE_INTERVAL_MS = 2 * SECOND_MS;

export type SentBid = Attempt &
  Pick<AttemptOutcome, 'refusal'> & {
    /** "unknown" means that no answer came, so it may or may not have been applied. */
    status: 'sending' | 'unknown' | 'placed' | 'not_placed';
    /** Whether the phone had a network when the request went unanswered. */
    hadNetwork?: boolean;
  };

export type Answer = AttemptOutcome | Refused | null;

interface StoredState {
  /** At most one for each auction, kept on the phone until the buyer has seen its outcome. */
  unacknowledgedBids: SentBid[];
}

interface State extends StoredState {
  /** By auction. */
  lastPlaced: Record<string, Bid>;
}

interface Version0State {
  untold: (Omit<Attempt & { kind: 'bid' }, 'kind'> & {
    fate: SentBid['status'];
  })[];
}

const migrateVersion0 = (stored: unknown): StoredState => ({
  unacknowledgedBids: (stored as Version0State).untold.map(
    ({ fate, ...attempt }) => ({ ...attempt, kind: 'bid', status: fate }),
  ),
});

export const isUnsettled = ({ status }: SentBid): boolean =>
  status === 'sending' || status === 'unknown';

/** Any other 5xx may have occurred after the commit, so its outcome is unknown. */
const isDefiniteRefusal = (error: unknown): error is Refused =>
  error instanceof Refused &&
  (error.status < 500 || error.body.code === 'bid_not_saved');

/** The socket may be late with the same news, or may already have brought newer. */
function applyOutcome(
  auction: AuctionDetail,
  { kind }: Attempt,
  { isApplied, bid, autoBid }: AttemptOutcome,
): AuctionDetail {
  if (bid) return withMyBid(auction, bid);
  if (autoBid && autoBid.setAt > (auction.myAutoBid?.setAt ?? ''))
    return { ...auction, myAutoBid: autoBid };
  const stopped =
    kind === 'stop_auto_bid' && isApplied && getActiveAutoBid(auction);
  return stopped
    ? {
        ...auction,
        myAutoBid: autoBid ?? {
          ...stopped,
          state: 'ended',
          endCause: 'stopped',
        },
      }
    : auction;
}

/**
 * Sends each bid, and each change to an automatic bid, once. It learns the outcome whichever
 * screen is open, also after a restart.
 */
export class SentBids {
  readonly state;
  private isResolving = false;
  private hasNetwork = true;

  constructor(
    private readonly services: Pick<
      Services,
      'api' | 'online' | 'realtime' | 'device'
    >,
    private readonly client: QueryClient,
    storage: UserStorage,
  ) {
    this.state = createStore<State>()(
      persist((): State => ({ unacknowledgedBids: [], lastPlaced: {} }), {
        name: 'bids',
        version: 1,
        migrate: migrateVersion0,
        storage: createJSONStorage(() => storage),
        skipHydration: true,
        // No answer can arrive after a restart.
        partialize: ({ unacknowledgedBids }): StoredState => ({
          unacknowledgedBids: unacknowledgedBids.map(bid =>
            isUnsettled(bid) ? { ...bid, status: 'unknown' } : bid,
          ),
        }),
      }),
    );
  }

  /**
   * Sends nothing while the auction's last request is unsettled. `onAnswer` receives null if no
   * answer came. It runs in the same tick as the change of state, so one render shows both.
   * Whoever shows the buyer the outcome then calls `dismiss`.
   */
  async send(
    attempt: Attempt,
    onAnswer: (answer: Answer) => void,
  ): Promise<void> {
    if (this.hasUnsettled(attempt.auctionId)) return;
    await this.save({ ...attempt, status: 'sending' });
    await sendAttempt(this.services.api, attempt).then(
      outcome => {
        this.settle(attempt, outcome);
        onAnswer(outcome);
      },
      (error: unknown) => onAnswer(this.recordFailure(attempt, error)),
    );
  }

  hasUnsettled(auctionId: string): boolean {
    return this.bids.some(
      bid => bid.auctionId === auctionId && isUnsettled(bid),
    );
  }

  dismiss({ idempotencyKey }: Attempt): void {
    void this.write({
      unacknowledgedBids: this.bids.filter(
        bid => bid.idempotencyKey !== idempotencyKey,
      ),
    });
  }

  onSettled(listener: (bid: SentBid) => void): Unsubscribe {
    return this.state.subscribe(({ unacknowledgedBids }, before) =>
      unacknowledgedBids
        .filter(
          bid => !isUnsettled(bid) && !before.unacknowledgedBids.includes(bid),
        )
        .forEach(bid => listener(bid)),
    );
  }

  /** Keeps asking about unanswered bids. Asking never places one. */
  keepAsking(): Unsubscribe {
    const { online, device } = this.services;
    const resolve = (): void => void this.resolveUnknown();
    const timer = setInterval(resolve, RESOLVE_INTERVAL_MS);
    const subscriptions = [
      online.subscribe(resolve),
      device.network.onChange(hasNetwork => (this.hasNetwork = hasNetwork)),
    ];
    resolve();
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  private get bids(): SentBid[] {
    return this.state.getState().unacknowledgedBids;
  }

  private recordFailure(attempt: Attempt, error: unknown): Refused | null {
    if (isDefiniteRefusal(error)) {
      const { code, message } = error.body;
      this.settle(attempt, { isApplied: false, refusal: { code, message } });
      return error;
    }
    void this.save({
      ...attempt,
      status: 'unknown',
      hadNetwork: this.hasNetwork,
    });
    void this.resolveUnknown();
    return null;
  }

  private async resolveUnknown(): Promise<void> {
    const { api, online } = this.services;
    if (this.isResolving || !online.getState()) return;
    this.isResolving = true;
    await Promise.allSettled(
      this.bids
        .filter(({ status }) => status === 'unknown')
        .map(async bid => this.settle(bid, await resolveAttempt(api, bid))),
    );
    this.isResolving = false;
  }

  private settle(attempt: Attempt, outcome: AttemptOutcome): void {
    const { auctionId } = attempt;
    const { isApplied, bid, refusal } = outcome;
    this.client.setQueryData<AuctionDetail>(
      queryKeyOf(auctionRoutes.get, { params: { id: auctionId } }),
      auction => auction && applyOutcome(auction, attempt, outcome),
    );
    if (bid)
      void this.write({
        lastPlaced: { ...this.state.getState().lastPlaced, [auctionId]: bid },
      });
    void this.save({
      ...attempt,
      status: isApplied ? 'placed' : 'not_placed',
      refusal,
    });
    // With the socket up, the outcome arrives as events.
    if (this.services.realtime.connection.getState() !== 'live') {
      void invalidateQueries(this.client, { areas: ['auctions', 'bids'] });
    }
  }

  private save(bid: SentBid): Promise<unknown> {
    const others = this.bids.filter(
      ({ auctionId }) => auctionId !== bid.auctionId,
    );
    return this.write({ unacknowledgedBids: [...others, bid] });
  }

  /** Resolves once stored. A phone whose storage is full can still bid, with the keys in memory. */
  private write(changes: Partial<State>): Promise<unknown> {
    return Promise.allSettled([this.state.setState(changes)]);
  }
}
