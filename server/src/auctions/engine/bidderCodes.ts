import { randomInt } from 'node:crypto';
import type { Store } from '../../platform/database/store';

// Without vowels and look-alikes, a code spells no word and is easy to read out.
const CODE_ALPHABET = '23456789BCDFGHJKMNPQRTVWXY';
const CODE_LENGTH = 4;

const createRandomCode = (): string =>
  Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');

/** Drawn at random on a buyer's first bid in an auction, so it says nothing about them. */
export function assignBidderCode(
  store: Store,
  auctionId: string,
  buyerId: string,
  nowMs: number,
): string {
  const code = createRandomCode();
  const isFree = store.run(
    `INSERT INTO bidders (auction_id, buyer_id, code, joined_at) VALUES (?, ?, ?, ?)
     ON CONFLICT (auction_id, code) DO NOTHING`,
    auctionId,
    buyerId,
    code,
    nowMs,
  );
  return isFree ? code : assignBidderCode(store, auctionId, buyerId, nowMs);
}
