import type { Route, RouteInput } from '@kwian/core/contract/common/route';
import { expect } from 'vitest';
import type { Client } from '../../support/client';
import type { TestMarket } from '../../support/testMarket';
import type { Dice } from '../dice';
import type { ModelAuction } from './auctionModel';
import { MarketModel } from './marketModel';

export type Step = (world: World) => Promise<unknown>;

interface Request extends RouteInput<Route> {
  /** A user's id; the admin if absent. */
  readonly by?: string;
  /** The code that the model expects. Absent or false if it expects success. */
  readonly refusal?: string | false;
}

/** The real market and its model, side by side. */
export class World {
  readonly model: MarketModel;
  readonly users = new Map<string, Client>();
  readonly sellerIds: string[] = [];
  /** Erased, and not yet searched for on disk. */
  readonly erasedDetails: string[] = [];

  constructor(
    readonly market: TestMarket,
    readonly dice: Dice,
    readonly saw: (event: string) => void,
  ) {
    this.model = new MarketModel(market.clock.now(), saw);
  }

  /** The answer, or undefined once the request is refused just as the model expects. */
  async ask(route: Route, { by, refusal, ...input }: Request) {
    const user = by ? this.users.get(by) : this.market.admin;
    const { status, body = {} } = await user.send(route, input);
    const outcome = status < 400 ? 'done' : body.code;
    const name = `${route.area}.${route.name}`;
    expect(outcome, `${name} ${JSON.stringify(input)}`).toBe(refusal || 'done');
    this.saw(`${name}: ${outcome}`);
    return refusal ? undefined : body;
  }

  someBuyer() {
    return this.dice.pick(this.model.buyers.filter(buyer => !buyer.erased));
  }

  someSymbol() {
    return this.dice.pick(this.model.symbols.filter(each => !each.retired));
  }

  /** Mostly one of that status, and now and then any. */
  someAuction(status: ModelAuction['status']) {
    const { auctions } = this.model;
    const fitting = auctions.filter(auction => auction.status === status);
    const isStray = fitting.length === 0 || this.dice.oneIn(12);
    return this.dice.pick(isStray ? auctions : fitting);
  }

  /** Sets both clocks. The model catches up at once, and the server's jobs not yet. */
  setClock(instant: number) {
    this.market.clock.set(instant);
    this.model.catchUp(instant);
  }

  /** Lets the server's jobs catch up, and learns the ids of new runs and automatic bids. */
  async runJobs() {
    await this.market.runJobs();
    this.model.catchUp();
    for (const run of this.model.auctions.filter(({ id }) => !id)) {
      run.id = this.market.store.get<{ id: string }>(
        "SELECT id FROM auctions WHERE schedule_id = ? AND starts_at = ? AND status = 'scheduled'",
        run.scheduleId,
        run.startsAt,
      )?.id;
    }
    this.loadAutomaticBidIds();
  }

  loadAutomaticBidIds() {
    for (const auction of this.model.auctions.filter(({ bids }) =>
      bids.some(bid => !bid.id),
    )) {
      const rows = this.market.store.all<{ seq: number }>(
        'SELECT seq FROM bids WHERE auction_id = ? ORDER BY seq',
        auction.id,
      );
      // The server has fewer bids until its job has opened the auction.
      for (const [index, bid] of auction.bids.slice(0, rows.length).entries())
        bid.id ??= `${auction.id}_${rows[index].seq}`;
    }
  }

  /** Time passes with the server up, so each auction opens. Jobs lag by the last instant. */
  async passTimeTo(instant: number) {
    while (this.model.now < instant - 1) {
      const starts = this.model.auctions
        .filter(auction => auction.status === 'scheduled')
        .map(auction => auction.startsAt);
      this.setClock(Math.min(instant - 1, ...starts));
      await this.runJobs();
    }
    this.setClock(Math.max(instant, this.model.now));
  }
}
