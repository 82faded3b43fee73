import { fillKg } from '../allocation';
import { getEntryPrice } from '../bidding';
import type { Book } from '../book';
import type { CommandInputs } from './commands';
import {
  getStandingBids,
  type ActiveAutoBid,
  type LiveAuctionState,
  type NewBid,
  type StandingBid,
} from './state';

/** An automatic bid does not pay more on all its tonnes to regain the last tenth. */
const SATISFIED_PERCENT = 90;

const isShortOf = (winningKg: number, targetKg: number): boolean =>
  winningKg * 100 < targetKg * SATISFIED_PERCENT;

const compareByPriority = (a: ActiveAutoBid, b: ActiveAutoBid): number =>
  b.maxPriceTHB - a.maxPriceTHB || a.setOrder - b.setOrder;

/** An automatic bid during one pass. */
interface Candidate {
  readonly autoBid: ActiveAutoBid;
  /** Ranks its bid of this pass: by priority, and after every earlier bid. */
  readonly seq: number;
  standing: StandingBid | undefined;
}

interface Contender {
  readonly candidate: Candidate;
  readonly targetKg: number;
}

const createBid = (
  { autoBid, seq }: Candidate,
  priceTHB: number,
  qtyKg: number,
): StandingBid => ({
  seq,
  priceTHB,
  qtyKg,
  buyerId: autoBid.buyerId,
});

const getStandingPrice = ({ standing }: Candidate): number =>
  standing?.priceTHB ?? 0;

const canRaise = (candidate: Candidate): boolean =>
  candidate.autoBid.maxPriceTHB > getStandingPrice(candidate);

function createMove(candidate: Candidate, priceTHB: number): StandingBid {
  const { maxPriceTHB, qtyKg } = candidate.autoBid;
  // Its bid for free tonnes in this pass is already a raise, and will not be recorded.
  const stepTHB = candidate.standing?.seq === candidate.seq ? 0 : 1;
  const raisedTHB = Math.max(priceTHB, getStandingPrice(candidate) + stepTHB);
  return createBid(candidate, Math.min(raisedTHB, maxPriceTHB), qtyKg);
}

const replaceContenders = (
  book: Book<StandingBid>,
  contenders: readonly Contender[],
  getBid: (contender: Contender) => StandingBid,
): Book<StandingBid> =>
  book.replaceBids(
    contenders.flatMap(({ candidate }) => candidate.standing ?? []),
    contenders.map(getBid),
  );

/** The working copy of one call of `resolveAutoBids`. docs/auction-rules.md gives the steps. */
class Resolution {
  /** Each buyer's latest automatic bid. */
  readonly moves = new Map<string, StandingBid>();
  private lastSeq: number;

  constructor(
    private readonly state: LiveAuctionState,
    private book: Book<StandingBid>,
    private readonly canBid: CommandInputs['canBid'],
  ) {
    this.lastSeq = state.seq;
  }

  runPasses(): void {
    let entryBook = this.state.book;
    for (;;) {
      const bookBefore = this.book;
      const entryTHB = getEntryPrice(this.state.terms, entryBook);
      const candidates = this.listCandidates(entryTHB);
      for (const candidate of candidates) this.takeFreeTonnes(candidate);
      this.runContest(candidates, entryTHB);
      if (this.book === bookBefore) return;
      entryBook = this.book;
    }
  }

  /** In priority order. In a covered lot, a maximum under the entry price can do nothing. */
  private listCandidates(entryTHB: number): Candidate[] {
    const lowestUsefulTHB = this.book.freeKg > 0 ? 0 : entryTHB;
    return [...this.state.autoBids.values()]
      .filter(autoBid => autoBid.maxPriceTHB >= lowestUsefulTHB)
      .sort(compareByPriority)
      .map(autoBid => ({
        autoBid,
        seq: ++this.lastSeq,
        standing:
          this.moves.get(autoBid.buyerId) ??
          getStandingBids(this.state, autoBid.buyerId)[0],
      }));
  }

  private takeFreeTonnes(candidate: Candidate): void {
    const { autoBid, standing } = candidate;
    const { freeKg } = this.book;
    if (freeKg === 0 || !canRaise(candidate)) return;
    const winningKg = this.book.fillKg(standing);
    if (winningKg >= autoBid.qtyKg || !this.canBid(autoBid.buyerId)) return;
    const bid = standing
      ? createBid(
          candidate,
          standing.priceTHB + 1,
          Math.min(autoBid.qtyKg, winningKg + freeKg),
        )
      : createBid(candidate, this.state.terms.minPriceTHB, autoBid.qtyKg);
    this.book = this.book.replaceBids(standing ? [standing] : [], [bid]);
    this.moves.set(bid.buyerId, bid);
    candidate.standing = bid;
  }

  /** Adds contenders until their moves leave nobody else who can move short of their target. */
  private runContest(candidates: readonly Candidate[], entryTHB: number): void {
    const idle = new Set(
      candidates.filter(
        each => each.autoBid.maxPriceTHB >= entryTHB && canRaise(each),
      ),
    );
    const contenders: Contender[] = [];
    let [bookAtMaximums, bookAfterMoves] = [this.book, this.book];
    let priceTHB = 0;
    for (;;) {
      const joiners = this.findContenders(idle, bookAfterMoves);
      if (joiners.length === 0) break;
      for (const { candidate } of joiners) idle.delete(candidate);
      contenders.push(...joiners);

      bookAtMaximums = replaceContenders(
        bookAtMaximums,
        joiners,
        ({ candidate, targetKg }) =>
          createBid(candidate, candidate.autoBid.maxPriceTHB, targetKg),
      );
      const previousTHB = priceTHB;
      priceTHB = this.getContestPrice(bookAtMaximums, entryTHB);
      const getMove = ({ candidate }: Contender): StandingBid =>
        createMove(candidate, priceTHB);
      // At an unchanged price, the earlier contenders' moves are unchanged too.
      bookAfterMoves =
        priceTHB === previousTHB
          ? replaceContenders(bookAfterMoves, joiners, getMove)
          : replaceContenders(this.book, contenders, getMove);
    }
    this.book = bookAfterMoves;
    for (const { candidate } of contenders) {
      this.moves.set(
        candidate.autoBid.buyerId,
        createMove(candidate, priceTHB),
      );
    }
  }

  /** The candidates that `book` leaves short of their targets. */
  private findContenders(
    candidates: Iterable<Candidate>,
    book: Book<StandingBid>,
  ): Contender[] {
    const { margin } = book;
    const contenders: Contender[] = [];
    for (const candidate of candidates) {
      const { autoBid, seq, standing } = candidate;
      const winningKg = standing ? fillKg(standing, margin) : 0;
      if (!isShortOf(winningKg, autoBid.qtyKg)) continue;
      const availableKg = this.book.getKgAvailableAt({
        seq,
        priceTHB: autoBid.maxPriceTHB,
      });
      const targetKg = Math.min(autoBid.qtyKg, availableKg);
      if (isShortOf(winningKg, targetKg) && this.canBid(autoBid.buyerId)) {
        contenders.push({ candidate, targetKg });
      }
    }
    return contenders;
  }

  private getContestPrice(
    { runnerUp }: Book<StandingBid>,
    entryTHB: number,
  ): number {
    return runnerUp
      ? Math.max(entryTHB, runnerUp.priceTHB + this.state.terms.tickTHB)
      : entryTHB;
  }
}

/**
 * The final bid of each buyer whose automatic bid moves, in the order in which to number them.
 * `manualBid` has been accepted but is not in `state` yet; it ranks after them at equal prices.
 */
export function resolveAutoBids(
  state: LiveAuctionState,
  canBid: CommandInputs['canBid'],
  manualBid?: NewBid,
): NewBid[] {
  if (state.autoBids.size === 0) return [];
  const book = manualBid
    ? state.book.replaceBids(manualBid.replaces ? [manualBid.replaces] : [], [
        {
          seq: Number.MAX_SAFE_INTEGER,
          priceTHB: manualBid.priceTHB,
          qtyKg: manualBid.qtyKg,
          buyerId: manualBid.buyerId,
        },
      ])
    : state.book;
  const resolution = new Resolution(state, book, canBid);
  resolution.runPasses();
  return [...resolution.moves.values()]
    .sort((a, b) => a.seq - b.seq)
    .map(({ buyerId, priceTHB, qtyKg }) => ({
      buyerId,
      priceTHB,
      qtyKg,
      replaces: getStandingBids(state, buyerId)[0],
    }));
}
