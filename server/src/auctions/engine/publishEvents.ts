import assert from 'node:assert';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type {
  AuctionUpdate,
  PriceUpdate,
  Quote,
} from '@kwian/core/contract/events';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import { getEntryPrice } from '@kwian/core/rules/auctions/bidding';
import type { EngineEvent } from '@kwian/core/rules/auctions/engine/events';
import { isMaximumPassed } from '@kwian/core/rules/auctions/engine/positionEvents';
import {
  getParticipantIds,
  type LiveAuctionState,
} from '@kwian/core/rules/auctions/engine/state';
import { kgToTonnes, satangToBaht } from '@kwian/core/rules/common/money';
import type { CommandContext } from '../../platform/context';
import {
  audienceRoom,
  COMPACT_MARKET_ROOM,
  MARKET_ROOM,
} from '../../platform/realtime/rooms';
import type { AuctionQueryContext } from '../context';
import { getBidTotals } from '../queries/exposure';
import { listIncidents } from '../queries/incidents';
import { getPositionUpdate } from '../queries/positions';
import {
  getCurrentRow,
  toAuction,
  toQuote,
  toResult,
  type AuctionRow,
} from '../queries/reading';
import type { LoadedAuction } from './loadAuction';

type PublishContext = CommandContext & AuctionQueryContext;

const toUpdate = (row: AuctionRow): AuctionUpdate => ({
  status: row.status,
  endsAt: toIso(row.ends_at),
  heldAt: toIsoOrNull(row.held_at),
});

function publishToRoom(
  { publisher, store }: PublishContext,
  { row, bidderCodes }: LoadedAuction,
  event: EngineEvent,
): void {
  const auctionId = row.id;
  switch (event.type) {
    case 'bid_placed': {
      const { seq, buyerId, priceTHB, qtyKg, createdAt, replacesSeq } =
        event.bid;
      const bidderCode = bidderCodes.get(buyerId);
      assert(bidderCode, 'A saved bid has a bidder code');
      return publisher.toAuction('bid:new', {
        auctionId,
        seq,
        bidderCode,
        priceTHB,
        qtyT: kgToTonnes(qtyKg),
        createdAt: toIso(createdAt),
        replacesSeq,
      });
    }
    case 'extended':
      return publisher.toAuction('auction:extended', {
        auctionId,
        seq: event.seq,
        endsAt: toIso(event.endsAt),
        extensions: event.extensions,
      });
    case 'closed':
      return publisher.toAuction('auction:closed', {
        auctionId,
        seq: event.seq,
        result: toResult(row),
      });
    case 'opened':
      return publisher.toAuction('auction:changed', {
        auctionId,
        seq: event.seq,
        update: toUpdate(row),
      });
    case 'incident': {
      const [incident] = listIncidents(store, auctionId, 1);
      // A void changes the book, which an update cannot describe.
      const update =
        event.kind === 'voided' ? undefined : { ...toUpdate(row), incident };
      return publisher.toAuction('auction:changed', {
        auctionId,
        seq: event.seq,
        update,
      });
    }
    case 'bids_withdrawn':
    case 'revised':
    case 'reinstated':
    case 'cancelled':
      return publisher.toAuction('auction:changed', {
        auctionId,
        seq: event.seq,
      });
    default:
      return;
  }
}

/** Sends an auction's whole row to everyone who may list it. */
export function publishListing(context: PublishContext, row: AuctionRow): void {
  const buildPayload = (auctionIds: string[]): Auction[] =>
    auctionIds.map(id => toAuction(context, getCurrentRow(context, id)));
  for (const audience of [
    'traders',
    { cooperativeId: row.cooperative_id },
  ] as const) {
    context.publisher.publishLatest(
      audienceRoom(audience),
      'market:auctions',
      row.id,
      buildPayload,
    );
  }
}

function publishQuote(
  context: PublishContext,
  row: AuctionRow,
  marketRooms = [MARKET_ROOM],
): void {
  const buildPayload = (auctionIds: string[]): Quote[] =>
    auctionIds.map(id => toQuote(getCurrentRow(context, id)));
  for (const room of [
    ...marketRooms,
    audienceRoom({ cooperativeId: row.cooperative_id }),
  ]) {
    context.publisher.publishLatest(
      room,
      'market:quotes',
      row.id,
      buildPayload,
    );
  }
}

const toPriceUpdate = (row: AuctionRow): PriceUpdate => [
  row.lot_number,
  row.seq,
  row.bid_count,
  row.high_bid_thb,
  row.margin_price_thb,
  kgToTonnes(row.covered_kg),
  satangToBaht(row.proceeds_satang),
];

function publishPrices(context: PublishContext, row: AuctionRow): void {
  publishQuote(context, row);
  context.publisher.publishLatest(
    COMPACT_MARKET_ROOM,
    'market:prices',
    row.id,
    auctionIds =>
      auctionIds.map(id => toPriceUpdate(getCurrentRow(context, id))),
  );
}

const LISTING_EVENTS = new Set<EngineEvent['type']>([
  'opened',
  'revised',
  'reinstated',
  'cancelled',
]);
const TIMING_EVENTS = new Set<EngineEvent['type']>([
  'extended',
  'incident',
  'closed',
]);

function getEventBuyerIds(
  { state }: LoadedAuction,
  event: EngineEvent,
): Iterable<string> {
  if ('buyerId' in event) return [event.buyerId];
  if ('bid' in event) return [event.bid.buyerId];
  if ('autoBid' in event) return [event.autoBid.buyerId];
  return getParticipantIds(state);
}

/** A maximum can become passed, or cease to be, without its owner's tonnes changing. */
function findCrossedMaximums(
  before: LiveAuctionState,
  after: LiveAuctionState,
): string[] {
  if (after.autoBids.size === 0) return [];
  const lowestEntryTHB = Math.min(
    getEntryPrice(before.terms, before.book),
    getEntryPrice(after.terms, after.book),
  );
  return [...after.autoBids.values()]
    .filter(
      autoBid =>
        autoBid.maxPriceTHB >= lowestEntryTHB &&
        isMaximumPassed(before, autoBid) !== isMaximumPassed(after, autoBid),
    )
    .map(autoBid => autoBid.buyerId);
}

/** Sends what follows from one command to the auction's room, the lists and its buyers. */
export function publishEvents(
  context: PublishContext,
  before: LiveAuctionState,
  auction: LoadedAuction,
  events: readonly EngineEvent[],
): void {
  const { row } = auction;
  const buyerIds = new Set(findCrossedMaximums(before, auction.state));
  for (const event of events) {
    publishToRoom(context, auction, event);
    for (const buyerId of getEventBuyerIds(auction, event))
      buyerIds.add(buyerId);
  }

  if (events.some(({ type }) => LISTING_EVENTS.has(type))) {
    publishListing(context, row);
    publishQuote(context, row);
  } else if (events.some(({ type }) => TIMING_EVENTS.has(type))) {
    publishQuote(context, row, [MARKET_ROOM, COMPACT_MARKET_ROOM]);
  } else if (row.seq !== before.seq) {
    publishPrices(context, row);
  }

  for (const userId of buyerIds) {
    context.publisher.publishLatest(
      audienceRoom({ userId }),
      'position:changed',
      row.id,
      auctionIds => ({
        positions: auctionIds.map(id => getPositionUpdate(context, id, userId)),
        totals: getBidTotals(context, userId),
      }),
    );
  }
}
