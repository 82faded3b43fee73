import { isDeepStrictEqual } from 'node:util';
import { commonRefusals, Refusal } from '@kwian/core/contract/common/refusal';
import { statusDue } from '@kwian/core/rules/auctions/auctionTime';
import { applyCommand } from '@kwian/core/rules/auctions/engine/applyCommand';
import type { AuctionCommand } from '@kwian/core/rules/auctions/engine/commands';
import type {
  EngineEvent,
  Transition,
} from '@kwian/core/rules/auctions/engine/events';
import type { LiveAuctionState } from '@kwian/core/rules/auctions/engine/state';
import {
  getBiddingRights,
  type BiddingRights,
} from '../../members/profile/standing';
import type { CommandContext } from '../../platform/context';
import type { GuardedClock } from '../../platform/guardedClock';
import type { AuctionQueryContext } from '../context';
import {
  listActiveAuctions,
  listDueAuctionIds,
  listStartedAuctions,
} from '../queries/activeAuctions';
import { auctionById, findAuction } from '../queries/reading';
import type { AuctionTerms, RevisedTerms } from '../terms';
import { AuctionCache } from './auctionCache';
import { createWinnersOrders, doTotalsMatchBids } from './closing';
import { CommitQueue } from './commitQueue';
import { loadAuction, type LoadedAuction } from './loadAuction';
import { notifyEvent } from './notifyEvents';
import { publishEvents, publishListing } from './publishEvents';
import { insertAuctionRow, updateTermsRow } from './saveTerms';
import { saveTransition } from './saveTransition';
import { getServiceState, saveHeartbeat, setRestored } from './serviceState';
import { checkTradingLimit } from './tradingLimit';

export type AuctionReader = Pick<
  AuctionEngine,
  'findLoaded' | 'listAuctionsOf'
>;

export interface Outcome {
  readonly auction: LoadedAuction;
  readonly events: readonly EngineEvent[];
}

/**
 * The only writer of auctions and bids. `applyCommand` decides; this class loads the state,
 * saves the events, and derives notices and broadcasts from them.
 */
export class AuctionEngine {
  private readonly context: CommandContext & AuctionQueryContext;
  private readonly cache: AuctionCache;
  private readonly queue: CommitQueue;

  constructor(
    context: CommandContext,
    private readonly clock: GuardedClock,
  ) {
    this.context = { ...context, engine: this };
    this.cache = new AuctionCache(context.store);
    this.queue = new CommitQueue(context.store, context.log);
  }

  /** Caches every auction that a buyer can have a part in, and treats the restart as an outage. */
  start(): void {
    const { store } = this.context;
    store.transaction(() => {
      for (const row of listActiveAuctions(store))
        this.cache.stage(loadAuction(this.context, row));
      const serviceState = getServiceState(store);
      if (serviceState?.isRestored) {
        this.applyToLiveAuctions(
          () => ({ type: 'hold', cause: 'restore' }),
          this.clock.now(),
        );
        setRestored(store, false);
      }
      this.clock.reportOutage(serviceState?.heartbeatAt ?? 0);
      this.readClock();
    });
  }

  /** Undefined for a finished auction, and for an announced one that no command has touched. */
  findLoaded(auctionId: string): LoadedAuction | undefined {
    return this.cache.find(auctionId);
  }

  /** The live and announced auctions in which a buyer has a standing or an automatic bid. */
  listAuctionsOf(buyerId: string): LoadedAuction[] {
    return this.cache.listAuctionsOf(buyerId);
  }

  /** Runs `work` in the next shared transaction, and resolves after its commit. */
  enqueue<Result>(work: () => Result): Promise<Result> {
    return this.queue.enqueue(work);
  }

  /** Requires an open transaction, which may be shared, so a refusal is returned and not thrown. */
  execute(auctionId: string, command: AuctionCommand): Outcome | Refusal {
    const nowMs = this.readClock();
    const stored = this.findOrLoad(auctionId);
    if (!stored) return commonRefusals.not_found();
    // Not waiting for the job makes "Auction closed" final, even if the clock then steps back.
    const auction = this.advanceAuction(stored, nowMs);
    if (command.type === 'advance') return { auction, events: [] };
    const transition = this.decide(auction, command, nowMs);
    return transition instanceof Refusal
      ? transition
      : {
          auction: this.save(auction, transition, nowMs),
          events: transition.events,
        };
  }

  createAuction(terms: AuctionTerms): string {
    const id = insertAuctionRow(this.context.store, terms);
    publishListing(this.context, findAuction(this.context, id));
    this.execute(id, { type: 'advance' });
    saveHeartbeat(this.context);
    return id;
  }

  reviseAuction(
    auctionId: string,
    terms: RevisedTerms,
    hasLotChanged: boolean,
  ): void {
    const previousRow = findAuction(this.context, auctionId);
    updateTermsRow(this.context.store, auctionId, terms);
    const row = findAuction(this.context, auctionId);
    const haveTermsChanged =
      hasLotChanged || !isDeepStrictEqual(row, previousRow);
    this.apply(
      loadAuction(this.context, row),
      { type: 'revise', haveTermsChanged },
      this.clock.now(),
    );
    this.execute(auctionId, { type: 'advance' });
  }

  /** For a fault that keeps bids out while the process runs. */
  reportOutage(): void {
    this.clock.reportOutage(this.clock.now());
  }

  /** The auctions to open, close or cancel now, after dealing with any outage. */
  findDueAuctionIds(): string[] {
    const nowMs = this.readClock();
    return this.clock.isSteady
      ? listDueAuctionIds(this.context.store, nowMs)
      : [];
  }

  private findOrLoad(auctionId: string): LoadedAuction | undefined {
    const cached = this.cache.find(auctionId);
    if (cached) return cached;
    const row = auctionById(this.context, auctionId);
    return row && loadAuction(this.context, row);
  }

  /** Returns the time, having first given back what an outage took from the live auctions. */
  readClock(): number {
    const nowMs = this.clock.now();
    const startedAt = this.clock.outageStartedAt;
    if (startedAt === undefined) return nowMs;
    const { store } = this.context;
    store.transaction(() => {
      this.clock.outageStartedAt = undefined;
      store.onRollback(() => this.clock.reportOutage(startedAt));
      // The server was running when an auction that it had opened took its last bid.
      this.applyToLiveAuctions(
        ({ status, lastBidAt }) => ({
          type: 'recover',
          sinceMs:
            status === 'live' ? Math.max(startedAt, lastBidAt) : startedAt,
        }),
        nowMs,
      );
    });
    return nowMs;
  }

  /** Includes the auctions that are due to open, and opens them first. Closes none. */
  private applyToLiveAuctions(
    getCommand: (state: LiveAuctionState) => AuctionCommand,
    nowMs: number,
  ): void {
    for (const row of listStartedAuctions(this.context.store, nowMs)) {
      const stored = this.cache.find(row.id) ?? loadAuction(this.context, row);
      const auction =
        row.status === 'scheduled'
          ? this.advanceAuction(stored, nowMs)
          : stored;
      if (auction.state.status === 'live')
        this.apply(auction, getCommand(stored.state), nowMs);
    }
  }

  private advanceAuction(auction: LoadedAuction, nowMs: number): LoadedAuction {
    const dueStatus = statusDue(auction.state, nowMs);
    if (dueStatus === auction.state.status || !this.clock.isSteady)
      return auction;
    if (dueStatus !== 'closed')
      return this.apply(auction, { type: 'advance' }, nowMs);

    const row = findAuction(this.context, auction.row.id);
    if (doTotalsMatchBids(this.context.store, row, auction.state.book)) {
      return this.apply(auction, { type: 'advance' }, nowMs);
    }
    this.context.log.error(
      { auctionId: row.id },
      'Auction totals differ from its stored bids',
    );
    return this.apply(
      loadAuction(this.context, row),
      { type: 'hold', cause: 'totals_mismatch' },
      nowMs,
    );
  }

  /** For the engine's own commands, whose refusal would be a broken invariant. */
  private apply(
    auction: LoadedAuction,
    command: AuctionCommand,
    nowMs: number,
  ): LoadedAuction {
    const transition = this.decide(auction, command, nowMs);
    if (transition instanceof Refusal) {
      throw new Error(
        `Auction ${auction.row.id} refused "${command.type}": ${transition.code}`,
      );
    }
    return this.save(auction, transition, nowMs);
  }

  private decide(
    { state, row }: LoadedAuction,
    command: AuctionCommand,
    nowMs: number,
  ): Transition | Refusal {
    const getRights = (buyerId: string): BiddingRights =>
      getBiddingRights(this.context, buyerId, row.commodity);
    const inputs = {
      nowMs,
      canBid: (buyerId: string) => !getRights(buyerId).refusal,
    };
    if (command.type !== 'bid' && command.type !== 'set_auto_bid')
      return applyCommand(state, command, inputs);

    const { buyerId } = command;
    const { refusal, limitSatang } = getRights(buyerId);
    const transition = refusal ?? applyCommand(state, command, inputs);
    if (transition instanceof Refusal) return transition;
    return (
      checkTradingLimit(
        this.context,
        { buyerId, limitSatang },
        state,
        transition.state,
      ) ?? transition
    );
  }

  private save(
    previous: LoadedAuction,
    transition: Transition,
    nowMs: number,
  ): LoadedAuction {
    const { context } = this;
    const { events } = transition;
    if (events.length === 0) return previous;
    const auction = saveTransition(context.store, previous, transition, nowMs);
    this.cache.stage(auction);
    publishEvents(context, previous.state, auction, events);
    for (const event of events) {
      if (event.type === 'closed') createWinnersOrders(context, auction);
      notifyEvent(context, auction, event);
    }
    return auction;
  }
}
