import { Floor } from '../floor';

export type AuctionReader = Pick<AuctionEngine, 'states'>;

/** Owns the cached state of live auctions. */
export class AuctionEngine {
  readonly states = new Map<string, Floor>();
}
