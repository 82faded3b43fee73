import type { OfferEditInput } from '@kwian/core/contract/offers/offers';
import { offerRefusals } from '@kwian/core/contract/refusals/offers';
import { bangkokDay } from '@kwian/core/format/time';
import { getVolumeRefusal } from '@kwian/core/rules/offers/offers';
import type { AuctionContext } from '../auctions/context';
import { toSaleTerms, type AuctionRow } from '../auctions/queries/reading';
import { reviseAuction } from '../auctions/terms';
import type { Seller } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { findUnopenedAuction, finishChange } from './change';
import {
  getOfferValues,
  hasLotChanged,
  saveEvidence,
  saveLot,
  type OfferValues,
} from './lots';
import { getOfferRecord } from './offerRecord';
import { getOpeningMs } from './publish';
import {
  notifyCalledOff,
  notifyLotAnnounced,
} from './publishing/announcements';
import { recordCommitment } from './publishing/commitments';
import { saveLastSaleTerms } from './publishing/lastSaleTerms';
import {
  getReviewedSymbol,
  toAuctionTerms,
  toLotTerms,
} from './publishing/lotTerms';
import { mergeTerms } from './publishing/mergeTerms';

function checkRunEdit(
  run: AuctionRow,
  { symbolId, startsAt }: OfferValues,
): void {
  if (symbolId !== run.symbol_id) throw offerRefusals.run_is_fixed('symbolId');
  if (bangkokDay(startsAt) !== bangkokDay(run.starts_at)) {
    throw offerRefusals.run_is_fixed('startsAt');
  }
}

/** Unsold tonnes keep their goods and their count, and a retired symbol takes no more tonnes. */
function checkGoodsEdit(
  context: QueryContext,
  row: AuctionRow,
  values: OfferValues,
): void {
  const record = getOfferRecord(context, row);
  if (values.symbolId !== row.symbol_id) {
    if (record.reoffersAuctionId) throw offerRefusals.not_same_goods();
    return;
  }
  const refusal = getVolumeRefusal(values.volumeT, record);
  if (refusal) throw refusal;
}

export function editOffer(
  context: AuctionContext,
  seller: Seller,
  auctionId: string,
  input: OfferEditInput,
): AuctionRow {
  return context.store.transaction(() => {
    const row = findUnopenedAuction(context, seller, auctionId);
    const symbol = getReviewedSymbol(context, input, row.symbol_id);
    const current = getOfferValues(context, row);
    const values = mergeTerms<OfferValues>(context, {
      subjectId: auctionId,
      revision: input.revision,
      current,
      edited: {
        ...toLotTerms(input, symbol, current),
        symbolId: symbol.id,
        startsAt: getOpeningMs(context, input),
        photoUrls: input.photoUrls ?? [],
        measurements: input.measurements ?? [],
      },
    });
    if (row.schedule_id) checkRunEdit(row, values);
    checkGoodsEdit(context, row, values);
    const hasOtherGoods = symbol.id !== row.symbol_id;
    if (hasOtherGoods) notifyCalledOff(context, row);

    saveLot(context, auctionId, recordCommitment(context, seller), values);
    saveEvidence(context, seller, { auctionId, symbol }, values);
    reviseAuction(
      context,
      auctionId,
      toAuctionTerms(symbol, values, values.startsAt),
      {
        hasLotChanged: hasLotChanged(context, auctionId, current),
      },
    );
    saveLastSaleTerms(context, seller, {
      symbol,
      terms: values,
      previousTerms: toSaleTerms(row),
    });

    const edited = finishChange(context, row);
    if (hasOtherGoods) notifyLotAnnounced(context, edited);
    return edited;
  });
}
