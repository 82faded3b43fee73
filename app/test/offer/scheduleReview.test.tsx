import { expect, it } from '@jest/globals';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { toIso } from '@kwian/core/format/time';
import { MINUTE_MS } from '@kwian/core/limits';
import { screen } from '@testing-library/react-native';
import { previewRuns } from '../../src/presentation/screens/coop/offer/previewRuns';
import { ScheduleScreen } from '../../src/presentation/screens/coop/schedules/ScheduleScreen';
import { sampleAuction } from '../support/fixtures';
import { openWizard, tap, tapLabelled, type } from './clerk';
import { sellerApp, sundaySchedule } from './fixtures';

function createRun(bangkokTime: string, changes: Partial<Auction> = {}) {
  const startsAtMs = Date.parse(`${bangkokTime}+07:00`);
  return sampleAuction({
    lotNumber: 207,
    status: 'scheduled',
    startsAt: toIso(startsAtMs),
    endsAt: toIso(startsAtMs + 45 * MINUTE_MS),
    ...changes,
  });
}

async function editScheduleWith(run: Auction) {
  const app = sellerApp();
  app.api.answer(scheduleRoutes.get, { ...sundaySchedule(), runs: [run] });
  await openWizard(app, { editScheduleId: 'schedule-1' });
  await screen.findByText('Save changes');
}

it("shows a changed run with its own tonnes and time at the schedule's new price", async () => {
  await editScheduleWith(createRun('2027-02-07T10:30', { volumeT: 12 }));
  await tapLabelled('Edit: Price');
  await type('Minimum price', '16,000');
  await tap('Next');
  expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(
    /Sun 7 Feb10:30 – 11:15.*12 t from ฿16,000/,
  );
});

it('names the run that another weekday cancels', async () => {
  await editScheduleWith(createRun('2027-02-07T10:00'));
  await tapLabelled('Edit: Timing');
  await tap('Friday', 'Next');
  expect(screen.getByText('Saving cancels this run')).toBeOnTheScreen();
  expect(screen.getByText('Lot 207 · Sun 7 Feb, 10:00')).toBeOnTheScreen();
});

it("names today's run when its time moves into the past", () => {
  const run = createRun('2027-02-01T10:00');
  const { cancelledRuns } = previewRuns({
    schedule: { ...sundaySchedule(), recurrence: 'daily', runs: [run] },
    timing: { ...sundaySchedule(), when: 'daily', day: '', startTime: '08:30' },
    holidays: [],
    nowMs: Date.parse('2027-02-01T09:00+07:00'),
  });
  expect(cancelledRuns).toEqual([run]);
});

it("names the holiday in the place of a schedule's run", async () => {
  const app = sellerApp();
  app.api.answer(scheduleRoutes.get, {
    ...sundaySchedule(),
    holidays: [{ day: '2027-02-21', name: 'Makha Bucha' }],
  });
  await app.show(
    <ScheduleScreen route={{ params: { scheduleId: 'schedule-1' } }} />,
  );
  expect(
    await screen.findByText('No run, market holiday: Makha Bucha'),
  ).toBeOnTheScreen();
});
