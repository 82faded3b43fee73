import type { Area } from '@kwian/core/contract/common/route';
import { audienceRoom } from './rooms';

/** `room` and `id` are SQL expressions, in which `row` is the written row. */
type Target = readonly [room: string, area: Area, id?: string];

export interface ChangeRule {
  readonly table: string;
  /** Restricts the rule to updates of these columns. */
  readonly columns?: string;
  readonly targets: readonly Target[];
}

const EVERYONE = `'${audienceRoom('everyone')}'`;
const ADMINS = `'${audienceRoom('admins')}'`;

const toUser = (userId: string): string =>
  `'${audienceRoom({ userId: '' })}' || ${userId}`;

const toCooperative = (cooperativeId = 'row.cooperative_id'): string =>
  `'${audienceRoom({ cooperativeId: '' })}' || ${cooperativeId}`;

const selectFromOrder = (column: string): string =>
  `(SELECT ${column} FROM orders WHERE id = row.order_id)`;

/** Whose cached answers a write makes stale. Bids and listings are pushed whole instead. */
export const CHANGE_RULES: readonly ChangeRule[] = [
  { table: 'audit_log', targets: [[ADMINS, 'desk']] },
  {
    table: 'auctions',
    columns: 'status, starts_at',
    targets: [
      [ADMINS, 'desk'],
      [ADMINS, 'account'],
      [toCooperative(), 'offers'],
      [toCooperative(), 'schedules'],
    ],
  },
  {
    table: 'buyer_profiles',
    targets: [
      [toUser('row.user_id'), 'profile'],
      [toUser('row.user_id'), 'bids'],
      [ADMINS, 'buyers', 'row.user_id'],
      [ADMINS, 'desk'],
    ],
  },
  {
    table: 'cooperatives',
    targets: [
      [ADMINS, 'cooperatives', 'row.id'],
      [toCooperative('row.id'), 'cooperatives'],
    ],
  },
  {
    table: 'cooperatives',
    columns: 'name, province, lat, lng, phone',
    targets: [
      [EVERYONE, 'auctions'],
      [EVERYONE, 'orders'],
    ],
  },
  {
    table: 'deletion_requests',
    targets: [
      [toUser('row.user_id'), 'account'],
      [ADMINS, 'account'],
      [ADMINS, 'desk'],
    ],
  },
  {
    table: 'disputes',
    targets: [
      [toUser(selectFromOrder('buyer_id')), 'orders', 'row.order_id'],
      [
        toCooperative(selectFromOrder('cooperative_id')),
        'orders',
        'row.order_id',
      ],
      [ADMINS, 'disputes', 'row.id'],
      [ADMINS, 'desk'],
    ],
  },
  {
    table: 'enquiries',
    targets: [
      [ADMINS, 'enquiries'],
      [ADMINS, 'desk'],
    ],
  },
  { table: 'exchange_rates', targets: [[EVERYONE, 'rate']] },
  {
    table: 'follows',
    targets: [
      [toUser('row.buyer_id'), 'symbols', 'row.symbol_id'],
      [toUser('row.buyer_id'), 'auctions'],
    ],
  },
  {
    table: 'holidays',
    targets: [
      [EVERYONE, 'holidays'],
      [EVERYONE, 'schedules'],
    ],
  },
  {
    table: 'invitations',
    targets: [[ADMINS, 'cooperatives', 'row.cooperative_id']],
  },
  {
    table: 'licence_expiries',
    columns: 'next_notice_at',
    targets: [
      [ADMINS, 'buyers', 'row.user_id'],
      [ADMINS, 'desk'],
    ],
  },
  {
    table: 'lots',
    targets: [
      [
        toCooperative(
          '(SELECT cooperative_id FROM auctions WHERE id = row.auction_id)',
        ),
        'offers',
      ],
    ],
  },
  {
    table: 'notifications',
    columns: 'read',
    targets: [[toUser('row.user_id'), 'notifications']],
  },
  {
    table: 'orders',
    targets: [
      [toUser('row.buyer_id'), 'orders', 'row.id'],
      [toUser('row.buyer_id'), 'account'],
      [toUser('row.buyer_id'), 'bids'],
      [toCooperative(), 'orders', 'row.id'],
      [ADMINS, 'orders', 'row.id'],
      [ADMINS, 'disputes'],
      [ADMINS, 'account'],
    ],
  },
  {
    table: 'orders',
    columns: 'cancelled_by',
    targets: [[toCooperative(), 'offers']],
  },
  {
    table: 'schedules',
    targets: [
      [toCooperative(), 'schedules', 'row.id'],
      [toCooperative(), 'offers'],
    ],
  },
  {
    table: 'symbol_uses',
    targets: [
      [
        toCooperative(
          "(SELECT coalesce(cooperative_id, '') FROM symbols WHERE id = row.symbol_id)",
        ),
        'symbols',
        'row.symbol_id',
      ],
    ],
  },
  { table: 'symbols', targets: [[EVERYONE, 'symbols', 'row.id']] },
  {
    table: 'users',
    columns: 'email, email_confirmed_at, mails_notices',
    targets: [[toUser('row.id'), 'email']],
  },
  { table: 'users', columns: 'email', targets: [[ADMINS, 'buyers', 'row.id']] },
  {
    table: 'users',
    columns: 'email, removed_at',
    targets: [[ADMINS, 'cooperatives', 'row.cooperative_id']],
  },
];
