import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Lot } from '@kwian/core/contract/auctions/lot';
import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import type { Commodity } from '@kwian/core/contract/common/fields';
import type { OfferRecord } from '@kwian/core/contract/offers/offers';
import type {
  Schedule,
  ScheduleDetail,
} from '@kwian/core/contract/offers/schedules';
import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import { bangkokDay, formatBangkok } from '@kwian/core/format/time';
import {
  durationMinOf,
  type VolumeLimit,
} from '@kwian/core/rules/offers/offers';
import { pickSaleTerms } from '@kwian/core/rules/offers/saleTerms';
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
      /** The edited auction offers another's unsold tonnes. */
      isReoffer?: boolean;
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
  /** What an unanswered attempt published, before this draft was changed. */
  earlierPublicationId?: string;
  /** It copies a past lot, and so opens at its review. */
  isRepeat?: boolean;
  volumeLimit?: VolumeLimit;
  /** Of the published offer that an edit is based on. */
  revision?: number;
}

const USUAL_DURATION_MIN = 30;

export const createBlankDraft = (): OfferDraft => ({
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

type Offered = SaleTerms &
  Pick<
    Schedule,
    | 'symbol'
    | 'volumeT'
    | 'minBidT'
    | 'minPriceTHB'
    | 'tickTHB'
    | 'cropYear'
    | 'note'
  >;

function createDraftFromTerms(offered: Offered): OfferDraft {
  const { symbol, volumeT, minBidT, minPriceTHB, tickTHB, cropYear, note } =
    offered;
  const blank = createBlankDraft();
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
    price: {
      ...pickSaleTerms(offered),
      minPriceTHB,
      tickTHB,
      confirmedTHB: minPriceTHB,
      confirmedTickTHB: tickTHB,
    },
  };
}

const addLotEvidence = (lot: Lot, answers: LotAnswers): LotAnswers => ({
  ...answers,
  photoUrls: lot.photoUrls,
  measured: lot.measurements,
});

export function createAuctionEditDraft({
  auction,
  lot,
  reoffersAuctionId,
  maxVolumeT,
  isSymbolRetired,
}: OfferRecord): OfferDraft {
  const draft = createDraftFromTerms({ ...auction, ...lot });
  return {
    ...draft,
    purpose: {
      kind: auction.scheduleId ? 'run' : 'auction',
      id: auction.id,
      originalSymbolId: auction.symbol.id,
      isReoffer: reoffersAuctionId !== null,
    },
    step: 'review',
    volumeLimit: { maxVolumeT, isSymbolRetired },
    lot: addLotEvidence(lot, draft.lot),
    timing: {
      ...draft.timing,
      when: 'once',
      day: bangkokDay(auction.startsAt),
      startTime: formatBangkok(auction.startsAt, 'time', 'en'),
      durationMin: durationMinOf(auction),
    },
  };
}

export function createScheduleEditDraft(schedule: ScheduleDetail): OfferDraft {
  const { id, recurrence, weekday, startTime, durationMin, skipsHolidays } =
    schedule;
  return {
    ...createDraftFromTerms(schedule),
    purpose: { kind: 'schedule', id, originalSymbolId: schedule.symbol.id },
    step: 'review',
    timing: {
      when: recurrence,
      day: '',
      weekday,
      startTime,
      durationMin,
      skipsHolidays,
    },
  };
}

/** A fresh lot on the terms of `auction`, ready to open now. Its photos and measurements were of other goods. */
export function createRepeatDraft(auction: AuctionDetail): OfferDraft {
  const draft = createDraftFromTerms({ ...auction, ...auction.lot });
  return {
    ...draft,
    step: 'review',
    isRepeat: true,
    timing: {
      ...draft.timing,
      when: 'now',
      durationMin: durationMinOf(auction),
    },
  };
}

/** Unsold tonnes are the very goods that were pictured and measured. */
export function createReofferDraft(
  auction: AuctionDetail,
  unsoldT: number,
): OfferDraft {
  const draft = createDraftFromTerms({
    ...auction,
    ...auction.lot,
    volumeT: unsoldT,
  });
  return {
    ...draft,
    purpose: {
      kind: 'unsold',
      id: auction.id,
      originalSymbolId: auction.symbol.id,
    },
    step: 'lot',
    volumeLimit: { maxVolumeT: unsoldT, isSymbolRetired: false },
    lot: addLotEvidence(auction.lot, draft.lot),
    timing: { ...draft.timing, durationMin: durationMinOf(auction) },
  };
}
