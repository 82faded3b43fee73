import {
  DELETION_DUE_DAYS,
  type DeletionHolds,
  type DeletionRequest,
} from '@kwian/core/contract/account';
import type { Page, PageQuery } from '@kwian/core/contract/paging';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { accountRefusals } from '@kwian/core/contract/refusals/account';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import type { OrderState } from '@kwian/core/rules/orderStates';
import { countLiveBids } from '../auctions/positions';
import type { Market } from '../market';
import { newId } from '../store/ids';
import { pageByState } from '../store/pageByState';

interface RequestRow {
  number: number;
  id: string;
  user_id: string;
  email: string | null;
  organisation: string | null;
  state: DeletionRequest['state'];
  created_at: number;
  completed_at: number | null;
}

const SELECT_REQUESTS = `
  SELECT r.*, u.email, coalesce(p.company_name, c.name) AS organisation
  FROM deletion_requests r
  JOIN users u ON u.id = r.user_id
  LEFT JOIN buyer_profiles p ON p.user_id = u.id
  LEFT JOIN cooperatives c ON c.id = u.cooperative_id`;

function holdsOn(market: Market, userId: string): DeletionHolds {
  const count = (rows: string, ...values: unknown[]): number =>
    market.store.get<{ count: number }>(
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
    standingBids: countLiveBids(market, userId),
    unfinishedOrders: ordersIn('awaiting_delivery', 'late', 'delivered'),
    openDisputes: ordersIn('disputed'),
  };
}

const toRequest = (market: Market, row: RequestRow): DeletionRequest => ({
  id: row.id,
  userId: row.user_id,
  email: row.email,
  organisation: row.organisation,
  state: row.state,
  createdAt: toIso(row.created_at),
  dueAt: toIso(row.created_at + DELETION_DUE_DAYS * DAY_MS),
  completedAt: toIsoOrNull(row.completed_at),
  holds: holdsOn(market, row.user_id),
});

export function findRequest(
  market: Market,
  requestId: string,
): DeletionRequest {
  const row = market.store.get<RequestRow>(
    `${SELECT_REQUESTS} WHERE r.id = ?`,
    requestId,
  );
  if (!row) throw commonRefusals.not_found();
  return toRequest(market, row);
}

/** A user has at most one request, as completing it ends their access. */
export function requestOf(
  market: Market,
  userId: string,
): DeletionRequest | null {
  const row = market.store.get<RequestRow>(
    `${SELECT_REQUESTS} WHERE r.user_id = ?`,
    userId,
  );
  return row ? toRequest(market, row) : null;
}

export const listRequests = (
  market: Market,
  page: PageQuery,
): Page<DeletionRequest> =>
  pageByState(
    market.store,
    {
      sql: `${SELECT_REQUESTS} WHERE r.state = @state`,
      open: ['open'],
      finished: ['done'],
    },
    page,
    (row: RequestRow) => toRequest(market, row),
  );

export function requestDeletion(
  market: Market,
  userId: string,
): DeletionRequest {
  if (requestOf(market, userId)) throw accountRefusals.deletion_already_open();
  const id = newId();
  market.store.run(
    'INSERT INTO deletion_requests (id, user_id, created_at) VALUES (?, ?, ?)',
    id,
    userId,
    market.clock.now(),
  );
  market.publisher.changed('admins', 'account', 'desk');
  return findRequest(market, id);
}
