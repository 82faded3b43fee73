import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import { OUTBID_RULES } from '@kwian/core/contract/auctions/saleTerms';
import { MINUTE_MS } from '@kwian/core/limits';
import { expect } from 'vitest';
import { RefusedError, type Client } from '../../support/client';
import { Program, startProduction } from '../../support/program';
import type { Scenario } from '../../support/scenario';
import type { Dice } from '../dice';
import type { Attempt, Witnessed } from './audit';

const BUYERS = 6;
const NEW_LOTS = 3;
// Beyond the end of a postponed auction, even with ten extensions.
const LEAP_MS = 16 * MINUTE_MS;
const RIGGED_CLOCK = new URL('riggedClock.mjs', import.meta.url);

export const acknowledgedIn = ({ attempts }: Witnessed) =>
  attempts.filter(({ answer }) => answer && answer !== 'refused');

/** One market, served by one production process after another. */
export class CrashingMarket {
  readonly lots: Witnessed[] = [];
  live: Witnessed[] = [];
  private readonly progress = new EventEmitter();
  private aheadMs = 0;

  private constructor(
    readonly dataDir: string,
    readonly dice: Dice,
    public server: Program,
    private readonly scenario: Scenario,
    private readonly seller: Client,
    private readonly buyers: Client[],
    private readonly autoBidders: Client[],
  ) {}

  /** A market with its traders signed up, and no server running. */
  static async found(dataDir: string, dice: Dice) {
    const { server, market } = await startProduction(dataDir);
    try {
      const { seller } = await market.cooperative();
      const buyers = await Promise.all(
        Array.from({ length: BUYERS }, () => market.buyer()),
      );
      return new CrashingMarket(dataDir, dice, server, market, seller, buyers, [
        await market.buyer(),
        await market.buyer(),
      ]);
    } finally {
      await server.kill();
    }
  }

  /** With `fatalReading`, the server dies that far into the closes that follow a leap. */
  async start(fatalReading = 0) {
    this.server = await Program.start('main', {
      DATA_DIR: this.dataDir,
      RATE_LIMIT_SCALE: '100000',
      NODE_OPTIONS: `--import ${RIGGED_CLOCK}`,
      CLOCK_AHEAD_MS: String(this.aheadMs),
      CLOCK_LEAP_MS: String(LEAP_MS),
      FATAL_READING: String(fatalReading),
    });
    this.scenario.url = await this.server.url();
    // A token that is first renewed as a leap begins would expire again before its retry.
    for (const buyer of [...this.buyers, ...this.autoBidders])
      expect(await buyer.renew()).toBe(true);
    await this.scenario.admin.call(interventionRoutes.resumeAll);
  }

  leapPastEveryEnd() {
    this.aheadMs += LEAP_MS;
    this.server.child.kill('SIGUSR2');
  }

  /** Sends again each bid that got no answer, and the last one that did. */
  async resend(lots: Witnessed[]) {
    for (const lot of lots) {
      for (const attempt of lot.attempts) {
        attempt.answer ??= await this.send(lot, attempt);
        expect(attempt.answer).toBeDefined();
      }
      for (const attempt of acknowledgedIn(lot).slice(-1)) {
        const { id } = attempt.answer as Bid;
        expect(await this.send(lot, attempt)).toMatchObject({ id });
      }
    }
  }

  async offerAndWatch() {
    for (let count = 0; count < NEW_LOTS; count++) {
      const terms = {
        volumeT: 20,
        durationMin: 1,
        outbidRule: this.dice.pick(OUTBID_RULES),
      };
      const { id } = await this.scenario.offer(this.seller, terms);
      const lot = {
        id,
        attempts: [],
        events: [],
        autoBidKeys: [],
        voidedSeqs: [],
        incidentSeqs: [],
      };
      this.lots.push(lot);
      this.live.push(lot);
    }
    const watcher = await this.scenario.listen(this.seller);
    watcher.socket.onAny((name, { auctionId, seq }) => {
      this.live.find(({ id }) => id === auctionId)?.events.push({ name, seq });
    });
    for (const { id } of this.live) await watcher.join(id);
    return watcher;
  }

  /** Every buyer bids as fast as answers come, until the server is gone. */
  async bidUntilDeath() {
    const intervening = (async () => {
      while (await this.intervene(this.dice.pick(this.live)));
    })();
    await Promise.all([
      intervening,
      ...this.buyers.map(async buyer => {
        while (await this.bid(buyer, this.dice.pick(this.live)));
      }),
    ]);
  }

  /** Sets a maximum, voids a bid, and holds and resumes the lot. False once the server is gone. */
  private async intervene(lot: Witnessed) {
    const { scenario, dice } = this;
    try {
      const key = randomUUID();
      await scenario.setAutoBid(
        dice.pick(this.autoBidders),
        lot,
        10,
        16_000 + 150 * lot.attempts.length,
        key,
      );
      lot.autoBidKeys.push(key);
      const bid = dice.pick(acknowledgedIn(lot))?.answer as Bid | undefined;
      if (bid) lot.voidedSeqs.push((await scenario.voidBid(bid)).seq);
      lot.incidentSeqs.push((await scenario.holdAuction(lot)).seq);
      lot.incidentSeqs.push((await scenario.resumeAuction(lot)).seq);
      return true;
    } catch (error) {
      if (!(error instanceof RefusedError)) return false;
      expect(error.refusal.status).toBe(409);
      return true;
    }
  }

  async acknowledgements(count: number) {
    for (let seen = 0; seen < count; seen++) await once(this.progress, 'bid');
  }

  private async bid(buyer: Client, lot: Witnessed) {
    const { dice } = this;
    const own = acknowledgedIn(lot).findLast(each => each.buyer === buyer);
    const attempt: Attempt = {
      buyer,
      key: randomUUID(),
      request: {
        priceTHB: 15_000 + 150 * lot.attempts.length + dice.between(0, 99),
        qtyT: dice.between(1000, 3000) / 1000,
        replacesBidId: dice.oneIn(4) ? (own?.answer as Bid)?.id : undefined,
      },
    };
    lot.attempts.push(attempt);
    attempt.answer = await this.send(lot, attempt);
    return attempt.answer;
  }

  private async send({ id }: Witnessed, { buyer, key, request }: Attempt) {
    const input = { params: { id }, body: request, idempotencyKey: key };
    const reply = await buyer
      .send(auctionRoutes.bid, input)
      .catch(() => undefined);
    if (!reply) return undefined;
    expect(reply.status).toBeOneOf([201, 409]);
    if (reply.status === 409) return 'refused';
    this.progress.emit('bid');
    return reply.body as Bid;
  }
}
