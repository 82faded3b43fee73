import type {
  DecisionInput,
  Remedy,
} from '@kwian/core/contract/orders/dispute';
import type { DisputeCase } from '@kwian/core/contract/orders/disputes';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { toLotFacts } from '@kwian/core/format/lotName';
import { getRemedyRefusal } from '@kwian/core/rules/orders/orderActions';
import { SIDES } from '@kwian/core/rules/orders/orderStates';
import type { Admin } from '../../platform/actor';
import type { CommandContext, WriteContext } from '../../platform/context';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { notifySide } from '../announce';
import { markCancelled } from '../cancellation';
import { changeOrder, type OrderChange } from '../changeOrder';
import { discardLoads, discardReadings } from '../loads/discardEntries';
import { toOrder } from '../queries/detail';
import { scheduleDeliveryReminder } from '../reminders';
import { moveOrder } from '../timeline';
import { findDispute, getDisputeCase } from './cases';

/** A reduction needs no write here, as it is read from its dispute. */
function applyRemedy(
  context: WriteContext,
  change: OrderChange,
  remedy: Remedy,
): void {
  // Read again, because discarded readings change the value that can be reduced.
  const order = toOrder(context, change.row);
  const refusal = getRemedyRefusal(order, remedy, change.nowMs);
  if (refusal) throw refusal;
  if (remedy.kind === 'cancel') markCancelled(context, order.id, 'admin');
  if (remedy.kind === 'extend') {
    const deadlineMs = Date.parse(remedy.deliverBy);
    context.store.run(
      'UPDATE orders SET extended_deliver_by = ?, delivered_at = NULL WHERE id = ?',
      deadlineMs,
      order.id,
    );
    moveOrder(context, change, 'awaiting_delivery');
    scheduleDeliveryReminder(context, order.auctionId, deadlineMs);
  }
}

export function decideDispute(
  context: CommandContext,
  admin: Admin,
  disputeId: string,
  decision: DecisionInput,
): DisputeCase {
  const { outcome, remedy, note, answerRead } = decision;
  const dispute = findDispute(context, disputeId);
  if (dispute.outcome !== 'open')
    throw orderRefusals.invalid_order_move('resolved');
  if (answerRead === false && dispute.answered_at !== null)
    throw orderRefusals.answer_unread();
  if (decision.discardLoads && remedy?.kind !== 'extend')
    throw orderRefusals.new_deadline_required();

  changeOrder(context, admin, dispute.order_id, change => {
    const { row, order, nowMs } = change;
    if (decision.discardLoads) discardLoads(context, change);
    else if (decision.discardReadings) discardReadings(context, change);
    moveOrder(context, change, 'resolved');
    if (remedy) applyRemedy(context, change, remedy);
    context.store.run(
      'UPDATE disputes SET outcome = ?, remedy = ?, note = ?, decided_at = ? WHERE id = ?',
      outcome,
      remedy && JSON.stringify(remedy),
      note,
      nowMs,
      disputeId,
    );
    recordAdminAction(context, admin, {
      action: 'dispute_resolved',
      buyerId: row.buyer_id,
      refId: disputeId,
      facts: { lot: toLotFacts(order) },
      note,
    });
    for (const side of SIDES) {
      notifySide(context, row, side, 'dispute_resolved', { outcome, remedy });
    }
  });
  return getDisputeCase(context, disputeId);
}
