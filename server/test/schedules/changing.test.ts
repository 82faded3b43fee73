import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { DAY_MS } from '@kwian/core/limits';
import { describe, expect, it } from 'vitest';
import { at, editOf, ownSymbol, termsFor } from '../offers/terms';
import {
  listWeeklyStarts,
  MEASURED,
  scheduleScene,
  WEDNESDAYS,
} from './scheduleScene';

describe('pausing and ending', () => {
  it('offers nothing while paused, and resumes from the next run', async () => {
    const { market, seller, schedule, upcoming } =
      await scheduleScene(WEDNESDAYS);
    expect(await seller.call(scheduleRoutes.pause, at(schedule))).toMatchObject(
      { state: 'paused', nextRunAt: null, runs: [] },
    );
    await market.advance(10 * DAY_MS);
    expect(await upcoming()).toEqual([]);

    await seller.call(scheduleRoutes.resume, at(schedule));
    await seller.call(scheduleRoutes.resume, at(schedule));
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-17'));
  });

  it('ends for good, while a live run goes on', async () => {
    const { market, seller, schedule, run, edit, upcoming } =
      await scheduleScene();
    await market.advanceTo(run(0).startsAt);
    await seller.call(scheduleRoutes.end, at(schedule));
    expect((await market.auction(run(0))).status).toBe('live');
    await market.advance(DAY_MS);
    expect(await upcoming()).toEqual([]);
    expect(
      (await seller.refusal(scheduleRoutes.resume, at(schedule))).code,
    ).toBe('schedule_ended');
    await expect(edit({})).rejects.toThrow('schedule_ended');
  });

  it('lists the paused ones by themselves', async () => {
    const { seller, schedule } = await scheduleScene(WEDNESDAYS);
    const paused = async () =>
      (await seller.call(scheduleRoutes.list, { query: { state: 'paused' } }))
        .items;
    expect(await paused()).toEqual([]);
    await seller.call(scheduleRoutes.pause, at(schedule));
    expect(await paused()).toMatchObject([{ id: schedule.id }]);
  });

  it('lists ended schedules last, page by page', async () => {
    const { market, seller, symbol, schedule } =
      await scheduleScene(WEDNESDAYS);
    await market.advance(1);
    const newer = await seller.call(scheduleRoutes.publish, {
      body: { ...termsFor(symbol.id), recurrence: 'daily', startTime: '08:00' },
    });
    await seller.call(scheduleRoutes.end, at(newer));

    const first = await seller.call(scheduleRoutes.list, {
      query: { limit: 1 },
    });
    const second = await seller.call(scheduleRoutes.list, {
      query: { limit: 1, cursor: first.nextCursor },
    });
    expect([first, second]).toMatchObject([
      { items: [{ id: schedule.id }] },
      { items: [{ id: newer.id }], nextCursor: null },
    ]);
  });
});

describe('one run', () => {
  it('stays skipped through a pause, an edit and a restart, and the next is announced', async () => {
    const { market, seller, schedule, run, edit, upcoming } =
      await scheduleScene(WEDNESDAYS);
    expect((await seller.call(offerRoutes.skip, at(run(0)))).status).toBe(
      'cancelled',
    );
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-10'));

    await seller.call(scheduleRoutes.pause, at(schedule));
    await seller.call(scheduleRoutes.resume, at(schedule));
    await edit({ startTime: '11:00' });
    await market.restart();
    expect(await upcoming()).toEqual(
      listWeeklyStarts('2027-02-10', { time: '11:00' }),
    );
  });

  it('takes its own volume and minimum, but not another day or symbol', async () => {
    const { seller, run, scheduled } = await scheduleScene();
    await seller.call(
      offerRoutes.edit,
      editOf(run(1), { volumeT: 20, minPriceTHB: 15_500 }),
    );
    expect((await scheduled()).slice(0, 3)).toMatchObject([
      { volumeT: 50, minPriceTHB: 15_000 },
      { volumeT: 20, minPriceTHB: 15_500 },
      { volumeT: 50, minPriceTHB: 15_000 },
    ]);
    for (const change of [
      { startsAt: run(2).startsAt },
      { symbolId: (await ownSymbol(seller)).id },
    ]) {
      expect(
        (await seller.refusal(offerRoutes.edit, editOf(run(1), change))).code,
      ).toBe('run_is_fixed');
    }
  });
});

describe('editing all future runs', () => {
  it("changes the edited terms in place, and keeps a run's own volume and measurements", async () => {
    const { market, seller, schedule, run, edit } = await scheduleScene();
    await seller.call(offerRoutes.edit, editOf(run(1), { volumeT: 8 }));
    const { runs } = await edit({ minPriceTHB: 16_000, minBidT: 10 });

    expect(runs.map(each => [each.id, each.minPriceTHB])).toEqual(
      schedule.runs.map(each => [each.id, 16_000]),
    );
    expect(runs.slice(0, 2)).toMatchObject([
      { volumeT: 50, minBidT: 10 },
      { volumeT: 8, minBidT: 8 },
    ]);
    expect((await market.auction(run(0))).lot.measurements).toEqual(MEASURED);
  });

  it('leaves a live run as it is, and holds no second run that day', async () => {
    const { market, run, edit, upcoming } = await scheduleScene();
    await market.advanceTo(run(0).startsAt);
    await edit({ startTime: '15:00', volumeT: 10 });
    expect(await market.auction(run(0))).toMatchObject({
      status: 'live',
      volumeT: 50,
    });
    expect((await upcoming())[0]).toBe('Tue 2 Feb, 15:00');
  });

  it('moves to other days, and never to an hour that has passed', async () => {
    const { edit, upcoming } = await scheduleScene();
    await edit({ startTime: '08:00' });
    expect((await upcoming())[0]).toBe('Tue 2 Feb, 08:00');
    await edit(WEDNESDAYS);
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-03'));
  });

  it("does not carry a run's own volume over to other goods", async () => {
    const { seller, run, edit } = await scheduleScene();
    await seller.call(offerRoutes.edit, editOf(run(0), { volumeT: 12 }));
    const { runs } = await edit({ symbolId: (await ownSymbol(seller)).id });
    expect(runs[0]?.volumeT).toBe(50);
  });

  it('does not pass photos and measurements off as those of other goods', async () => {
    const { market, seller, run, edit } = await scheduleScene();
    const { id: symbolId } = await ownSymbol(seller);
    await edit({ symbolId });
    expect(await market.auction(run(0))).toMatchObject({
      symbolId,
      lot: { photoUrls: [], measurements: [] },
    });
  });
});
