import type { Lot } from '@kwian/core/contract/auctions/lot';
import type { SaleTerms } from '@kwian/core/contract/auctions/saleTerms';
import { issueMessages } from '@kwian/core/contract/common/issues';
import { SMALLEST_LOT_T } from '@kwian/core/contract/offers/offerTerms';
import { symbolRefusals } from '@kwian/core/contract/refusals/symbols';
import type { Measurement } from '@kwian/core/contract/symbols/definition';
import type { ListedSymbol } from '@kwian/core/contract/symbols/symbols';
import type { Language } from '@kwian/core/language';
import { resolveSaleTerms } from '@kwian/core/rules/offers/saleTerms';
import {
  createLotSchema,
  createPriceSchema,
  createTimingSchema,
  measuredAgainst,
  type LotTerms,
  type Timing,
} from './answers';
import type { OfferDraft, Purpose } from './offerDraft';

export interface OfferTerms extends SaleTerms {
  symbolId: string;
  volumeT: number;
  minBidT: number;
  minPriceTHB: number;
  tickTHB: number;
}

/** A draft that is fit to publish. The review shows exactly this, and this is what is sent. */
export interface Offer {
  symbol: ListedSymbol;
  terms: OfferTerms;
  lot: Lot;
  timing: Timing;
}

export type OfferPart = 'symbol' | 'lot' | 'price' | 'timing';

export interface OfferFault {
  part: OfferPart;
  message: string;
}

const toLot = ({ photoUrls, measured, cropYear, note }: LotTerms): Lot => ({
  photoUrls,
  measurements: measured.filter(
    (each): each is Measurement => each.value !== undefined,
  ),
  cropYear: cropYear ?? null,
  note: note ?? null,
});

const isAnnouncedUnder = (purpose: Purpose, symbolId: string): boolean =>
  (purpose.kind === 'auction' || purpose.kind === 'run') &&
  purpose.originalSymbolId === symbolId;

/** Answers that were sound can go bad while a draft waits: time passes, and symbols are revised or retired. */
export function readOffer(
  draft: OfferDraft,
  symbol: ListedSymbol,
  nowMs: number,
  language: Language,
): Offer | OfferFault {
  if (symbol.retiredAt && !isAnnouncedUnder(draft.purpose, symbol.id))
    return {
      part: 'symbol',
      message: symbolRefusals.symbol_retired(symbol.code).reason[language],
    };

  const worded = { error: issueMessages(language) };
  const faultIn = (
    part: OfferPart,
    { issues }: { issues: { message: string }[] },
  ): OfferFault => ({
    part,
    message: [...new Set(issues.map(issue => issue.message))].join('\n'),
  });
  const lot = createLotSchema(symbol.limits, draft.volumeLimit).safeParse(
    measuredAgainst(symbol.limits, draft.lot),
    worded,
  );
  if (!lot.success) return faultIn('lot', lot.error);
  const price = createPriceSchema(symbol.lastPriceTHB).safeParse(
    draft.price,
    worded,
  );
  if (!price.success) return faultIn('price', price.error);
  const timing = createTimingSchema(nowMs).safeParse(draft.timing, worded);
  if (!timing.success) return faultIn('timing', timing.error);

  const { volumeT, minBidT = SMALLEST_LOT_T } = lot.data;
  const { minPriceTHB, tickTHB } = price.data;
  const saleTerms = resolveSaleTerms(price.data, symbol);
  return {
    symbol,
    terms: {
      ...saleTerms,
      symbolId: symbol.id,
      volumeT,
      minBidT,
      minPriceTHB,
      tickTHB,
    },
    lot: toLot(lot.data),
    timing: timing.data,
  };
}
