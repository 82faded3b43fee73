import type { CancelCause } from '@kwian/core/contract/auctions/auctions';
import type { Admin } from '../platform/actor';
import type { AuctionContext } from './context';
import { runAsAdmin } from './interventions';
import type { AuctionRow } from './queries/reading';
import { runCommand } from './runCommand';

/** Cancels a scheduled or live auction, withdrawing its bids and telling their owners. */
export const cancelAuction = (
  context: AuctionContext,
  auctionId: string,
  cause: CancelCause,
  reason?: string,
): AuctionRow =>
  runCommand(context, auctionId, { type: 'cancel', cause, reason });

export const cancelAsAdmin = (
  context: AuctionContext,
  admin: Admin,
  auctionId: string,
  reason: string,
): AuctionRow =>
  runAsAdmin(context, admin, auctionId, {
    type: 'cancel',
    cause: 'admin',
    reason,
  });
