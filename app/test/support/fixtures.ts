import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { BidTotals } from '@kwian/core/contract/auctions/bids';
import { DEFAULT_SALE_TERMS } from '@kwian/core/contract/auctions/saleTerms';
import type { Page } from '@kwian/core/contract/common/paging';
import type { Role } from '@kwian/core/contract/common/route';
import type { Session } from '@kwian/core/contract/members/auth';
import type {
  Notice,
  Notification,
} from '@kwian/core/contract/services/notifications';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS, MINUTE_MS } from '@kwian/core/limits';

/** Monday 09:00 in Bangkok. */
export const NOW_MS = Date.parse('2027-02-01T02:00:00Z');

export const fromNow = (ms: number): string => toIso(NOW_MS + ms);

export const page = <Item>(
  items: Item[],
  nextCursor: string | null = null,
): Page<Item> => ({ items, nextCursor });

export const sampleSession = (role: Role = 'buyer', issue = 1): Session => ({
  accessToken: `access-${issue}`,
  refreshToken: `refresh-${issue}`,
  user: {
    id: `${role}-1`,
    role,
    email: `${role}@example.com`,
    cooperativeId: role === 'seller' ? 'coop-1' : null,
  },
});

/** A live lot of 50 t without bids, half an hour from its close. */
export const sampleAuction = (changes: Partial<Auction> = {}): Auction => ({
  id: 'auction-1',
  scheduleId: null,
  symbolId: 'symbol-1',
  cooperativeId: 'coop-1',
  symbol: {
    id: 'symbol-1',
    code: 'RICE-HM-A',
    version: 1,
    commodity: 'rice',
    grade: 'A',
    name: { en: 'Hom Mali rice', th: 'ข้าวหอมมะลิ' },
    weightBasis: 'as_weighed',
  },
  cooperative: {
    id: 'coop-1',
    name: 'Thung Kula Cooperative',
    province: 'Roi Et',
    lat: 15.6,
    lng: 103.6,
  },
  status: 'live',
  startsAt: fromNow(-30 * MINUTE_MS),
  endsAt: fromNow(30 * MINUTE_MS),
  deliverBy: fromNow(30 * MINUTE_MS + 3 * DAY_MS),
  extensions: 0,
  volumeT: 50,
  minBidT: 1,
  minPriceTHB: 15_000,
  tickTHB: 100,
  seq: 1,
  bidCount: 0,
  highBidTHB: null,
  coveredT: 0,
  proceedsTHB: 0,
  result: null,
  lotNumber: 101,
  ...DEFAULT_SALE_TERMS,
  cancelCause: null,
  cancelReason: null,
  myPosition: null,
  myAutoBid: null,
  heldAt: null,
  lowestWinningTHB: null,
  ...changes,
});

export const sampleNotification = (
  notice: Notice,
  changes: Partial<Pick<Notification, 'id' | 'read' | 'createdAt'>> = {},
): Notification => ({
  id: `notification-${notice.type}`,
  userId: 'buyer-1',
  read: false,
  createdAt: fromNow(0),
  ...notice,
  ...changes,
});

export const sampleTotals = (changes: Partial<BidTotals> = {}): BidTotals => ({
  auctionCount: 0,
  askedT: 0,
  winningT: 0,
  winningDryT: 0,
  winningTHB: 0,
  autoBidCount: 0,
  autoBidsTHB: 0,
  mostOwedTHB: 0,
  limitTHB: null,
  headroomTHB: null,
  ...changes,
});
