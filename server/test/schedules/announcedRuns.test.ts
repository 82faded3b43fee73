import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { describe, expect, it } from 'vitest';
import { at, editOf } from '../offers/terms';
import { listWeeklyStarts, scheduleScene, WEDNESDAYS } from './scheduleScene';

const HOLIDAY = { day: '2027-02-10', name: 'Makha Bucha' };

async function createWeeklySchedule() {
  const scene = await scheduleScene({ ...WEDNESDAYS, skipsHolidays: true });
  const { market, seller, schedule, symbol } = scene;
  return {
    ...scene,
    fetchSchedule: () => seller.call(scheduleRoutes.get, at(schedule)),
    addHoliday: (body = HOLIDAY) =>
      market.admin.call(holidayRoutes.add, { body }),
    removeHoliday: () =>
      market.admin.call(holidayRoutes.remove, { params: HOLIDAY }),
    retireSymbol: async () => {
      await market.admin.call(symbolRoutes.retire, at(symbol));
      await market.runJobs();
    },
  };
}

it('lets each of the next four weekly runs be changed or skipped', async () => {
  const { seller, run, fetchSchedule } = await createWeeklySchedule();
  await seller.call(offerRoutes.skip, at(run(1)));
  await seller.call(offerRoutes.edit, editOf(run(3), { volumeT: 12 }));

  expect((await fetchSchedule()).runs).toMatchObject([
    { status: 'scheduled' },
    { cancelCause: 'skipped' },
    { status: 'scheduled' },
    { status: 'scheduled', volumeT: 12 },
    { status: 'scheduled', volumeT: 50 },
  ]);
});

it('brings back every announced run after a pause, also one that a skip had added', async () => {
  const { seller, schedule, run, scheduled } = await createWeeklySchedule();
  await seller.call(offerRoutes.skip, at(run(0)));
  await seller.call(offerRoutes.restore, at(run(0)));
  const expectedIds = (await scheduled()).map(({ id }) => id);

  await seller.call(scheduleRoutes.pause, at(schedule));
  await seller.call(scheduleRoutes.resume, at(schedule));
  expect(expectedIds).toHaveLength(5);
  expect((await scheduled()).map(({ id }) => id)).toEqual(expectedIds);
});

it('announces further runs when an admin cancels all that there are', async () => {
  const { market, schedule, upcoming } = await createWeeklySchedule();
  for (const run of schedule.runs) {
    await market.admin.call(auctionRoutes.cancel, {
      ...at(run),
      body: { reason: 'The warehouse flooded' },
    });
  }
  expect(await upcoming()).toEqual(listWeeklyStarts('2027-03-03'));
});

describe('a holiday on an announced run', () => {
  it('is told to the staff', async () => {
    const { market, seller, schedule, run, addHoliday } =
      await createWeeklySchedule();
    await addHoliday();
    await market.runJobs();
    const { lotNumber, startsAt } = run(1);
    expect(await market.notifications(seller)).toMatchObject([
      {
        type: 'run_on_holiday',
        refId: schedule.id,
        facts: { lotNumber, startsAt, holidayName: HOLIDAY.name },
      },
    ]);
  });

  it('is shown in the schedule', async () => {
    const { addHoliday, fetchSchedule } = await createWeeklySchedule();
    await addHoliday();
    const { runs, holidays } = await fetchSchedule();
    expect(holidays).toEqual([HOLIDAY]);
    expect(runs[1]).toMatchObject({ cancelCause: 'holiday' });
  });

  it('tells the staff again when its removal brings the run back', async () => {
    const { market, seller, addHoliday, removeHoliday } =
      await createWeeklySchedule();
    await addHoliday();
    await removeHoliday();
    expect(await market.notifications(seller)).toMatchObject([
      { type: 'run_reinstated' },
      { type: 'run_on_holiday' },
    ]);
  });

  it('is followed after the symbol is retired', async () => {
    const { market, run, retireSymbol, addHoliday, removeHoliday, upcoming } =
      await createWeeklySchedule();
    await retireSymbol();
    await addHoliday();
    expect((await market.auction(run(1))).cancelCause).toBe('holiday');
    await removeHoliday();
    expect(await upcoming()).toEqual(listWeeklyStarts('2027-02-03'));
  });

  it.each(['pause', 'end'] as const)(
    'brings back no run of a retired symbol once staff chose to %s the schedule',
    async action => {
      const scene = await createWeeklySchedule();
      await scene.addHoliday();
      await scene.seller.call(scheduleRoutes[action], at(scene.schedule));
      await scene.retireSymbol();
      await scene.removeHoliday();
      expect(await scene.upcoming()).toEqual([]);
    },
  );
});

it('shows a holiday whose day never had a run', async () => {
  const { seller, run, addHoliday, fetchSchedule } =
    await createWeeklySchedule();
  const holiday = { day: '2027-03-03', name: 'Stocktaking' };
  await addHoliday(holiday);
  await seller.call(offerRoutes.skip, at(run(0)));
  expect((await fetchSchedule()).holidays).toEqual([holiday]);
});
