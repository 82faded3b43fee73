import {
  DELETION_DUE_DAYS,
  type DeletionHolds,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { BuyerStatus } from '@kwian/core/contract/members/profile';
import { accountRefusals } from '@kwian/core/contract/refusals/account';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
import { countLiveBids } from '../../auctions/queries/positions';
import type { Actor } from '../../platform/actor';
import type { QueryContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { pageByState } from '../../platform/database/pageByState';
import { recordAdminAction } from '../../services/auditLog/auditLog';

interface RequestRow {
  number: number;
  id: string;
  user_id: string;
  email: string | null;
  organisation: string | null;
  buyer_status: BuyerStatus | null;
  suspend_reason: string | null;
  state: DeletionRequest['state'];
  created_at: number;
  completed_at: number | null;
}

const SELECT_REQUESTS = `
  SELECT r.*, u.email, coalesce(p.company_name, c.name) AS organisation,
    p.status AS buyer_status, p.suspend_reason
  FROM deletion_requests r
  JOIN users u ON u.id = r.user_id
  LEFT JOIN buyer_profiles p ON p.user_id = u.id
  LEFT JOIN cooperatives c ON c.id = u.cooperative_id`;

function getDeletionHolds(
  context: QueryContext,
  userId: string,
): DeletionHolds {
  const count = (rows: string, ...values: unknown[]): number =>
    context.store.get<{ count: number }>(
      `SELECT count(*) AS count FROM ${rows}`,
      userId,
      ...values,
    )?.count ?? 0;
  const ordersIn = (...states: OrderState[]): number =>
    count(
      'orders WHERE buyer_id = ? AND state IN (SELECT value FROM json_each(?))',
      JSON.stringify(states),
    );
  return {
    standingBids: countLiveBids(context, userId),
    unfinishedOrders: ordersIn('awaiting_delivery', 'late', 'delivered'),
    openDisputes: ordersIn('disputed'),
  };
}

const toRequest = (
  context: QueryContext,
  row: RequestRow,
): DeletionRequest => ({
  id: row.id,
  userId: row.user_id,
  email: row.email,
  organisation: row.organisation,
  buyerStatus: row.buyer_status,
  suspendReason: row.suspend_reason,
  state: row.state,
  createdAt: toIso(row.created_at),
  dueAt: toIso(row.created_at + DELETION_DUE_DAYS * DAY_MS),
  completedAt: toIsoOrNull(row.completed_at),
  holds: getDeletionHolds(context, row.user_id),
});

export function findRequest(
  context: QueryContext,
  requestId: string,
): DeletionRequest {
  const row = context.store.get<RequestRow>(
    `${SELECT_REQUESTS} WHERE r.id = ?`,
    requestId,
  );
  if (!row) throw commonRefusals.not_found();
  return toRequest(context, row);
}

/** A user has at most one request, as completing it ends their access. */
export function requestOf(
  context: QueryContext,
  userId: string,
): DeletionRequest | null {
  const row = context.store.get<RequestRow>(
    `${SELECT_REQUESTS} WHERE r.user_id = ?`,
    userId,
  );
  return row ? toRequest(context, row) : null;
}

export const listRequests = (
  context: QueryContext,
  page: PageQuery,
): Page<DeletionRequest> =>
  pageByState(
    context.store,
    {
      sql: `${SELECT_REQUESTS} WHERE r.state = @state`,
      open: ['open'],
      finished: ['done'],
    },
    page,
    (row: RequestRow) => toRequest(context, row),
  );

export function requestDeletion(
  context: WriteContext,
  userId: string,
): DeletionRequest {
  if (requestOf(context, userId)) throw accountRefusals.deletion_already_open();
  const id = newId();
  context.store.run(
    'INSERT INTO deletion_requests (id, user_id, created_at) VALUES (?, ?, ?)',
    id,
    userId,
    context.clock.now(),
  );
  return findRequest(context, id);
}

export function withdrawRequest(context: WriteContext, actor: Actor): void {
  context.store.transaction(() => {
    const withdrawnCount = context.store.run(
      "DELETE FROM deletion_requests WHERE user_id = ? AND state = 'open'",
      actor.userId,
    );
    if (withdrawnCount === 0) return;
    recordAdminAction(context, actor, {
      action: 'deletion_withdrawn',
      buyerId: actor.userId,
    });
  });
}
