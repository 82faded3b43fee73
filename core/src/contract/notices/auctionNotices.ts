import { z } from 'zod';
import { holdCause } from '../auctions/incidents';
import { instant } from '../common/fields';
import { defineNotice, lotFactsSchema } from './defineNotice';

const lot = lotFactsSchema.shape;
const position = { ...lot, keptT: z.number(), qtyT: z.number() };

/** `refId` is the auction. */
export const auctionNoticeSchemas = [
  defineNotice('starting', { ...lot, startsAt: instant, volumeT: z.number() }),
  defineNotice('outbid', { ...position, highBidTHB: z.number() }),
  defineNotice('winning_again', position),
  defineNotice('maximum_passed', position),
  // The cooperative edited the announced lot.
  defineNotice('auto_bid_ended', lot),
  defineNotice('bid_voided', {
    ...lot,
    qtyT: z.number(),
    priceTHB: z.number(),
  }),
  defineNotice('auction_postponed', { ...lot, endsAt: instant }),
  defineNotice('auction_held', { ...lot, cause: holdCause }),
  defineNotice('auction_resumed', { ...lot, endsAt: instant }),
  defineNotice('lost', lot),
  defineNotice('auction_cancelled', lot),
  defineNotice('auction_missed', lot),
  defineNotice('auction_result', {
    ...lot,
    soldT: z.number(),
    volumeT: z.number(),
  }),
] as const;
export type AuctionNotice = z.output<(typeof auctionNoticeSchemas)[number]>;
