import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  DecisionInput,
  DisputeCase,
  ListedDispute,
} from '@kwian/core/contract/orders/disputes';
import type { Admin } from '../../platform/actor';
import type { CommandContext, QueryContext } from '../../platform/context';
import { pageByState } from '../../platform/database/pageByState';
import { recordAdminAction } from '../../services/auditLog/auditLog';
import { aboutOrder, notifyBothSides } from '../announce';
import { toDispute, type DisputeRow } from '../disputeRows';
import { moveOrder } from '../moves';
import { findOrder, toOrder } from '../orderRows';
import { orderDetail } from '../reading';

export const listDisputes = (
  context: QueryContext,
  page: PageQuery,
): Page<ListedDispute> =>
  pageByState(
    context.store,
    {
      sql: 'SELECT * FROM disputes WHERE outcome = @state',
      open: ['open'],
      finished: ['buyer', 'seller'],
    },
    page,
    (row: DisputeRow) => ({
      ...toDispute(row),
      order: toOrder(context, findOrder(context, row.order_id)),
    }),
  );

function findDispute(context: QueryContext, disputeId: string): DisputeRow {
  const row = context.store.get<DisputeRow>(
    'SELECT * FROM disputes WHERE id = ?',
    disputeId,
  );
  if (!row) throw commonRefusals.not_found();
  return row;
}

export function disputeCase(
  context: QueryContext,
  disputeId: string,
): DisputeCase {
  const row = findDispute(context, disputeId);
  return { ...toDispute(row), order: orderDetail(context, row.order_id) };
}

export function decideDispute(
  context: CommandContext,
  admin: Admin,
  disputeId: string,
  { outcome, note }: DecisionInput,
): DisputeCase {
  return context.store.transaction(() => {
    const order = findOrder(context, findDispute(context, disputeId).order_id);
    moveOrder(context, admin, order, 'resolved');
    context.store.run(
      'UPDATE disputes SET outcome = ?, note = ? WHERE id = ?',
      outcome,
      note,
      disputeId,
    );
    recordAdminAction(context, admin, {
      action: 'dispute_resolved',
      buyerId: order.buyer_id,
      refId: disputeId,
      note,
    });
    const { refId, facts } = aboutOrder(context, order);
    notifyBothSides(context, order, {
      type: 'dispute_resolved',
      refId,
      facts: { ...facts, outcome },
    });
    return disputeCase(context, disputeId);
  });
}
