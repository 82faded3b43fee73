import type { Page, PageQuery } from '@kwian/core/contract/common/paging';
import type { Order } from '@kwian/core/contract/orders/orders';
import { searchKey } from '@kwian/core/rules/common/typedInput';
import type { QueryContext } from '../../platform/context';
import { readCursor, toPage } from '../../platform/database/paging';
import { runInNextSlice } from '../../platform/timeSlices';
import { buildLotCondition, searchLots } from '../../services/search/lotSearch';
import { SELECT_ORDERS, type OrderRow } from '../orderRows';
import { parseOrderReference } from '../reference';
import { toOrder } from './detail';

const ORDERS_PER_SLICE = 300;

/** An SQL condition on `orders o`, with its named parameters. */
export interface OrderCondition {
  sql: string;
  values: Record<string, unknown>;
}

const buildContainsKey = (column: string): string =>
  `instr(replace(replace(lower(${column}), ' ', ''), '-', ''), @key)`;

const MATCHES_ANY_FIELD = `o.number = @orderNumber OR a.lot_number = @lotNumber
  OR ${buildLotCondition('a')}
  OR ${buildContainsKey("concat_ws('|', o.buyer_company, o.buyer_code, o.cooperative_name, o.transport_reference)")}
  OR EXISTS (SELECT 1 FROM loads l WHERE l.order_number = o.number AND ${buildContainsKey('l.transport_reference')})`;

interface SearchPlan {
  /** Narrows the scan through an index, where the text names one order or one lot. */
  indexSql: string;
  matchSql: string;
  values: Record<string, unknown>;
}

function planSearch(context: QueryContext, search: string): SearchPlan {
  const key = searchKey(search);
  const orderNumber = parseOrderReference(key);
  const [, lotWord, lotNumber] = /^(lot|ล็อต)?(\d{1,9})$/.exec(key) ?? [];
  const values = {
    key,
    orderNumber,
    lotNumber: lotNumber && Number(lotNumber),
  };
  const plan = { indexSql: 'TRUE', matchSql: 'TRUE', values };
  if (key === '') return plan;
  if (orderNumber && key.startsWith('kw'))
    return { ...plan, indexSql: 'o.number = @orderNumber' };
  if (lotWord)
    return {
      ...plan,
      indexSql:
        'o.number IN (SELECT number FROM orders JOIN auctions a ON a.id = auction_id WHERE lot_number = @lotNumber)',
    };
  return {
    ...plan,
    matchSql: MATCHES_ANY_FIELD,
    values: { ...values, ...searchLots(context, search).values },
  };
}

/** Pages the orders in `scope` that match `search`, newest first. */
export async function searchOrders(
  context: QueryContext,
  scope: OrderCondition,
  { search = '', cursor, limit }: PageQuery & { search?: string },
): Promise<Page<Order>> {
  const { store } = context;
  const plan = planSearch(context, search);
  const selectSlice = `
    SELECT o.number, (${plan.matchSql}) AS is_match
    FROM (SELECT number FROM orders o WHERE ${scope.sql} AND ${plan.indexSql} AND o.number < @before
          ORDER BY number DESC LIMIT ${ORDERS_PER_SLICE}) slice
    CROSS JOIN orders o ON o.number = slice.number
    CROSS JOIN auctions a ON a.id = o.auction_id
    ORDER BY o.number DESC`;

  const numbers: number[] = [];
  let before: number | undefined = readCursor<[number]>(cursor, [
    Number.MAX_SAFE_INTEGER,
  ])[0];
  while (before !== undefined && numbers.length <= limit) {
    const values: object = { ...scope.values, ...plan.values, before };
    const slice = await runInNextSlice(() =>
      store.all<{ number: number; is_match: number | null }>(
        selectSlice,
        values,
      ),
    );
    numbers.push(...slice.filter(row => row.is_match).map(row => row.number));
    before = slice[ORDERS_PER_SLICE - 1]?.number;
  }

  const rows = store.all<OrderRow>(
    `${SELECT_ORDERS} WHERE o.number IN (SELECT value FROM json_each(?)) ORDER BY o.number DESC`,
    JSON.stringify(numbers.slice(0, limit + 1)),
  );
  return toPage(
    rows,
    limit,
    row => [row.number],
    row => toOrder(context, row),
  );
}
