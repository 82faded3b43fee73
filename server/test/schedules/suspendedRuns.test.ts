import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { bangkokDay } from '@kwian/core/format/time';
import { expect, it } from 'vitest';
import { at, editOf, paddy } from '../offers/terms';
import { MEASURED, scheduleScene, WEDNESDAYS } from './scheduleScene';

/** A daily schedule of 50 t whose Tuesday run has 20 t, a photo and measurements. */
async function createEditedRun() {
  const scene = await scheduleScene({ skipsHolidays: true });
  const { market, seller, schedule } = scene;
  const run = scene.run(1);
  const lot = {
    photoUrls: [await market.photo(seller)],
    measurements: MEASURED,
  };
  await seller.call(offerRoutes.edit, editOf(run, { volumeT: 20, ...lot }));
  return {
    ...scene,
    day: bangkokDay(run.startsAt),
    expectedRun: { status: 'scheduled', volumeT: 20, lot },
    fetchRun: () => market.auction(run),
    pauseSchedule: () => seller.call(scheduleRoutes.pause, at(schedule)),
    resumeSchedule: () => seller.call(scheduleRoutes.resume, at(schedule)),
  };
}

it('restores an edited run when its schedule resumes', async () => {
  const fixture = await createEditedRun();
  await fixture.pauseSchedule();
  expect((await fixture.fetchRun()).status).toBe('cancelled');

  await fixture.resumeSchedule();
  expect(await fixture.fetchRun()).toMatchObject(fixture.expectedRun);
});

it('restores an edited run when its holiday is removed', async () => {
  const { market, day, expectedRun, fetchRun } = await createEditedRun();
  await market.admin.call(holidayRoutes.add, {
    body: { day, name: 'Makha Bucha' },
  });
  expect((await fetchRun()).status).toBe('cancelled');

  await market.admin.call(holidayRoutes.remove, { params: { day } });
  expect(await fetchRun()).toMatchObject(expectedRun);
});

it('restores an edited run when the recurrence includes its day again', async () => {
  const { edit, expectedRun, fetchRun } = await createEditedRun();
  await edit(WEDNESDAYS);
  expect((await fetchRun()).status).toBe('cancelled');

  await edit({ recurrence: 'daily' });
  expect(await fetchRun()).toMatchObject(expectedRun);
});

it('applies an edit of a paused schedule to its suspended runs', async () => {
  const fixture = await createEditedRun();
  await fixture.pauseSchedule();
  await fixture.edit({ minPriceTHB: 16_000 });
  await fixture.resumeSchedule();

  expect(await fixture.fetchRun()).toMatchObject({
    ...fixture.expectedRun,
    minPriceTHB: 16_000,
  });
});

it('replaces a suspended run whose measurements exceed the new limits', async () => {
  const fixture = await createEditedRun();
  const stricterSymbol = await fixture.seller.call(symbolRoutes.create, {
    body: paddy('Extra dry', 13),
  });
  await fixture.pauseSchedule();
  await fixture.edit({ symbolId: stricterSymbol.id });
  const { runs } = await fixture.resumeSchedule();

  expect((await fixture.fetchRun()).status).toBe('cancelled');
  expect(runs[1]).toMatchObject({
    status: 'scheduled',
    symbolId: stricterSymbol.id,
  });
});
