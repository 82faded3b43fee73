import type { CancelCause } from '@kwian/core/contract/auctions/auctions';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import type { Notice } from '@kwian/core/contract/services/notifications';
import { isFinished, statusDue } from '@kwian/core/rules/auctions/auctionTime';
import { Book } from '@kwian/core/rules/auctions/book';
import type { Admin } from '../platform/actor';
import type { CommandContext, QueryContext } from '../platform/context';
import { audienceRoom } from '../platform/realtime/rooms';
import { recordAdminAction } from '../services/auditLog/auditLog';
import { notify, notifyCooperative } from '../services/notifications/notify';
import { getLotFacts } from '../symbols/lotFacts';
import { announceChange } from './announce';
import { bidderIds } from './bidders';
import type { AuctionContext } from './context';
import { findAuction, timingOf, type AuctionRow } from './queries/reading';
import { moveAuction } from './status';
import { saveTotals } from './totals';

const cancelledNotice = (context: QueryContext, row: AuctionRow): Notice => ({
  type: 'auction_cancelled',
  refId: row.id,
  facts: getLotFacts(context, row.id),
});

function releaseBidders(context: CommandContext, row: AuctionRow): AuctionRow {
  const notice = cancelledNotice(context, row);
  for (const userId of bidderIds(context.store, row.id)) {
    notify(context, userId, notice);
    context.publisher.publishChange(audienceRoom({ userId }), {
      area: 'auctions',
    });
  }
  context.store.run(
    "UPDATE bids SET ended_as = 'withdrawn' WHERE auction_id = ? AND ended_as IS NULL",
    row.id,
  );
  return saveTotals(context.store, row, new Book(row.volume_kg));
}

/** Cancels a scheduled or live auction, withdrawing its bids and telling their owners. */
export function cancelAuction(
  context: AuctionContext,
  auctionId: string,
  cause: CancelCause,
  reason: string | null = null,
): AuctionRow {
  return context.store.transaction(() => {
    const row = findAuction(context, auctionId);
    if (isFinished(statusDue(timingOf(row), context.clock.now()))) {
      throw auctionRefusals.auction_closed();
    }
    const cancelled = moveAuction(context, releaseBidders(context, row), {
      status: 'cancelled',
      cancel_cause: cause,
      cancel_reason: reason,
    });
    announceChange(context, cancelled);
    // Followers must refetch, so that their phones cancel the local start reminder.
    if (row.status === 'scheduled') {
      context.publisher.publishChange(audienceRoom('everyone'), {
        area: 'auctions',
      });
    }
    return cancelled;
  });
}

export function cancelAsAdmin(
  context: AuctionContext,
  admin: Admin,
  auctionId: string,
  reason: string,
): AuctionRow {
  return context.store.transaction(() => {
    const row = cancelAuction(context, auctionId, 'admin', reason);
    notifyCooperative(
      context,
      row.cooperative_id,
      cancelledNotice(context, row),
    );
    recordAdminAction(context, admin, {
      action: 'auction_cancelled',
      refId: auctionId,
      note: reason,
    });
    return row;
  });
}
