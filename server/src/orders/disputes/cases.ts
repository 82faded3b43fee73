import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type {
  DisputeCase,
  ListedDispute,
} from '@kwian/core/contract/orders/disputes';
import type { QueryContext } from '../../platform/context';
import { pageByState } from '../../platform/database/pageByState';
import { findOrder } from '../orderRows';
import { toOrder, toOrderDetail } from '../queries/detail';
import { toDispute, type DisputeRow } from './disputeRows';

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

export function findDispute(
  context: QueryContext,
  disputeId: string,
): DisputeRow {
  const row = context.store.get<DisputeRow>(
    'SELECT * FROM disputes WHERE id = ?',
    disputeId,
  );
  if (!row) throw commonRefusals.not_found();
  return row;
}

export function getDisputeCase(
  context: QueryContext,
  disputeId: string,
): DisputeCase {
  const row = findDispute(context, disputeId);
  return {
    ...toDispute(row),
    order: toOrderDetail(context, findOrder(context, row.order_id)),
  };
}
