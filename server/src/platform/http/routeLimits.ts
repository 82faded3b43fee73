import { enquiryRoutes } from '@kwian/core/contract/admin/enquiries';
import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import type { Route } from '@kwian/core/contract/common/route';
import { authRoutes } from '@kwian/core/contract/members/auth';
import type { RateLimit } from '../access/rateLimiter';

/** The limit that a route counts against: by account if signed in, else by address. */
export function rateLimitOf(route: Route): RateLimit | undefined {
  // These cost next to nothing and a bidder needs them, so a neighbour on the same address
  // must not be able to use them up. A refresh is counted once its account is known.
  if (route.access === 'public' && route.method === 'GET') return undefined;
  if (route === authRoutes.refresh) return undefined;
  if (route === authRoutes.logout) return undefined;
  // Counted once it is known whether the phone is one of the account's own.
  if (route === authRoutes.login) return undefined;

  if (route === enquiryRoutes.create) return 'enquiries';
  if (route.access === 'public') return 'anonymous';
  if (route === auctionRoutes.bid) return 'bids';
  if (route.accepts) return 'uploads';
  return route.method === 'GET' ? 'reads' : 'writes';
}
