import type { Order } from '@kwian/core/contract/orders/orders';
import type { ExportQuery } from '@kwian/core/contract/orders/reports';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { bangkokDayStartMs } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';
import { DAY_MS } from '@kwian/core/limits';
import type { QueryContext } from '../../platform/context';
import type {
  DocumentDefinition,
  Sheet,
} from '../../platform/documents/content';
import {
  getOwnership,
  SELECT_ORDERS,
  type OrderRow,
  type Party,
} from '../orderRows';
import { toOrder } from '../queries/detail';
import { LOAD_COLUMNS, ORDER_COLUMNS, type Column } from './columns';

const MAX_ORDERS = 5000;

export interface ExportInput {
  actor: Party;
  query: ExportQuery;
  language: Language;
}

function readOrders(
  context: QueryContext,
  { actor, query }: ExportInput,
): Order[] {
  const { column, owner } = getOwnership(actor);
  const rows = context.store.all<OrderRow>(
    `${SELECT_ORDERS} WHERE o.number IN (
       SELECT number FROM orders WHERE ${column} = ? AND created_at >= ? AND created_at < ? LIMIT ?)
     ORDER BY o.number`,
    owner,
    bangkokDayStartMs(query.from),
    bangkokDayStartMs(query.to) + DAY_MS,
    MAX_ORDERS + 1,
  );
  if (rows.length > MAX_ORDERS)
    throw orderRefusals.export_too_large(MAX_ORDERS);
  if (rows.length === 0 && query.refuseEmpty)
    throw orderRefusals.export_empty();
  return rows.map(row => toOrder(context, row));
}

const buildTable = <Row>(
  columns: Column<Row>[],
  rows: Row[],
  language: Language,
): Pick<Sheet, 'columns' | 'rows'> => ({
  columns: columns.map(([heading, type]) => ({
    heading: heading[language],
    type,
  })),
  rows: rows.map(row => columns.map(([, , getCell]) => getCell(row, language))),
});

const buildOrdersSheet = (orders: Order[], language: Language): Sheet => ({
  name: { en: 'Orders', th: 'คำสั่งซื้อ' }[language],
  emptyMessage: orderRefusals.export_empty().reason[language],
  ...buildTable(ORDER_COLUMNS, orders, language),
});

const buildLoadsSheet = (orders: Order[], language: Language): Sheet => ({
  name: { en: 'Loads', th: 'เที่ยวรถ' }[language],
  emptyMessage: { en: 'No loads are recorded.', th: 'ยังไม่มีการบันทึกเที่ยวรถ' }[
    language
  ],
  ...buildTable(
    LOAD_COLUMNS,
    orders.flatMap(order => order.loads.map(load => ({ ...order, load }))),
    language,
  ),
});

export const ordersCsv: DocumentDefinition<ExportInput> = {
  name: 'orders.csv',
  build: (context, input) => ({
    format: 'csv',
    sheet: buildOrdersSheet(readOrders(context, input), input.language),
  }),
};

export const ordersWorkbook: DocumentDefinition<ExportInput> = {
  name: 'orders.xlsx',
  build(context, input) {
    const orders = readOrders(context, input);
    return {
      format: 'xlsx',
      sheets: [
        buildOrdersSheet(orders, input.language),
        buildLoadsSheet(orders, input.language),
      ],
    };
  },
};
