import { describe, expect, test } from 'vitest';
import {
  applyAt,
  createState,
  ENDS_AT,
  playScript,
} from '../../../../test/auctionScript';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../limits';
import type { AuctionCommand } from './commands';
import type { PlacedBid, Transition } from './events';
import type { LiveAuctionState } from './state';

const getEvents = (
  state: LiveAuctionState,
  command: AuctionCommand,
  nowMs = 0,
) => (applyAt(state, command, nowMs) as Transition).events;

const getState = (
  state: LiveAuctionState,
  command: AuctionCommand,
  nowMs = 0,
) => (applyAt(state, command, nowMs) as Transition).state;

const createBidEvent = (
  seq: number,
  buyerId: string,
  priceTHB: number,
  more: Partial<PlacedBid> = {},
) => ({
  type: 'bid_placed',
  bid: {
    seq,
    buyerId,
    priceTHB,
    qtyKg: 50_000,
    replacesSeq: null,
    createdAt: 0,
    isAutomatic: false,
    idempotencyKey: null,
    ...more,
  },
});

const bidOfB = {
  type: 'bid',
  buyerId: 'B',
  qtyKg: 50_000,
  priceTHB: 15_400,
} as const;
const hold = { type: 'hold', cause: 'admin', reason: 'Scale fault' } as const;

describe('a bid', () => {
  test('outbids the earlier one', () => {
    expect(getEvents(playScript('A 50 @ 15000').state, bidOfB)).toEqual([
      createBidEvent(3, 'B', 15_400),
      { type: 'outbid', buyerId: 'A' },
    ]);
  });

  test('is numbered after the automatic bid that it sets off, and extends once', () => {
    const createdAt = ENDS_AT - 1;
    expect(
      getEvents(playScript('A 50 to 16000').state, bidOfB, createdAt),
    ).toEqual([
      createBidEvent(3, 'A', 15_500, {
        replacesSeq: 2,
        isAutomatic: true,
        createdAt,
      }),
      createBidEvent(4, 'B', 15_400, { createdAt }),
      { type: 'extended', seq: 5, endsAt: ENDS_AT + MINUTE_MS, extensions: 1 },
    ]);
  });

  test('leaves the given state unchanged', () => {
    const { state } = playScript('A 50 to 16000');
    applyAt(state, bidOfB);
    expect(state).toEqual(playScript('A 50 to 16000').state);
  });
});

test('a maximum on an announced lot takes no public seq', () => {
  const { state } = playScript(
    'A 50 to 16000',
    createState({ status: 'scheduled' }),
  );
  expect(state).toMatchObject({ seq: 1, bidCount: 0 });
});

test('a withdrawal ends the automatic bid and gives tonnes back', () => {
  expect(
    getEvents(playScript('A 50 @ 15000; B 50 to 16000').state, {
      type: 'withdraw',
      buyerId: 'B',
    }),
  ).toEqual([
    { type: 'auto_bid_ended', buyerId: 'B', cause: 'suspended' },
    { type: 'bids_withdrawn', seq: 4, buyerId: 'B' },
    { type: 'winning_again', buyerId: 'A' },
  ]);
});

test('the close ends every automatic bid', () => {
  expect(
    getEvents(playScript('A 50 to 16000').state, { type: 'advance' }, ENDS_AT),
  ).toEqual([
    { type: 'closed', seq: 3 },
    { type: 'auto_bid_ended', buyerId: 'A', cause: 'closed' },
  ]);
});

describe('a hold', () => {
  const held = getState(createState(), hold, 10 * MINUTE_MS);

  test('refuses bids', () => {
    expect(applyAt(held, bidOfB, 11 * MINUTE_MS)).toMatchObject({
      code: 'auction_on_hold',
    });
  });

  test('stops the close', () => {
    expect(
      getEvents(held, { type: 'advance' }, 10 * MINUTE_MS + DAY_MS - 1),
    ).toEqual([]);
  });

  test('cancels the auction after 24 hours', () => {
    expect(
      getEvents(held, { type: 'advance' }, 10 * MINUTE_MS + DAY_MS),
    ).toEqual([{ type: 'cancelled', seq: 3, cause: 'hold_expired' }]);
  });

  test.each([
    [20, 20],
    [1, 5],
  ])('with %i minutes left resumes with %i', (leftMin, expectedMin) => {
    const state = getState(createState(), hold, ENDS_AT - leftMin * MINUTE_MS);
    expect(getEvents(state, { type: 'resume' }, HOUR_MS)).toEqual([
      {
        type: 'incident',
        kind: 'resumed',
        seq: 3,
        endsAt: HOUR_MS + expectedMin * MINUTE_MS,
      },
    ]);
  });
});

describe('an outage', () => {
  const recover = { type: 'recover', sinceMs: 0 } as const;

  test('leaves an auction with 5 minutes left alone', () => {
    expect(getEvents(createState(), recover, 25 * MINUTE_MS)).toEqual([]);
  });

  test('of 30 minutes postpones the close', () => {
    expect(getEvents(createState(), recover, 30 * MINUTE_MS)).toEqual([
      {
        type: 'incident',
        kind: 'postponed',
        seq: 2,
        endsAt: 35 * MINUTE_MS,
        outageStartedAt: 0,
      },
    ]);
  });

  test('of more than 30 minutes holds the auction', () => {
    expect(getEvents(createState(), recover, 30 * MINUTE_MS + 1)).toEqual([
      {
        type: 'incident',
        kind: 'held',
        holdCause: 'outage',
        seq: 2,
        endsAt: ENDS_AT,
        outageStartedAt: 0,
      },
    ]);
  });
});
