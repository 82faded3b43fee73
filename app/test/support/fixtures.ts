import type { Auction } from '@kwian/core/contract/auctions';
import type { Session } from '@kwian/core/contract/auth';
import type { Notice, Notification } from '@kwian/core/contract/notifications';
import type { Page } from '@kwian/core/contract/paging';
import type { Profile } from '@kwian/core/contract/profile';
import type { Role } from '@kwian/core/contract/route';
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

export const sampleProfile = (changes: Partial<Profile> = {}): Profile => ({
  userId: 'buyer-1',
  companyName: 'Chao Phraya Trading',
  taxId: '0105560000011',
  branchNumber: null,
  businessKind: null,
  commodities: ['rice', 'rubber', 'other'],
  approvedCommodities: ['rice', 'rubber', 'other'],
  contactName: 'Somchai Jaidee',
  phone: '+66812345678',
  address: '1 Charoen Krung Road, Bangkok',
  lat: null,
  lng: null,
  idDocUrl: '/uploads/id-card',
  documents: [],
  status: 'verified',
  revision: 1,
  rejectReason: null,
  suspendReason: null,
  language: 'en',
  termsVersion: 1,
  termsAcceptedAt: fromNow(-DAY_MS),
  submittedAt: fromNow(-DAY_MS),
  updatedAt: fromNow(-DAY_MS),
  ...changes,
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
  cancelReason: null,
  myPosition: null,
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
