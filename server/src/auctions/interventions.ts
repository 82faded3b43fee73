import type { Bid } from '@kwian/core/contract/auctions/bids';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { auctionRefusals } from '@kwian/core/contract/refusals/auctions';
import { statusDue } from '@kwian/core/rules/auctions/auctionTime';
import type { AuctionCommand } from '@kwian/core/rules/auctions/engine/commands';
import { bidSeq } from '@kwian/core/rules/auctions/ownBids';
import type { Admin } from '../platform/actor';
import type { QueryContext } from '../platform/context';
import { recordAdminAction } from '../services/auditLog/auditLog';
import { getLotFacts } from '../symbols/lotFacts';
import type { AuctionContext } from './context';
import { listStartedAuctions } from './queries/activeAuctions';
import { bidBySeq, toBid, type BidRow } from './queries/bidRows';
import { findHoldCause } from './queries/incidents';
import {
  findAuction,
  getCurrentRow,
  toTiming,
  type AuctionRow,
} from './queries/reading';
import { runCommand } from './runCommand';

const AUDIT_ACTIONS = {
  cancel: 'auction_cancelled',
  hold: 'auction_held',
  resume: 'auction_resumed',
  repair: 'auction_repaired',
  void: 'bid_voided',
} as const;

type Intervention = Extract<
  AuctionCommand,
  { type: keyof typeof AUDIT_ACTIONS }
>;

/** Runs an admin's command, and logs it if it changed the auction. */
export const runAsAdmin = (
  context: AuctionContext,
  admin: Admin,
  auctionId: string,
  command: Intervention,
): AuctionRow =>
  context.store.transaction(() => {
    const previousSeq = getCurrentRow(context, auctionId).seq;
    const row = runCommand(context, auctionId, command);
    if (row.seq === previousSeq) return row;
    recordAdminAction(context, admin, {
      action: AUDIT_ACTIONS[command.type],
      refId: auctionId,
      buyerId: command.type === 'void' ? command.bid.buyerId : undefined,
      note: 'reason' in command ? command.reason : undefined,
      facts: { lot: getLotFacts(context, auctionId) },
    });
    return row;
  });

function listLiveAuctions({ store, engine }: AuctionContext): AuctionRow[] {
  const nowMs = engine.readClock();
  return listStartedAuctions(store, nowMs).filter(
    row => statusDue(toTiming(row), nowMs) === 'live',
  );
}

/** Returns the ids of the auctions that it held. */
export const holdAllAuctions = (
  context: AuctionContext,
  admin: Admin,
  reason: string,
): string[] =>
  context.store.transaction(() =>
    listLiveAuctions(context)
      .filter(row => row.held_at === null)
      .map(
        row =>
          runAsAdmin(context, admin, row.id, {
            type: 'hold',
            cause: 'admin',
            reason,
          }).id,
      ),
  );

const needsRepair = ({ store }: QueryContext, row: AuctionRow): boolean =>
  findHoldCause(store, row) === 'totals_mismatch';

export const resumeAllAuctions = (
  context: AuctionContext,
  admin: Admin,
): string[] =>
  context.store.transaction(() =>
    listLiveAuctions(context)
      .filter(row => row.held_at !== null && !needsRepair(context, row))
      .map(row => runAsAdmin(context, admin, row.id, { type: 'resume' }).id),
  );

export function repairAsAdmin(
  context: AuctionContext,
  admin: Admin,
  auctionId: string,
): AuctionRow {
  if (!needsRepair(context, findAuction(context, auctionId)))
    throw auctionRefusals.nothing_to_repair();
  return runAsAdmin(context, admin, auctionId, { type: 'repair' });
}

export function findBidRow(
  { store }: QueryContext,
  id: string,
): { auctionId: string; bid: BidRow } {
  const auctionId = id.slice(0, id.lastIndexOf('_'));
  const seq = bidSeq(auctionId, id);
  const bid = seq === undefined ? undefined : bidBySeq(store, auctionId, seq);
  if (!bid) throw commonRefusals.not_found();
  return { auctionId, bid };
}

export function getBid(context: QueryContext, id: string): Bid {
  const { auctionId, bid } = findBidRow(context, id);
  return toBid(context.store, findAuction(context, auctionId), bid);
}

export function voidAsAdmin(
  context: AuctionContext,
  admin: Admin,
  id: string,
  reason: string,
): Bid {
  const { auctionId, bid } = findBidRow(context, id);
  const restoredBid =
    bid.replacesSeq === null
      ? undefined
      : bidBySeq(context.store, auctionId, bid.replacesSeq);
  runAsAdmin(context, admin, auctionId, {
    type: 'void',
    bid,
    restoredBid,
    reason,
  });
  return getBid(context, id);
}
