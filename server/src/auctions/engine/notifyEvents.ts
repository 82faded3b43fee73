import type { CancelCause } from '@kwian/core/contract/auctions/auctions';
import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import type { Notice } from '@kwian/core/contract/services/notifications';
import { toIso } from '@kwian/core/format/time';
import type {
  EngineEvent,
  IncidentEvent,
} from '@kwian/core/rules/auctions/engine/events';
import {
  getParticipantIds,
  getPosition,
  getWinningKg,
} from '@kwian/core/rules/auctions/engine/state';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import type { CommandContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { notifyFollowers } from '../../services/notifications/followerNotices';
import { notify, notifyCooperative } from '../../services/notifications/notify';
import type { LoadedAuction } from './loadAuction';

function getPositionFacts(
  { state, lot }: LoadedAuction,
  buyerId: string,
): LotFacts & { keptT: number; qtyT: number } {
  const position = getPosition(state, buyerId);
  const autoBid = state.autoBids.get(buyerId);
  return {
    keptT: position?.winningT ?? 0,
    qtyT: Math.max(position?.askedT ?? 0, kgToTonnes(autoBid?.qtyKg ?? 0)),
    ...lot,
  };
}

function toIncidentNotice(
  { row, lot }: LoadedAuction,
  incident: IncidentEvent,
): Notice | undefined {
  const refId = row.id;
  const facts = { ...lot, endsAt: toIso(incident.endsAt) };
  if (incident.holdCause)
    return {
      type: 'auction_held',
      refId,
      facts: { ...lot, cause: incident.holdCause },
    };
  if (incident.kind === 'postponed')
    return { type: 'auction_postponed', refId, facts };
  if (incident.kind === 'resumed')
    return { type: 'auction_resumed', refId, facts };
  return undefined;
}

function notifyIncident(
  context: CommandContext,
  auction: LoadedAuction,
  incident: IncidentEvent,
): void {
  const notice = toIncidentNotice(auction, incident);
  if (!notice) return;
  const { row, state, lot } = auction;
  for (const buyerId of getParticipantIds(state))
    notify(context, buyerId, notice);
  notifyCooperative(context, row.cooperative_id, notice);

  const isByAdmin =
    incident.kind === 'resumed' || incident.holdCause === 'admin';
  if (isByAdmin) return;
  const admins = context.store.all<{ id: string }>(
    "SELECT id FROM users WHERE role = 'admin' AND removed_at IS NULL",
  );
  for (const admin of admins) notify(context, admin.id, notice);
  recordAdminAction(context, 'server', {
    action: incident.holdCause ? 'auction_held' : 'auction_postponed',
    refId: row.id,
    facts: { lot },
  });
}

/** Winners are told by their orders. */
function notifyResult(
  context: CommandContext,
  { row, state, lot }: LoadedAuction,
): void {
  for (const buyerId of state.bidsByBuyer.keys()) {
    if (getWinningKg(state, buyerId) > 0) continue;
    notify(context, buyerId, { type: 'lost', refId: row.id, facts: lot });
  }
  notifyCooperative(context, row.cooperative_id, {
    type: 'auction_result',
    refId: row.id,
    facts: {
      ...lot,
      soldT: kgToTonnes(row.covered_kg),
      volumeT: kgToTonnes(row.volume_kg),
    },
  });
}

function notifyCancellation(
  context: CommandContext,
  { row, state, lot }: LoadedAuction,
  cause: CancelCause,
): void {
  const notice: Notice = {
    type: 'auction_cancelled',
    refId: row.id,
    facts: lot,
  };
  for (const buyerId of state.bidsByBuyer.keys())
    notify(context, buyerId, notice);
  if (cause === 'missed')
    notifyCooperative(context, row.cooperative_id, {
      ...notice,
      type: 'auction_missed',
    });
  if (cause === 'admin' || cause === 'hold_expired')
    notifyCooperative(context, row.cooperative_id, notice);
}

/** Stores the notices that follow from one event. `auction` is its state after the command. */
export function notifyEvent(
  context: CommandContext,
  auction: LoadedAuction,
  event: EngineEvent,
): void {
  const { row, state, lot } = auction;
  const refId = row.id;
  switch (event.type) {
    case 'outbid': {
      const facts = {
        highBidTHB: row.high_bid_thb ?? 0,
        ...getPositionFacts(auction, event.buyerId),
      };
      return notify(context, event.buyerId, { type: 'outbid', refId, facts });
    }
    case 'maximum_passed':
    case 'winning_again': {
      const facts = getPositionFacts(auction, event.buyerId);
      return notify(context, event.buyerId, { type: event.type, refId, facts });
    }
    case 'bid_voided': {
      const { buyerId, qtyKg, priceTHB } = event.bid;
      const facts = { ...lot, qtyT: kgToTonnes(qtyKg), priceTHB };
      return notify(context, buyerId, { type: 'bid_voided', refId, facts });
    }
    case 'auto_bid_ended': {
      const { buyerId, cause } = event;
      if (cause === 'lot_changed')
        notify(context, buyerId, { type: 'auto_bid_ended', refId, facts: lot });
      // An owner who has bid is told with the other bidders.
      if (state.bidsByBuyer.has(buyerId)) return;
      if (cause === 'lot_cancelled')
        notify(context, buyerId, {
          type: 'auction_cancelled',
          refId,
          facts: lot,
        });
      if (cause === 'closed')
        notify(context, buyerId, { type: 'lost', refId, facts: lot });
      return;
    }
    case 'incident':
      return notifyIncident(context, auction, event);
    case 'closed':
      return notifyResult(context, auction);
    case 'cancelled':
      return notifyCancellation(context, auction, event.cause);
    case 'opened':
      return notifyFollowers(context, row.symbol_id, {
        type: 'starting',
        refId,
        facts: {
          ...lot,
          startsAt: toIso(row.starts_at),
          volumeT: kgToTonnes(row.volume_kg),
        },
      });
    default:
      return;
  }
}
