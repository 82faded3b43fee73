import { DAY, HOUR, MINUTE } from './auctionModel';
import type { World } from './world';

export const wait = (world: World) =>
  world.passTimeTo(world.model.now + world.dice.between(1, 12 * HOUR));

export async function stepClockBack(world: World) {
  world.setClock(world.model.now - world.dice.pick([1, MINUTE, 7 * HOUR]));
  world.saw('clock stepped back');
}

export async function restart(world: World) {
  const auction = world.someAuction('live');
  if (
    auction.status === 'live' &&
    auction.heldAt === null &&
    world.dice.oneIn(2)
  ) {
    await world.passTimeTo(auction.endsAt - MINUTE);
    await world.runJobs();
  }
  await world.market.restart(world.dice.pick([0, MINUTE, 5 * HOUR, DAY]));
  world.model.recover(world.market.clock.now(), world.market.admin.userId);
  world.setClock(world.market.clock.now());
  world.saw('restart');
}
