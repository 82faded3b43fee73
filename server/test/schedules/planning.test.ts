import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kwian/core/limits';
import { bangkokInstantMs, dayAfter } from '@kwian/core/rules/offers/runDays';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { at, paddy } from '../offers/terms';
import {
  listWeeklyStarts,
  MEASURED,
  scheduleScene,
  WEDNESDAYS,
} from './scheduleScene';

describe('generating runs', () => {
  it('announces seven days of runs once, whatever is repeated or restarted', async () => {
    const { market, schedule, publish, scheduled, upcoming } =
      await scheduleScene({ startTime: '๙.๓๐ น.' });
    expect(await upcoming()).toEqual([
      'Mon 1 Feb, 09:30',
      'Tue 2 Feb, 09:30',
      'Wed 3 Feb, 09:30',
      'Thu 4 Feb, 09:30',
      'Fri 5 Feb, 09:30',
      'Sat 6 Feb, 09:30',
      'Sun 7 Feb, 09:30',
    ]);
    expect((await publish()).id).toBe(schedule.id);
    await market.runJobs();
    await market.restart();
    expect(await scheduled()).toEqual(schedule.runs);
  });

  it("takes the weekday in Bangkok, where Sunday starts on UTC's Saturday", async () => {
    const { schedule } = await scheduleScene({
      recurrence: 'weekly',
      weekday: 0,
      startTime: '00:30',
    });
    expect(schedule.nextRunAt).toBe('2027-02-06T17:30:00.000Z');
  });

  it('opens a run, tells a follower once and announces the next', async () => {
    const { market, symbol, run, upcoming } = await scheduleScene(WEDNESDAYS);
    const follower = await market.signUp();
    await follower.call(symbolRoutes.follow, {
      params: { symbolId: symbol.id },
    });
    await market.advanceTo(run(0).startsAt);
    await market.restart(MINUTE_MS);

    expect((await market.auction(run(0))).status).toBe('live');
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-10'));
    expect(await market.notifications(follower)).toMatchObject([
      { type: 'starting', refId: run(0).id },
    ]);
  });

  it('makes up no runs for weeks of downtime, and cancels those that were missed', async () => {
    const { market, seller, run, upcoming } = await scheduleScene(WEDNESDAYS);
    await market.restart(20 * DAY_MS);
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-24'));
    expect(await market.notifications(seller)).toMatchObject(
      [2, 1, 0].map(index => ({
        type: 'auction_missed',
        refId: run(index).id,
      })),
    );
  });

  it('does not hold a run twice when the clock steps back', async () => {
    const { market, run, upcoming } = await scheduleScene(WEDNESDAYS);
    await market.advanceTo(run(0).startsAt);
    await market.close(run(0));
    await market.advance(-DAY_MS);
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-10'));
  });

  it('goes on generating after a clock that ran far ahead is put right', async () => {
    const { market, upcoming } = await scheduleScene();
    await market.advance(28 * DAY_MS);
    await market.advance(-28 * DAY_MS);
    expect((await upcoming())[0]).toBe('Mon 8 Feb, 10:00');
  });

  it('gives photos and measurements to the first run, and the rest of the lot to all', async () => {
    const { market, seller, run, schedule } = await scheduleScene({
      cropYear: '2569/70',
      minBidT: 5,
    });
    const { lot } = await market.auction(run(0));
    expect(lot.photoUrls).toHaveLength(1);
    expect(lot.measurements).toEqual(MEASURED);
    expect(await market.auction(run(1))).toMatchObject({
      minBidT: 5,
      lot: { photoUrls: [], measurements: [], cropYear: '2569/70' },
    });
    expect((await seller.call(offerRoutes.get, at(run(1)))).commitment).toEqual(
      schedule.commitment,
    );
  });
});

describe('market holidays', () => {
  const holiday = { body: { day: '3/2/2570', name: 'วันมาฆบูชา' } };
  const thatDay = { params: { day: '2027-02-03' } };

  it('call off a run that was announced, and bring it back when removed', async () => {
    const { market, seller, run, upcoming } = await scheduleScene({
      ...WEDNESDAYS,
      skipsHolidays: true,
    });
    await market.admin.call(holidayRoutes.add, holiday);
    expect((await seller.call(holidayRoutes.list)).items).toEqual([
      { day: '2027-02-03', name: 'วันมาฆบูชา' },
    ]);
    expect((await market.auction(run(0))).cancelReason).toContain(
      'Market holiday',
    );
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-10'));

    await market.admin.call(holidayRoutes.remove, thatDay);
    expect(await upcoming()).toEqual(
      listWeeklyStarts('2027-02-03', { count: 5 }),
    );
  });

  it('leave a live run alone', async () => {
    const { market, run } = await scheduleScene({
      ...WEDNESDAYS,
      skipsHolidays: true,
    });
    await market.advanceTo(run(0).startsAt);
    await market.admin.call(holidayRoutes.add, holiday);
    expect((await market.auction(run(0))).status).toBe('live');
  });

  it('touch only schedules that skip them, and refuse a past or listed day', async () => {
    const { market, upcoming } = await scheduleScene(WEDNESDAYS);
    await market.admin.call(holidayRoutes.add, holiday);
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-03'));
    expect((await market.admin.refusal(holidayRoutes.add, holiday)).code).toBe(
      'holiday_exists',
    );
    const past = { body: { day: '31/1/2027', name: 'Yesterday' } };
    expect((await market.admin.refusal(holidayRoutes.add, past)).code).toBe(
      'holiday_in_past',
    );
  });
});

describe("a schedule's symbol", () => {
  it('stays at the version that was committed to until the schedule is edited', async () => {
    const { market, seller, symbol, schedule, edit, scheduled } =
      await scheduleScene();
    const versions = async () =>
      new Set((await scheduled()).map(run => run.symbol.version));
    await market.admin.call(symbolRoutes.revise, {
      ...at(symbol),
      body: paddy(symbol.grade, 14),
    });
    await expect(edit({})).rejects.toThrow('run_outside_limits');

    await market.advance(HOUR_MS);
    expect(await versions()).toEqual(new Set([1]));
    expect(
      (await seller.call(scheduleRoutes.get, at(schedule))).symbolWasRevised,
    ).toBe(true);

    expect((await edit({})).symbolWasRevised).toBe(false);
    expect(await versions()).toEqual(new Set([2]));
  });

  it('ends the schedule when retired, leaving the announced runs and one notice', async () => {
    const { market, seller, symbol, schedule, run, upcoming } =
      await scheduleScene(WEDNESDAYS);
    await market.admin.call(symbolRoutes.retire, at(symbol));
    await market.runJobs();
    await market.advanceTo(run(0).startsAt);

    expect(await seller.call(scheduleRoutes.get, at(schedule))).toMatchObject({
      state: 'ended',
      runs: [{ status: 'live' }, {}, {}, {}],
    });
    expect(await upcoming()).toEqual(
      listWeeklyStarts('2027-02-10', { count: 3 }),
    );
    expect(await market.notifications(seller)).toMatchObject([
      { type: 'schedule_ended', refId: schedule.id },
    ]);
  });
});

describe('bangkokInstantMs', () => {
  dayjs.extend(timezone);
  afterEach(() => vi.unstubAllEnvs());

  it.each(['UTC', 'America/New_York'])(
    'equals the timezone plugin all year on a server in %s',
    zone => {
      vi.stubEnv('TZ', zone);
      for (let day = '2028-01-01'; day < '2029'; day = dayAfter(day)) {
        for (const time of ['00:00', '02:30', '23:59']) {
          expect(bangkokInstantMs(day, time)).toBe(
            dayjs.tz(`${day} ${time}`, 'Asia/Bangkok').valueOf(),
          );
        }
      }
    },
  );
});
