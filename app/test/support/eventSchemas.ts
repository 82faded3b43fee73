import {
  auctionResultSchema,
  auctionSchema,
} from '@kwian/core/contract/auctions/auctions';
import { publicBidSchema } from '@kwian/core/contract/auctions/bids';
import { id } from '@kwian/core/contract/common/fields';
import { AREAS } from '@kwian/core/contract/common/route';
import { notificationSchema } from '@kwian/core/contract/services/notifications';
import { z } from 'zod';
import type { LiveEvents } from '../../src/domain/realtime';

const sequenced = z.object({ auctionId: id, seq: z.number().int() });
const { shape: auction } = auctionSchema;

/** Each event's payload, put together from the contract's schemas and typed by its events. */
export const eventSchemas: {
  [Name in keyof LiveEvents]: z.ZodType<LiveEvents[Name]>;
} = {
  'bid:new': sequenced.extend({
    ...publicBidSchema.shape,
    replacesSeq: z.number().int().nullable(),
  }),
  'auction:extended': sequenced.extend({
    endsAt: auction.endsAt,
    extensions: auction.extensions,
  }),
  'auction:closed': sequenced.extend({ result: auctionResultSchema }),
  'auction:changed': sequenced,
  'market:quotes': z.array(
    sequenced.extend({
      status: auction.status,
      endsAt: auction.endsAt,
      extensions: auction.extensions,
      highBidTHB: auction.highBidTHB,
      coveredT: auction.coveredT,
      bidCount: auction.bidCount,
      proceedsTHB: auction.proceedsTHB,
      result: auction.result,
    }),
  ),
  'notification:new': notificationSchema,
  'data:changed': z.object({
    areas: z.array(z.enum(AREAS)),
    ids: z.partialRecord(z.enum(AREAS), z.array(id)).optional(),
  }),
};
