import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { bangkokDay, toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
import { termsFor } from '../../offers/terms';
import { OrderScene } from '../../orders/orderScene';
import type { Client } from '../../support/client';
import type { TestMarket } from '../../support/testMarket';
import { cassavaDefinition } from '../../symbols/definitions';

/** One buyer and one cooperative, and fresh things of theirs for a request to act on. */
export class Stage {
  seller: Client;
  cooperative: { id: string };
  private serial = 0;

  private constructor(
    readonly market: TestMarket,
    readonly buyer: Client,
    readonly symbolId: string,
  ) {}

  static async in(market: TestMarket) {
    const [buyer, symbol] = [await market.buyer(), await market.symbol()];
    const stage = new Stage(market, buyer, symbol.id);
    await stage.changeCooperative();
    return stage;
  }

  async changeCooperative() {
    const { id, seller } = await this.market.cooperative();
    this.cooperative = { id };
    this.seller = seller;
  }

  next() {
    return ++this.serial;
  }

  tomorrow() {
    return toIso(this.market.clock.now() + DAY_MS);
  }

  freeDay() {
    return bangkokDay(this.market.clock.now() + this.next() * DAY_MS);
  }

  /** Of the commodity "other", whose limits take any name and unit. */
  definition() {
    return cassavaDefinition({ grade: `Grade ${this.next()}` });
  }

  symbol() {
    return this.seller.call(symbolRoutes.create, { body: this.definition() });
  }

  liveAuction() {
    return this.market.offer(this.seller, { symbolId: this.symbolId });
  }

  comingAuction() {
    const terms = { symbolId: this.symbolId, startsAt: this.tomorrow() };
    return this.market.offer(this.seller, terms);
  }

  scheduleTerms() {
    const pattern = {
      recurrence: 'weekly',
      weekday: 0,
      startTime: '10:00',
    } as const;
    return { ...termsFor(this.symbolId), ...pattern };
  }

  schedule() {
    return this.seller.call(scheduleRoutes.publish, {
      body: this.scheduleTerms(),
    });
  }

  order(state: OrderState) {
    return new OrderScene(this.market, this.buyer, this.seller).orderIn(state);
  }
}
