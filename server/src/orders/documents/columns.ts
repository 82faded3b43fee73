import type { Load } from '@kwian/core/contract/orders/loads';
import type { Order } from '@kwian/core/contract/orders/orders';
import type { WeightBasis } from '@kwian/core/contract/symbols/definition';
import {
  formatOrderOutcome,
  formatOrderState,
} from '@kwian/core/format/orderStates';
import type { Language, Localized } from '@kwian/core/language';
import type { Cell, CellType } from '../../platform/documents/content';
import { HAULER_NAMES, LABELS } from './labels';

export type Column<Row> = [
  heading: Localized,
  type: CellType,
  getCell: (row: Row, language: Language) => Cell,
];

const WEIGHT_BASES: Record<WeightBasis, Localized> = {
  dry: { en: 'Dry', th: 'น้ำหนักแห้ง' },
  as_weighed: { en: 'As weighed', th: 'น้ำหนักชั่งจริง' },
};

const REFERENCE: Column<Order> = [
  LABELS.reference,
  'text',
  order => order.reference,
];
const LOT_NUMBER: Column<Order> = [
  { en: 'Lot', th: 'ล็อต' },
  'number',
  order => order.lotNumber,
];
const GOODS_AND_PARTIES: Column<Order>[] = [
  [LABELS.goods, 'text', (order, language) => order.symbol.name[language]],
  [LABELS.cooperative, 'text', order => order.cooperative.name],
  [LABELS.buyer, 'text', order => order.buyer?.companyName ?? order.buyerId],
];
const WEIGHT_BASIS: Column<Order> = [
  { en: 'Weight basis', th: 'เกณฑ์น้ำหนัก' },
  'text',
  (order, language) => WEIGHT_BASES[order.symbol.weightBasis][language],
];

/** Programs read the CSV by position, so a new column goes last. */
export const ORDER_COLUMNS: Column<Order>[] = [
  REFERENCE,
  [
    { en: 'Closed (Bangkok time)', th: 'ปิดประมูล' },
    'time',
    order => order.createdAt,
  ],
  [{ en: 'Symbol', th: 'รหัสสินค้า' }, 'text', order => order.symbol.code],
  ...GOODS_AND_PARTIES,
  [{ en: 'Tonnes', th: 'ปริมาณ (ตัน)' }, 'number', order => order.qtyT],
  WEIGHT_BASIS,
  [
    { en: 'Price (THB/t)', th: 'ราคา (บาท/ตัน)' },
    'number',
    order => order.priceTHB,
  ],
  [{ en: 'Total (THB)', th: 'ยอดรวม (บาท)' }, 'money', order => order.totalTHB],
  [LABELS.state, 'text', formatOrderState],
  [LABELS.deliverBy, 'time', order => order.deliverBy],
  [LABELS.deliveredAt, 'time', order => order.deliveredAt],
  [LABELS.receivedAt, 'time', order => order.receivedAt],
  [
    { en: 'Weighed tonnes', th: 'น้ำหนักที่ชั่งได้ (ตัน)' },
    'number',
    order => order.weighedT,
  ],
  [LABELS.transport, 'text', order => order.transportReference],
  [
    { en: 'Delivered value (THB)', th: 'มูลค่าที่ส่งมอบ (บาท)' },
    'money',
    order => order.deliveredValueTHB,
  ],
  [
    { en: 'Reduction (THB)', th: 'ลดยอดตามคำตัดสิน (บาท)' },
    'money',
    order => order.reductionTHB,
  ],
  [
    { en: 'Final value (THB)', th: 'ยอดสุทธิ (บาท)' },
    'money',
    order => order.finalValueTHB,
  ],
  [LABELS.decision, 'text', formatOrderOutcome],
  [
    { en: 'Decision note', th: 'เหตุผลของคำตัดสิน' },
    'text',
    order => order.decision?.note,
  ],
  LOT_NUMBER,
  [
    LABELS.haulage,
    'text',
    (order, language) => HAULER_NAMES[order.haulage.hauler][language],
  ],
  [
    { en: 'Payment due (days)', th: 'กำหนดชำระ (วัน)' },
    'number',
    order => order.paymentDueDays,
  ],
  [
    { en: 'Moisture deduction (kg/t)', th: 'หักความชื้น (กก./ตัน)' },
    'number',
    order => order.moistureDeductionKgPerT,
  ],
];

export const LOAD_COLUMNS: Column<Order & { load: Load }>[] = [
  REFERENCE,
  [LABELS.load, 'number', ({ load }) => load.number],
  [LABELS.recordedAt, 'time', ({ load }) => load.createdAt],
  [LABELS.transport, 'text', ({ load }) => load.transportReference],
  [{ en: 'Net (t)', th: 'น้ำหนักสุทธิ (ตัน)' }, 'number', ({ load }) => load.netT],
  [{ en: 'DRC (%)', th: 'DRC (%)' }, 'number', ({ load }) => load.drcPercent],
  [
    { en: 'Moisture (%)', th: 'ความชื้น (%)' },
    'number',
    ({ load }) => load.moisturePercent,
  ],
  [
    { en: 'Buyer’s net (t)', th: 'ผู้ซื้อชั่งได้ (ตัน)' },
    'number',
    ({ load }) => load.reading?.netT,
  ],
  [
    { en: 'Buyer’s DRC (%)', th: 'DRC ที่ผู้ซื้อวัด (%)' },
    'number',
    ({ load }) => load.reading?.drcPercent,
  ],
  [
    { en: 'Buyer’s moisture (%)', th: 'ความชื้นที่ผู้ซื้อวัด (%)' },
    'number',
    ({ load }) => load.reading?.moisturePercent,
  ],
  [
    { en: 'Counts as (t)', th: 'น้ำหนักคิดเงิน (ตัน)' },
    'number',
    ({ load }) => load.countedT,
  ],
  WEIGHT_BASIS,
  LOT_NUMBER,
  ...GOODS_AND_PARTIES,
];
