import { z } from 'zod';
import { optional } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { defineRoutes } from '../common/route';
import { orderDetailSchema, orderSchema, orderSearch } from './orders';

/** `unconfirmed` orders were marked delivered a week ago or more. */
export const ADMIN_ORDER_FILTERS = ['late', 'unconfirmed'] as const;
export type AdminOrderFilter = (typeof ADMIN_ORDER_FILTERS)[number];

const adminOrdersQuery = pageQuery.extend({
  filter: optional(z.enum(ADMIN_ORDER_FILTERS)),
  search: orderSearch,
});
export type AdminOrdersQuery = z.output<typeof adminOrdersQuery>;

export const adminOrderRoutes = defineRoutes('orders', {
  listAll: {
    method: 'GET',
    path: '/admin/orders',
    summary: 'Every order, newest first',
    access: ['admin'],
    query: adminOrdersQuery,
    response: pageOf(orderSchema),
  },
  count: {
    method: 'GET',
    path: '/admin/orders/counts',
    summary: 'How many orders are late, or unconfirmed for a week',
    access: ['admin'],
    response: z.object({ late: z.int(), unconfirmed: z.int() }),
  },
  getAny: {
    method: 'GET',
    path: '/admin/orders/:id',
    summary: 'Any order, with its timeline and disputes',
    access: ['admin'],
    response: orderDetailSchema,
  },
});
