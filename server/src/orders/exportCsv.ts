import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Order } from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { ORDER_STATE_NAMES } from '@kwian/core/format/orderStates';
import { bangkokDayStartMs, bangkokStamp } from '@kwian/core/format/time';
import type { Language, Localized } from '@kwian/core/language';
import { DAY_MS } from '@kwian/core/limits';
import { stringify } from 'csv-stringify/sync';
import type { QueryContext } from '../platform/context';
import {
  ownership,
  SELECT_ORDERS,
  toOrder,
  type OrderRow,
  type Party,
} from './orderRows';

const MAX_ORDERS = 5000;
// Bids are served between one turn and the next.
const ORDERS_PER_TURN = 100;

const DRY: Localized = { en: 'Dry', th: 'น้ำหนักแห้ง' };
const AS_WEIGHED: Localized = { en: 'As weighed', th: 'น้ำหนักชั่งจริง' };

const sheetTime = (instant: string | null): string | null =>
  instant && bangkokStamp(instant);

type Cell = string | number | null | undefined;

const COLUMNS: (Localized & {
  cell: (order: Order, language: Language) => Cell;
})[] = [
  { en: 'Reference', th: 'เลขที่', cell: order => order.reference },
  {
    en: 'Closed (Bangkok time)',
    th: 'ปิดประมูล',
    cell: order => sheetTime(order.createdAt),
  },
  { en: 'Symbol', th: 'รหัสสินค้า', cell: order => order.symbol.code },
  {
    en: 'Goods',
    th: 'สินค้า',
    cell: (order, language) => order.symbol.name[language],
  },
  { en: 'Cooperative', th: 'สหกรณ์', cell: order => order.cooperative.name },
  {
    en: 'Buyer',
    th: 'ผู้ซื้อ',
    cell: order => order.buyer?.companyName ?? order.buyerId,
  },
  { en: 'Tonnes', th: 'ปริมาณ (ตัน)', cell: order => order.qtyT },
  {
    en: 'Weight basis',
    th: 'เกณฑ์น้ำหนัก',
    cell: (order, language) =>
      (order.symbol.weightBasis === 'dry' ? DRY : AS_WEIGHED)[language],
  },
  { en: 'Price (THB/t)', th: 'ราคา (บาท/ตัน)', cell: order => order.priceTHB },
  {
    en: 'Total (THB)',
    th: 'ยอดรวม (บาท)',
    cell: order => order.totalTHB.toFixed(2),
  },
  {
    en: 'State',
    th: 'สถานะ',
    cell: (order, language) => ORDER_STATE_NAMES[order.state][language],
  },
  {
    en: 'Deliver by',
    th: 'กำหนดส่งมอบ',
    cell: order => sheetTime(order.deliverBy),
  },
  {
    en: 'Delivered',
    th: 'ส่งมอบเมื่อ',
    cell: order => sheetTime(order.deliveredAt),
  },
  {
    en: 'Received',
    th: 'รับสินค้าเมื่อ',
    cell: order => sheetTime(order.receivedAt),
  },
  {
    en: 'Weighed tonnes',
    th: 'น้ำหนักที่ชั่งได้ (ตัน)',
    cell: order => order.weighedT,
  },
  {
    en: 'Truck or weighbridge',
    th: 'ทะเบียนรถหรือเลขใบชั่ง',
    cell: order => order.transportReference,
  },
];

const toCsv = (lines: Cell[][], options?: { bom: boolean }): string =>
  stringify(lines, {
    ...options,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });

export async function exportOrders(
  context: QueryContext,
  party: Party,
  days: { from: string; to: string },
  language: Language,
): Promise<string> {
  const { column, owner } = ownership(party);
  const numbers = context.store
    .all<{ number: number }>(
      `SELECT number FROM orders WHERE ${column} = ? AND created_at >= ? AND created_at < ?
       ORDER BY number LIMIT ?`,
      owner,
      bangkokDayStartMs(days.from),
      bangkokDayStartMs(days.to) + DAY_MS,
      MAX_ORDERS + 1,
    )
    .map(row => row.number);
  if (numbers.length > MAX_ORDERS)
    throw orderRefusals.export_too_large(MAX_ORDERS);

  // Excel reads UTF-8, and so Thai, only after a byte-order mark.
  let csv = toCsv([COLUMNS.map(heading => heading[language])], { bom: true });
  while (numbers.length > 0) {
    const lines = context.store
      .all<OrderRow>(
        `${SELECT_ORDERS} WHERE o.number IN (SELECT value FROM json_each(?)) ORDER BY o.number`,
        JSON.stringify(numbers.splice(0, ORDERS_PER_TURN)),
      )
      .map(row => toOrder(context, row))
      .map(order => COLUMNS.map(({ cell }) => cell(order, language)));
    csv += toCsv(lines);
    await nextTurn();
  }
  return csv;
}
