import { accountRoutes } from '@kwian/core/contract/admin/account';
import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { expect } from 'vitest';
import { foundOnDisk } from '../../support/disk';
import type { ModelBuyer } from './auctionModel';
import { finishOrder, openMoves } from './orderSteps';
import type { World } from './world';

export async function switchFollowing(world: World, buyer = world.someBuyer()) {
  const symbol = world.someSymbol();
  const unfollows = buyer.follows.delete(symbol);
  if (!unfollows) buyer.follows.add(symbol);
  await world.ask(unfollows ? symbolRoutes.unfollow : symbolRoutes.follow, {
    by: buyer.id,
    params: { symbolId: symbol.id },
  });
}

export async function admitBuyer(world: World) {
  const companyName = `Mill ${world.model.buyers.length} Limited`;
  const client = await world.market.buyer({ companyName });
  const buyer: ModelBuyer = {
    id: client.userId,
    follows: new Set(),
    approvedFor: ['rice', 'rubber'],
    suspended: false,
    erased: false,
  };
  world.users.set(buyer.id, client);
  world.model.buyers.push(buyer);
  await switchFollowing(world, buyer);
}

export async function switchSuspension(world: World) {
  const { model } = world;
  const barred = model.buyers.find(each => each.suspended && !each.erased);
  const lastBid = world
    .someAuction('live')
    .standing.findLast(bid => !bid.buyer.erased);
  const buyer = barred ?? lastBid?.buyer ?? world.someBuyer();
  await world.ask(barred ? buyerRoutes.reinstate : buyerRoutes.suspend, {
    params: { userId: buyer.id },
    body: { reason: 'An unpaid order' },
  });
  if (barred) buyer.suspended = false;
  else model.suspend(buyer);
}

/** A new ID sends a buyer back for review, and the next such step approves them. */
export async function switchReview(world: World) {
  const { model, dice, market } = world;
  const waiting = model.buyers.find(
    each => !each.approvedFor.length && !each.erased,
  );
  const buyer = waiting ?? world.someBuyer();
  const profile = await world.ask(profileRoutes.get, { by: buyer.id });
  if (waiting) {
    buyer.approvedFor = dice.oneIn(4) ? ['rice'] : ['rice', 'rubber'];
    await world.ask(buyerRoutes.approve, {
      params: { userId: buyer.id },
      body: { revision: profile.revision, commodities: buyer.approvedFor },
    });
  } else {
    buyer.approvedFor = [];
    const idDocUrl = await market.photo(world.users.get(buyer.id));
    await world.ask(profileRoutes.save, {
      by: buyer.id,
      body: { ...profile, idDocUrl, acceptsTerms: true },
    });
  }
}

export async function eraseBuyer(world: World) {
  const { model, dice, market } = world;
  const buyer = world.someBuyer();
  const by = buyer.id;
  const orders = model.orders.filter(order => order.bid.buyer === buyer);
  if (dice.oneIn(2))
    for (const order of orders) await finishOrder(world, order);
  const isHeld =
    orders.some(order => openMoves(order).length > 0) ||
    model.auctions.some(
      ({ isOver, standing, autoBids }) =>
        !isOver && [...standing, ...autoBids].some(bid => bid.buyer === buyer),
    );

  const { companyName, taxId } = await world.ask(profileRoutes.get, { by });
  const { request } = await world.ask(accountRoutes.openDeletion, { by });
  const { id } =
    request ?? (await world.ask(accountRoutes.requestDeletion, { by }));
  const refusal = isHeld && 'deletion_held';
  await world.ask(accountRoutes.completeDeletion, { params: { id }, refusal });
  if (isHeld) return;

  buyer.erased = true;
  model.notices = model.notices.filter(notice => notice.userId !== by);
  await world.ask(profileRoutes.get, { by, refusal: 'unauthorized' });
  const { email } = world.users.get(by);
  expect(foundOnDisk(market.dataDir, [email, companyName, taxId])).toEqual([]);
  if (orders.length > 0) world.saw('winner erased');
  await admitBuyer(world);
}
