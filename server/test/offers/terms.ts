import type { Auction } from '@kwian/core/contract/auctions/auctions';
import {
  symbolRoutes,
  type SymbolDetail,
} from '@kwian/core/contract/symbols/symbols';
import type { Client } from '../support/client';

let serial = 0;

export const paddy = (grade: string, maxMoisture = 15) => ({
  commodity: 'rice' as const,
  form: 'paddy' as const,
  grade,
  name: { th: `ข้าวเปลือก ${grade}`, en: `Paddy ${grade}` },
  limits: [{ parameter: 'moisture', max: maxMoisture }],
  packaging: [{ kind: 'bulk' as const }],
  weightBasis: 'as_weighed' as const,
  deliveryTerms: 'collected' as const,
});

/** A symbol that no other test revises or retires: paddy of at most 15% moisture. */
export const ownSymbol = (seller: Client): Promise<SymbolDetail> =>
  seller.call(symbolRoutes.create, { body: paddy(`Lot ${++serial}`) });

export const termsFor = (symbolId: string) => ({
  symbolId,
  volumeT: 50,
  minPriceTHB: 15_000,
  tickTHB: 100,
  durationMin: 30,
  commitsToDelivery: true,
});

export const at = ({ id }: { id: string }) => ({ params: { id } });

/** The input of an edit that changes only `changes`. */
export const editOf = (auction: Auction, changes: object = {}) => ({
  ...at(auction),
  body: {
    ...termsFor(auction.symbolId),
    startsAt: auction.startsAt,
    ...changes,
  },
});
