import { fillsOf, sum, type NaiveBid } from './naiveRules';

// Automatic bids, written the slow and obvious way. Nothing here may come from core.

export interface NaiveAutoBid<Buyer> {
  readonly buyer: Buyer;
  readonly maxPriceTHB: number;
  readonly qtyKg: number;
}

type OwnedBid<Buyer> = NaiveBid & { readonly buyer: Buyer };

interface NaiveTerms {
  readonly volumeKg: number;
  readonly minPriceTHB: number;
  readonly tickTHB: number;
  readonly outbidRule: string;
}

export function getNaiveEntryPrice(standing: NaiveBid[], terms: NaiveTerms) {
  const prices = [...fillsOf(standing, terms.volumeKg)]
    .filter(([, kg]) => kg > 0)
    .map(([bid]) => bid.priceTHB);
  if (prices.length === 0) return terms.minPriceTHB;
  return (
    (terms.outbidRule === 'lowest'
      ? Math.min(...prices)
      : Math.max(...prices)) + terms.tickTHB
  );
}

/**
 * Returns the new automatic bids, in order. `before` are the standing bids from before
 * `manualBid`, and `autoBids` are in the order in which they were set.
 */
export function resolveNaively<Buyer>(
  terms: NaiveTerms,
  before: OwnedBid<Buyer>[],
  autoBids: NaiveAutoBid<Buyer>[],
  manualBid?: OwnedBid<Buyer> & { raises?: NaiveBid },
) {
  type Moves = Map<NaiveAutoBid<Buyer>, OwnedBid<Buyer>>;
  const { volumeKg, minPriceTHB, tickTHB } = terms;
  const byPriority = autoBids.toSorted(
    (one, other) => other.maxPriceTHB - one.maxPriceTHB,
  );
  let olderBids = before.filter(bid => bid !== manualBid?.raises);
  let entryTHB = getNaiveEntryPrice(before, terms);

  const listStanding = (moves: Moves) => [
    ...olderBids.filter(
      bid => ![...moves.keys()].some(({ buyer }) => buyer === bid.buyer),
    ),
    ...byPriority.flatMap(autoBid => moves.get(autoBid) ?? []),
    ...(manualBid ? [manualBid] : []),
  ];
  const getWinningKg = (
    bids: OwnedBid<Buyer>[],
    { buyer }: NaiveAutoBid<Buyer>,
  ) =>
    sum(
      [...fillsOf(bids, volumeKg)].map(([bid, kg]) =>
        bid.buyer === buyer ? kg : 0,
      ),
    );
  const getOlderPrice = ({ buyer }: NaiveAutoBid<Buyer>) =>
    olderBids.find(bid => bid.buyer === buyer)?.priceTHB ?? 0;

  function takeFreeTonnes() {
    const moves: Moves = new Map();
    for (const autoBid of byPriority) {
      const { buyer, qtyKg, maxPriceTHB } = autoBid;
      const bids = listStanding(moves);
      const freeKg = volumeKg - sum(fillsOf(bids, volumeKg).values());
      const [winningKg, ownTHB] = [
        getWinningKg(bids, autoBid),
        getOlderPrice(autoBid),
      ];
      if (freeKg === 0 || winningKg >= qtyKg || ownTHB >= maxPriceTHB) continue;
      moves.set(
        autoBid,
        ownTHB
          ? {
              buyer,
              priceTHB: ownTHB + 1,
              qtyKg: Math.min(qtyKg, winningKg + freeKg),
            }
          : { buyer, priceTHB: minPriceTHB, qtyKg },
      );
    }
    return moves;
  }

  function runContest(freeMoves: Moves) {
    const bids = listStanding(freeMoves);
    const movable = byPriority.filter(
      ({ buyer, maxPriceTHB }) =>
        maxPriceTHB >= entryTHB &&
        bids.every(bid => bid.buyer !== buyer || bid.priceTHB < maxPriceTHB),
    );
    const addMoves = (
      movers: NaiveAutoBid<Buyer>[],
      getBid: (autoBid: NaiveAutoBid<Buyer>) => NaiveBid,
    ): Moves =>
      new Map([
        ...freeMoves,
        ...movers.map(
          each => [each, { buyer: each.buyer, ...getBid(each) }] as const,
        ),
      ]);
    const getTargetKg = (autoBid: NaiveAutoBid<Buyer>) =>
      getWinningKg(
        listStanding(
          addMoves([autoBid], ({ maxPriceTHB, qtyKg }) => ({
            priceTHB: maxPriceTHB,
            qtyKg,
          })),
        ),
        autoBid,
      );

    const contenders: NaiveAutoBid<Buyer>[] = [];
    let moves = freeMoves;
    for (;;) {
      const short = movable.filter(
        each =>
          !contenders.includes(each) &&
          10 * getWinningKg(listStanding(moves), each) < 9 * getTargetKg(each),
      );
      if (short.length === 0) return moves;
      contenders.push(...short);
      const onPaper = listStanding(
        addMoves(contenders, each => ({
          priceTHB: each.maxPriceTHB,
          qtyKg: getTargetKg(each),
        })),
      );
      const unfilled = [...fillsOf(onPaper, volumeKg)].filter(
        ([bid, kg]) => kg < bid.qtyKg,
      );
      const priceTHB = Math.max(
        entryTHB,
        ...unfilled.map(([bid]) => bid.priceTHB + tickTHB),
      );
      moves = addMoves(contenders, each => ({
        priceTHB: Math.min(
          each.maxPriceTHB,
          Math.max(priceTHB, getOlderPrice(each) + 1),
        ),
        qtyKg: each.qtyKg,
      }));
    }
  }

  for (;;) {
    const moves = runContest(takeFreeTonnes());
    if (moves.size === 0) return olderBids.filter(bid => !before.includes(bid));
    const bids = listStanding(moves);
    entryTHB = getNaiveEntryPrice(bids, terms);
    olderBids = bids.filter(bid => bid !== manualBid);
  }
}
