import type {
  DecisionInput,
  DisputeCase,
  ListedDispute,
} from '@kwian/core/contract/disputes';
import type { Page, PageQuery } from '@kwian/core/contract/paging';
import { commonRefusals } from '@kwian/core/contract/refusal';
import type { Admin } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market } from '../market';
import { aboutOrder, notifyBothSides } from '../orders/announce';
import { toDispute, type DisputeRow } from '../orders/disputeRows';
import { moveOrder } from '../orders/moves';
import { findOrder, toOrder } from '../orders/orderRows';
import { orderDetail } from '../orders/reading';
import { pageByState } from '../store/pageByState';

export const listDisputes = (
  market: Market,
  page: PageQuery,
): Page<ListedDispute> =>
  pageByState(
    market.store,
    {
      sql: 'SELECT * FROM disputes WHERE outcome = @state',
      open: ['open'],
      finished: ['buyer', 'seller'],
    },
    page,
    (row: DisputeRow) => ({
      ...toDispute(row),
      order: toOrder(market, findOrder(market, row.order_id)),
    }),
  );

function findDispute(market: Market, disputeId: string): DisputeRow {
  const row = market.store.get<DisputeRow>(
    'SELECT * FROM disputes WHERE id = ?',
    disputeId,
  );
  if (!row) throw commonRefusals.not_found();
  return row;
}

export function disputeCase(market: Market, disputeId: string): DisputeCase {
  const row = findDispute(market, disputeId);
  return { ...toDispute(row), order: orderDetail(market, row.order_id) };
}

export function decideDispute(
  market: Market,
  admin: Admin,
  disputeId: string,
  { outcome, note }: DecisionInput,
): DisputeCase {
  return market.store.transaction(() => {
    const order = findOrder(market, findDispute(market, disputeId).order_id);
    moveOrder(market, admin, order, 'resolved');
    market.store.run(
      'UPDATE disputes SET outcome = ?, note = ? WHERE id = ?',
      outcome,
      note,
      disputeId,
    );
    recordAdminAction(market, admin, {
      action: 'dispute_resolved',
      buyerId: order.buyer_id,
      refId: disputeId,
      note,
    });
    const { refId, facts } = aboutOrder(market, order);
    notifyBothSides(market, order, {
      type: 'dispute_resolved',
      refId,
      facts: { ...facts, outcome },
    });
    return disputeCase(market, disputeId);
  });
}
