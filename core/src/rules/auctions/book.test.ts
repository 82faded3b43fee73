import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Refusal } from '../../contract/common/refusal';
import { allocate, valueSatang, type Fill, type RankedBid } from './allocation';
import { judgeBid, lowestPriceToWin } from './bidding';
import { Book } from './book';

const TERMS = { minBidKg: 1000, minPriceTHB: 15_000, tickTHB: 3 };

// Round quantities make exact fits likely, and small steps make ties likely.
const kilograms = (mostT: number) =>
  fc.oneof(
    fc.integer({ min: 1, max: mostT }).map(tonnes => tonnes * 1000),
    fc.integer({ min: 1000, max: mostT * 1000 }),
  );

const auctions = fc.record({
  volumeKg: kilograms(24),
  moves: fc.array(
    fc.record({
      qtyKg: kilograms(8),
      overHighTHB: fc.integer({ min: -5, max: 5 }),
      raisesNth: fc.option(fc.nat(), { freq: 2 }),
    }),
    { minLength: 10, maxLength: 30 },
  ),
});

const filledKg = (fills: Fill[], { seq }: RankedBid) =>
  fills.find(({ bid }) => bid.seq === seq)?.filledKg ?? 0;

/** Each bid as the book takes it, beside whole allocations of the lot with and without it. */
const steps = fc
  .sample(auctions, { seed: 2027, numRuns: 300 })
  .flatMap(({ volumeKg, moves }) => {
    let book = new Book(volumeKg);
    let standing: RankedBid[] = [];
    return moves.map(({ qtyKg, overHighTHB, raisesNth }, index) => {
      const priceTHB = (book.highBidTHB ?? TERMS.minPriceTHB) + overHighTHB;
      const bid = { seq: index + 1, priceTHB, qtyKg };
      const raises =
        raisesNth === null ? undefined : standing[raisesNth % standing.length];
      const others = standing.filter(other => other !== raises);
      const before = allocate(standing, volumeKg);
      const after = allocate([...others, bid], volumeKg);
      const judgedAt = (price: number) =>
        judgeBid(TERMS, book, { qtyKg, raises, priceTHB: price });
      const lowestTHB = lowestPriceToWin(TERMS, book, qtyKg, raises);
      const step = {
        volumeKg,
        bid,
        raises,
        others,
        before,
        after,
        verdict: judgedAt(priceTHB),
        atLowest: judgedAt(lowestTHB),
        belowLowest: judgedAt(lowestTHB - 1),
      };
      const isAccepted = !(step.verdict instanceof Refusal);
      if (isAccepted) standing = [...others, bid];
      const previous = book;
      if (isAccepted) book = book.replaceBids(raises ? [raises] : [], [bid]);
      const losses = book
        .getBidsBetweenMargins(previous)
        .filter(other => other !== bid)
        .map(other => ({
          bid: other,
          lostKg: previous.fillKg(other) - book.fillKg(other),
        }))
        .filter(({ lostKg }) => lostKg > 0);
      const { coveredKg, proceedsSatang } = book;
      return {
        ...step,
        isAccepted,
        losses,
        coveredKg,
        proceedsSatang,
        fills: book.fills(),
      };
    });
  });

type Step = (typeof steps)[number];
const accepted = steps.filter(step => step.isAccepted);

const lossesIn = ({ others, before, after }: Step) =>
  others
    .map(bid => ({ bid, lostKg: filledKg(before, bid) - filledKg(after, bid) }))
    .filter(({ lostKg }) => lostKg !== 0);

/** The rules as they are worded, at the cost of allocating everything twice. */
function verdictByTheLetter(step: Step) {
  const { bid, raises, before, after, volumeKg } = step;
  if (bid.qtyKg > volumeKg) return 'quantity_out_of_range';
  if (bid.priceTHB < TERMS.minPriceTHB) return 'below_minimum';
  if (raises && bid.priceTHB <= raises.priceTHB) return 'invalid_raise';
  if (raises && bid.qtyKg < filledKg(before, raises)) return 'invalid_raise';
  const highTHB = Math.max(...before.map(fill => fill.bid.priceTHB));
  const displaces = lossesIn(step).some(({ lostKg }) => lostKg > 0);
  if (displaces && bid.priceTHB < highTHB + TERMS.tickTHB)
    return 'price_too_low';
  return filledKg(after, bid) || 'price_too_low';
}

test('the sample reaches every kind of outcome', () => {
  const refusals = steps
    .map(verdictByTheLetter)
    .filter(v => typeof v === 'string');
  expect(new Set(refusals).size).toBe(4);
  for (const happens of [
    (step: Step) => step.raises !== undefined,
    (step: Step) => step.verdict !== step.bid.qtyKg,
    (step: Step) => step.losses.length > 1,
  ]) {
    expect(accepted.filter(happens).length).toBeGreaterThan(30);
  }
});

test('a bid is judged as the rules are worded', () => {
  for (const step of steps) {
    const { verdict } = step;
    expect(verdict instanceof Refusal ? verdict.code : verdict).toBe(
      verdictByTheLetter(step),
    );
  }
});

test('the book equals a full allocation of the standing bids', () => {
  for (const step of accepted) {
    expect(step.fills).toEqual(step.after);
    expect(step.proceedsSatang).toBe(valueSatang(step.after));
    expect(step.losses.sort((a, b) => a.bid.seq - b.bid.seq)).toEqual(
      lossesIn(step),
    );
  }
});

test('no lot is oversold, and none is left unsold while a bid wants it', () => {
  for (const { fills, coveredKg, volumeKg, others, bid } of accepted) {
    const askedKg = others.reduce((kg, other) => kg + other.qtyKg, bid.qtyKg);
    expect(fills.reduce((kg, fill) => kg + fill.filledKg, 0)).toBe(coveredKg);
    expect(coveredKg).toBe(Math.min(volumeKg, askedKg));
  }
});

test('no bid gets anything while a higher or equal and earlier one goes short', () => {
  for (const { fills, others, bid } of accepted) {
    const short = [...others, bid].filter(b => filledKg(fills, b) < b.qtyKg);
    const jumpers = fills.filter(({ bid: served }) =>
      short.some(
        ({ priceTHB, seq }) =>
          priceTHB > served.priceTHB ||
          (priceTHB === served.priceTHB && seq < served.seq),
      ),
    );
    expect(jumpers).toEqual([]);
  }
});

test("no accepted bid lowers the seller's proceeds", () => {
  for (const { proceedsSatang, before } of accepted) {
    expect(proceedsSatang).toBeGreaterThanOrEqual(valueSatang(before));
  }
});

test('the lowest winning price wins the whole quantity, and a baht less does not', () => {
  for (const { bid, atLowest, belowLowest } of accepted) {
    expect(atLowest).toBe(bid.qtyKg);
    expect(belowLowest).not.toBe(bid.qtyKg);
  }
});
