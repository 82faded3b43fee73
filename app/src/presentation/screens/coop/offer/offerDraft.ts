import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Commodity } from '@kwian/core/contract/common/fields';
import type {
  Schedule,
  ScheduleDetail,
} from '@kwian/core/contract/offers/schedules';
import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import { bangkokDay, formatBangkok } from '@kwian/core/format/time';
import { durationMinOf } from '@kwian/core/rules/offers/offers';
import { newIdempotencyKey } from '../../../hooks/api/newIdempotencyKey';
import type { DefinitionDraft } from '../../symbols/definition/definitionDraft';
import type { LotAnswers, PriceAnswers, TimingAnswers } from './answers';

export type OfferStep =
  'commodity' | 'symbol' | 'lot' | 'price' | 'timing' | 'review';

/** What publishing does. `id` is what it edits, or the auction that left the tonnes unsold. */
export type Purpose =
  | { kind: 'new' }
  | {
      kind: 'unsold' | 'auction' | 'run' | 'schedule';
      id: string;
      originalSymbolId: string;
    };

/** An offer as typed so far. Plain JSON, so that it can be saved. */
export interface OfferDraft {
  purpose: Purpose;
  step: OfferStep;
  /** The step was opened by an edit link, and leads back to the review. */
  isDetour: boolean;
  commodity: Commodity | null;
  /** In the version that the seller read. */
  symbol: SymbolSummary | null;
  /** A new symbol as typed so far. It outlasts a look back at the list of symbols. */
  definition: DefinitionDraft | null;
  isDefining: boolean;
  lot: LotAnswers;
  price: PriceAnswers;
  timing: Partial<TimingAnswers>;
  /** One for the life of the draft, so that no retry can publish it twice. */
  idempotencyKey: string;
  /** It was sent, and no answer came. */
  isUnanswered: boolean;
}

const USUAL_DURATION_MIN = 30;

export const blankOffer = (): OfferDraft => ({
  purpose: { kind: 'new' },
  step: 'commodity',
  isDetour: false,
  commodity: null,
  symbol: null,
  definition: null,
  isDefining: false,
  lot: {
    volumeT: '',
    minBidT: '',
    photoUrls: [],
    measured: [],
    cropYear: '',
    note: '',
  },
  price: { minPriceTHB: '', tickTHB: '', confirmedTHB: null },
  timing: {
    day: '',
    weekday: null,
    startTime: '',
    durationMin: USUAL_DURATION_MIN,
    skipsHolidays: true,
  },
  idempotencyKey: newIdempotencyKey(),
  isUnanswered: false,
});

export const isEdit = ({ kind }: Purpose): boolean =>
  kind !== 'new' && kind !== 'unsold';

type Offered = Pick<
  Schedule,
  | 'symbol'
  | 'volumeT'
  | 'minBidT'
  | 'minPriceTHB'
  | 'tickTHB'
  | 'cropYear'
  | 'note'
>;

function onTermsOf({
  symbol,
  volumeT,
  minBidT,
  minPriceTHB,
  tickTHB,
  cropYear,
  note,
}: Offered): OfferDraft {
  const blank = blankOffer();
  return {
    ...blank,
    commodity: symbol.commodity,
    symbol,
    lot: {
      ...blank.lot,
      volumeT,
      minBidT: Math.min(minBidT, volumeT),
      cropYear,
      note,
    },
    price: { minPriceTHB, tickTHB, confirmedTHB: minPriceTHB },
  };
}

const withEvidenceOf = (
  { lot }: AuctionDetail,
  answers: LotAnswers,
): LotAnswers => ({
  ...answers,
  photoUrls: lot.photoUrls,
  measured: lot.measurements,
});

export function editOfAuction(auction: AuctionDetail): OfferDraft {
  const draft = onTermsOf({ ...auction, ...auction.lot });
  return {
    ...draft,
    purpose: {
      kind: auction.scheduleId ? 'run' : 'auction',
      id: auction.id,
      originalSymbolId: auction.symbol.id,
    },
    step: 'review',
    lot: withEvidenceOf(auction, draft.lot),
    timing: {
      ...draft.timing,
      when: 'once',
      day: bangkokDay(auction.startsAt),
      startTime: formatBangkok(auction.startsAt, 'time', 'en'),
      durationMin: durationMinOf(auction),
    },
  };
}

export function editOfSchedule(schedule: ScheduleDetail): OfferDraft {
  const { id, recurrence, weekday, startTime, durationMin, skipsHolidays } =
    schedule;
  return {
    ...onTermsOf(schedule),
    purpose: { kind: 'schedule', id, originalSymbolId: schedule.symbol.id },
    step: 'review',
    timing: {
      when: recurrence,
      day: '',
      weekday,
      startTime,
      durationMin,
      skipsHolidays,
      spentDays: schedule.runs
        .filter(run => run.status !== 'scheduled')
        .map(run => bangkokDay(run.startsAt)),
    },
  };
}

/** Unsold tonnes are the very goods that were pictured and measured; a fresh lot is not. */
export function repeatOf(auction: AuctionDetail, unsoldT?: number): OfferDraft {
  const draft = onTermsOf({
    ...auction,
    ...auction.lot,
    volumeT: unsoldT ?? auction.volumeT,
  });
  return {
    ...draft,
    step: 'lot',
    timing: { ...draft.timing, durationMin: durationMinOf(auction) },
    ...(unsoldT !== undefined && {
      purpose: {
        kind: 'unsold',
        id: auction.id,
        originalSymbolId: auction.symbol.id,
      },
      lot: withEvidenceOf(auction, draft.lot),
    }),
  };
}
