import type { BidTotals } from '@kwian/core/contract/auctions/bids';
import {
  getBidExposureSatang,
  getExposureSatang,
  getPosition,
  getWinningKg,
  type LiveAuctionState,
} from '@kwian/core/rules/auctions/engine/state';
import {
  bahtToSatang,
  kgToTonnes,
  satangToBaht,
  tonnesToKg,
} from '@kwian/core/rules/common/money';
import type { QueryContext } from '../../platform/context';
import type { AuctionQueryContext } from '../context';
import type { LoadedAuction } from '../engine/loadAuction';

const sumOver = (
  auctions: readonly LoadedAuction[],
  getValue: (state: LiveAuctionState) => number,
): number => auctions.reduce((total, { state }) => total + getValue(state), 0);

const getUnfinishedOrdersSatang = (
  { store }: QueryContext,
  buyerId: string,
): number =>
  store.getCached<{ total: number }>(
    'orders',
    `SELECT total(total_satang) AS total FROM orders
     WHERE buyer_id = ? AND state IN ('awaiting_delivery', 'late', 'delivered', 'disputed')`,
    buyerId,
  )?.total ?? 0;

/** Counts automatic bids at their maximums, so it goes to the buyer and to nobody else. */
export function getHeadroomSatang(
  context: AuctionQueryContext,
  buyerId: string,
  limitSatang: number,
): number {
  const auctionsSatang = sumOver(
    context.engine.listAuctionsOf(buyerId),
    state => getExposureSatang(state, buyerId),
  );
  return Math.max(
    0,
    limitSatang - auctionsSatang - getUnfinishedOrdersSatang(context, buyerId),
  );
}

/** For admins. It counts placed bids only, so no live maximum can be worked out from it. */
export const getVisibleExposure = (
  context: AuctionQueryContext,
  buyerId: string,
): { bidsSatang: number; ordersSatang: number } => ({
  bidsSatang: sumOver(context.engine.listAuctionsOf(buyerId), state =>
    getBidExposureSatang(state, buyerId),
  ),
  ordersSatang: getUnfinishedOrdersSatang(context, buyerId),
});

function getLimitTotals(
  context: AuctionQueryContext,
  buyerId: string,
): Pick<BidTotals, 'limitTHB' | 'headroomTHB'> {
  const limitSatang =
    context.store.getCached<{ limit_satang: number | null }>(
      'buyer_profiles',
      'SELECT limit_satang FROM buyer_profiles WHERE user_id = ?',
      buyerId,
    )?.limit_satang ?? null;
  if (limitSatang === null) return { limitTHB: null, headroomTHB: null };
  return {
    limitTHB: satangToBaht(limitSatang),
    headroomTHB: satangToBaht(getHeadroomSatang(context, buyerId, limitSatang)),
  };
}

export function getBidTotals(
  context: AuctionQueryContext,
  buyerId: string,
): BidTotals {
  const auctions = context.engine.listAuctionsOf(buyerId);
  const dryAuctions = auctions.filter(({ lot }) => lot.weightBasis === 'dry');
  const autoBidAuctions = auctions.filter(({ state }) =>
    state.autoBids.has(buyerId),
  );
  const positions = auctions.flatMap(
    ({ state }) => getPosition(state, buyerId) ?? [],
  );
  const getKg = (state: LiveAuctionState): number =>
    getWinningKg(state, buyerId);
  const getSatang = (state: LiveAuctionState): number =>
    getExposureSatang(state, buyerId);
  return {
    auctionCount: positions.filter(({ winningT }) => winningT > 0).length,
    askedT: kgToTonnes(
      positions.reduce((kg, { askedT }) => kg + tonnesToKg(askedT), 0),
    ),
    winningT: kgToTonnes(sumOver(auctions, getKg)),
    winningDryT: kgToTonnes(sumOver(dryAuctions, getKg)),
    winningTHB: satangToBaht(
      positions.reduce(
        (satang, { winningTHB }) => satang + bahtToSatang(winningTHB),
        0,
      ),
    ),
    autoBidCount: autoBidAuctions.length,
    autoBidsTHB: satangToBaht(sumOver(autoBidAuctions, getSatang)),
    mostOwedTHB: satangToBaht(sumOver(auctions, getSatang)),
    ...getLimitTotals(context, buyerId),
  };
}
