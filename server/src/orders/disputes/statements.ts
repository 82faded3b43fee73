import type { DisputeInput } from '@kwian/core/contract/orders/dispute';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { getDisputeRefusal } from '@kwian/core/rules/orders/orderActions';
import { getOtherSide } from '@kwian/core/rules/orders/orderStates';
import type { CommandContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { notifySide } from '../announce';
import { changeOrder } from '../changeOrder';
import type { Party } from '../orderRows';
import { attachOrderPhotos } from '../photos';
import { moveOrder, recordEvent } from '../timeline';

export const raiseDispute = (
  context: CommandContext,
  party: Party,
  orderId: string,
  { reason, photoUrls }: DisputeInput,
): OrderDetail =>
  changeOrder(context, party, orderId, change => {
    const { row, order, nowMs } = change;
    const refusal = getDisputeRefusal(order, party.role, nowMs);
    if (refusal) throw refusal;
    moveOrder(context, change, 'disputed');
    context.store.run(
      'INSERT INTO disputes (id, order_id, raised_by, reason, photo_urls, created_at) VALUES (?, ?, ?, ?, ?, ?)',
      newId(),
      orderId,
      party.role,
      reason,
      JSON.stringify(attachOrderPhotos(context, party, row, photoUrls)),
      nowMs,
    );
    notifySide(context, row, getOtherSide(party.role), 'disputed', {});
  });

export const answerDispute = (
  context: CommandContext,
  party: Party,
  orderId: string,
  { reason, photoUrls }: DisputeInput,
): OrderDetail =>
  changeOrder(context, party, orderId, change => {
    const { row, order, nowMs } = change;
    const { dispute } = order;
    if (dispute?.outcome !== 'open') throw orderRefusals.dispute_not_open();
    if (dispute.raisedBy === party.role) throw orderRefusals.dispute_is_own();
    if (dispute.answeredAt) throw orderRefusals.dispute_already_answered();
    context.store.run(
      'UPDATE disputes SET answer = ?, answer_photo_urls = ?, answered_at = ? WHERE id = ?',
      reason,
      JSON.stringify(attachOrderPhotos(context, party, row, photoUrls)),
      nowMs,
      dispute.id,
    );
    recordEvent(context, change, 'dispute_answered');
    notifySide(context, row, dispute.raisedBy, 'dispute_answered', {});
  });
