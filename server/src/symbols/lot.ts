import type { Lot } from '@kwian/core/contract/auctions/lot';
import type { QueryContext } from '../platform/context';

interface LotRow {
  photo_urls: string;
  measurements: string;
  crop_year: string | null;
  note: string | null;
}

export function getLot(context: QueryContext, auctionId: string): Lot {
  const row = context.store.getCached<LotRow>(
    'lots',
    'SELECT * FROM lots WHERE auction_id = ?',
    auctionId,
  );
  return {
    photoUrls: JSON.parse(row?.photo_urls ?? '[]') as Lot['photoUrls'],
    measurements: JSON.parse(row?.measurements ?? '[]') as Lot['measurements'],
    cropYear: row?.crop_year ?? null,
    note: row?.note ?? null,
  };
}
