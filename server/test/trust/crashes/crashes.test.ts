import { setTimeout } from 'node:timers/promises';
import { MINUTE_MS } from '@kwian/core/limits';
import { expect, it, onTestFinished } from 'vitest';
import { scratchDir } from '../../operation/scratchDir';
import { runAdmin } from '../../support/program';
import { Dice } from '../dice';
import { audit } from './audit';
import { acknowledgedIn, CrashingMarket } from './crashingMarket';

const KILLS = Number(process.env.KILLS ?? 3);
const MOMENTS = ['amid bids', 'inside a close', 'after a close'] as const;
// Deep enough to reach beyond the orders of the first auction that closes.
const CLOSE_DEPTH = 40;
type Moment = (typeof MOMENTS)[number];

const countResults = (market: CrashingMarket) =>
  market.live.filter(lot =>
    lot.events.some(event => event.name === 'auction:closed'),
  ).length;

async function tradeUntilKilled(market: CrashingMarket, moment: Moment) {
  const { dice, server } = market;
  const watcher = await market.offerAndWatch();
  const bidding = market.bidUntilDeath();
  await Promise.race([market.acknowledgements(dice.between(30, 90)), bidding]);

  if (moment !== 'amid bids') market.leapPastEveryEnd();
  if (moment === 'after a close')
    await expect
      .poll(() => countResults(market), { interval: 1 })
      .toBeGreaterThanOrEqual(market.live.length / 3);
  await (moment === 'inside a close'
    ? server.printed(/killed while closing/)
    : setTimeout(dice.between(0, 25)));
  const { code, output } = await server.kill('SIGKILL');
  await Promise.all([bidding, watcher.disconnected]);
  expect(code, 'the server did not exit by itself').toBeNull();
  expect(output).not.toContain('"level":50');
}

it(
  `loses, doubles and oversells nothing in ${KILLS} kills`,
  { timeout: KILLS * MINUTE_MS },
  async ({ annotate }) => {
    const market = await CrashingMarket.found(scratchDir(), new Dice(KILLS));
    onTestFinished(async () => void (await market.server.kill()));
    const tally = { cutOffBids: 0, cutOffCloses: 0 };
    let interrupted = market.live;

    for (let kill = 0; kill < KILLS; kill++) {
      const moment = MOMENTS[kill % MOMENTS.length];
      const liveAtDeath = audit(market.dataDir, interrupted);
      await market.start(
        moment === 'inside a close' ? 1 + (kill % CLOSE_DEPTH) : 0,
      );
      await market.resend(interrupted);
      market.live = audit(market.dataDir, interrupted);
      expect(market.live, 'an outage closes nothing').toEqual(liveAtDeath);

      await tradeUntilKilled(market, moment);
      interrupted = market.live;
      const unclosed = audit(market.dataDir, interrupted);
      if (moment === 'inside a close') expect(unclosed).not.toEqual([]);
      if (moment !== 'amid bids' && unclosed.length > 0) tally.cutOffCloses++;
      tally.cutOffBids += interrupted
        .flatMap(lot => lot.attempts)
        .filter(attempt => !attempt.answer).length;
    }

    await market.start();
    await market.resend(interrupted);
    market.leapPastEveryEnd();
    await expect
      .poll(() => audit(market.dataDir, market.lots), { timeout: MINUTE_MS })
      .toEqual([]);
    expect((await runAdmin(market.dataDir, ['verify'])).code).toBe(0);
    await annotate(
      `${market.lots.flatMap(acknowledgedIn).length} bids kept in ${market.lots.length} auctions. ` +
        `The kills left ${tally.cutOffBids} bids unanswered, and a close unfinished ${tally.cutOffCloses} times.`,
    );
  },
);
