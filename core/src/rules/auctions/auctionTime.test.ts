import { expect, test } from 'vitest';
import { extension, statusDue, timingRefusal } from './auctionTime';

const startsAt = Date.parse('2027-02-01T02:00:00Z');
const endsAt = Date.parse('2027-02-01T02:30:00Z');
const live = {
  status: 'live',
  startsAt,
  endsAt,
  extensions: 0,
  heldAt: null,
} as const;

test.each([
  ['scheduled', startsAt - 1, 'scheduled', 'auction_not_started'],
  ['scheduled', startsAt, 'live', 'auction_not_started'],
  ['scheduled', endsAt, 'cancelled', 'auction_closed'],
  ['live', startsAt - 1, 'live', undefined],
  ['live', endsAt - 1, 'live', undefined],
  ['live', endsAt, 'closed', 'auction_closed'],
  ['closed', endsAt - 1, 'closed', 'auction_closed'],
  ['cancelled', startsAt - 1, 'cancelled', 'auction_closed'],
] as const)('%s at %d is due to be %s', (status, nowMs, due, code) => {
  expect(statusDue({ ...live, status }, nowMs)).toBe(due);
  expect(timingRefusal({ ...live, status }, nowMs)?.code).toBe(code);
});

test.each([
  [60_001, 0, undefined],
  [60_000, 0, { endsAt: endsAt + 60_000, extensions: 1 }],
  [1, 9, { endsAt: endsAt + 60_000, extensions: 10 }],
  [1, 10, undefined],
])('a bid with %d ms left, after %d extensions', (leftMs, extensions, next) => {
  expect(extension({ ...live, extensions }, endsAt - leftMs)).toEqual(next);
});
