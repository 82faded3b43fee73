import { holidayRoutes } from '@kwian/core/contract/offers/holidays';
import { scheduleRoutes } from '@kwian/core/contract/offers/schedules';
import { DAY, type Terms } from './auctionModel';
import { inventTerms, termsBody } from './offerSteps';
import { dayOf, ModelSchedule, type Pattern } from './scheduleModel';
import type { World } from './world';

const inventPattern = ({ dice }: World): Pattern => ({
  weekday: dice.oneIn(3) ? dice.between(0, 6) : undefined,
  // On both sides of midnight, in Bangkok and in UTC.
  startTime: dice.pick(['00:00', '06:59', '07:00', '23:59']),
  skipsHolidays: !dice.oneIn(3),
});

const scheduleBody = (terms: Terms, pattern: Pattern) => ({
  ...termsBody(terms),
  ...pattern,
  recurrence: pattern.weekday === undefined ? 'daily' : 'weekly',
});

export async function publishSchedule(
  world: World,
  pattern = inventPattern(world),
) {
  const { model } = world;
  const by = world.dice.pick(world.sellerIds);
  const terms = inventTerms(world);
  const body = scheduleBody(terms, pattern);
  const { id } = await world.ask(scheduleRoutes.publish, { by, body });
  model.schedules.push(new ModelSchedule(id, by, terms, pattern, model));
}

export async function editSchedule(world: World) {
  const schedule = world.dice.pick(world.model.schedules);
  const terms = inventTerms(world);
  const pattern = world.dice.pick([schedule.pattern, inventPattern(world)]);
  const edited = await world.ask(scheduleRoutes.edit, {
    by: schedule.sellerId,
    params: { id: schedule.id },
    body: scheduleBody(terms, pattern),
    refusal: schedule.state === 'ended' && 'schedule_ended',
  });
  if (edited) schedule.edit(terms, pattern, world.model.now);
}

const STATE_ROUTES = {
  active: scheduleRoutes.resume,
  paused: scheduleRoutes.pause,
  ended: scheduleRoutes.end,
};

export async function switchSchedule(world: World) {
  const { schedules } = world.model;
  const paused = schedules.find(({ state }) => state === 'paused');
  const schedule = paused ?? world.dice.pick(schedules);
  const other = paused ? 'active' : 'paused';
  const state = world.dice.oneIn(5) ? 'ended' : other;
  const moved = await world.ask(STATE_ROUTES[state], {
    by: schedule.sellerId,
    params: { id: schedule.id },
    refusal:
      schedule.state === 'ended' && state !== 'ended' && 'schedule_ended',
  });
  if (moved) schedule.moveTo(state);
}

export async function switchHoliday(world: World) {
  const { model, dice } = world;
  const day = dayOf(model.now + dice.between(0, 2) * DAY);
  const runsThatDay = () =>
    model.auctions.filter(each => !each.isOver && dayOf(each.startsAt) === day)
      .length;
  const before = runsThatDay();
  if (model.holidays.delete(day)) {
    await world.ask(holidayRoutes.remove, { params: { day } });
  } else {
    await world.ask(holidayRoutes.add, { body: { day, name: 'Makha Bucha' } });
    model.holidays.add(day);
  }
  model.catchUp();
  if (runsThatDay() < before) world.saw('run lost to a holiday');
  if (runsThatDay() > before) world.saw('run back from a holiday');
}
