import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import {
  formatFigure,
  formatPackaging,
  formatSpecs,
  formatUnit,
} from '@kwian/core/format/definition';
import {
  formatBaht,
  formatBahtPerKg,
  formatNumber,
} from '@kwian/core/format/numbers';
import type { Language } from '@kwian/core/language';
import { getPricedAtMoisture } from '@kwian/core/rules/offers/saleTerms';
import { getHandoverLocation } from '@kwian/core/rules/orders/handover';
import { parameterName } from '@kwian/core/rules/symbols/parameters';
import type { PdfBlock } from '../../platform/documents/content';
import {
  buildFacts,
  buildHeading,
  formatTime,
  formatTonnes,
  toLines,
  type Fact,
} from './confirmationParts';
import { HAULER_NAMES, LABELS } from './labels';

/** What an order has in common with its auction. */
type LotTerms = Pick<
  OrderDetail,
  'symbol' | 'definition' | 'lot' | 'paymentDueDays' | 'moistureDeductionKgPerT'
>;

const formatMeasurements = (
  { lot, definition }: LotTerms,
  language: Language,
): string =>
  lot.measurements
    .map(({ parameter, value }) => {
      const limit = definition.limits.find(
        each => each.parameter === parameter,
      );
      return `${parameterName(parameter)[language]} ${formatFigure(value, limit?.unit ?? '', language)}`;
    })
    .join(' · ');

/** A declared figure takes the place of "measured per lot". */
function formatLimits(
  { lot, definition }: LotTerms,
  language: Language,
): string {
  const declared = lot.measurements.map(({ parameter }) => parameter);
  const limits = definition.limits.filter(
    limit => !(limit.perLot && declared.includes(limit.parameter)),
  );
  return formatSpecs({ ...definition, limits }, language);
}

export function formatPrice(
  { priceTHB, symbol }: Pick<OrderDetail, 'priceTHB' | 'symbol'>,
  language: Language,
): string {
  const price = formatBaht(priceTHB);
  const perTonne = {
    en: `${price} a ${symbol.weightBasis === 'dry' ? 'dry tonne' : 'tonne'}`,
    th: `ตันละ ${formatNumber(priceTHB)} บาท`,
  }[language];
  return symbol.commodity === 'rubber'
    ? `${perTonne} (${formatBahtPerKg(priceTHB)}/${formatUnit('kg', language)})`
    : perTonne;
}

function formatHaulage(order: OrderDetail, language: Language): string[] {
  const { hauler, distanceKm } = order.haulage;
  const radius = order.deliveryRadiusKm
    ? formatNumber(order.deliveryRadiusKm)
    : null;
  const distance = distanceKm === null ? null : formatNumber(distanceKm);
  return toLines(
    `${HAULER_NAMES[hauler][language]} ${{ en: 'and pays the freight', th: 'และออกค่าขนส่ง' }[language]}`,
    getHandoverLocation(order).address,
    radius &&
      {
        en: `Delivery area ${radius} km${distance ? `; the buyer is ${distance} km away` : ''}`,
        th: `ระยะจัดส่ง ${radius} กม.${distance ? ` ผู้ซื้ออยู่ห่าง ${distance} กม.` : ''}`,
      }[language],
  );
}

function formatPaymentDue(
  { paymentDueDays: days }: LotTerms,
  language: Language,
): string | null {
  if (days === null) return null;
  if (days === 0) return { en: 'Before unloading', th: 'ก่อนลงสินค้า' }[language];
  return {
    en: `Within ${days} ${days === 1 ? 'day' : 'days'} of delivery`,
    th: `ภายใน ${days} วันหลังส่งมอบ`,
  }[language];
}

function formatDeduction(
  { moistureDeductionKgPerT: kg, definition }: LotTerms,
  language: Language,
): string | null {
  if (kg === null) return null;
  const percent = getPricedAtMoisture(definition);
  return {
    en: `${kg} kg a tonne for each point above ${percent}%`,
    th: `ตันละ ${kg} กก. ต่อความชื้นทุก 1% ที่เกิน ${percent}%`,
  }[language];
}

export function listGoodsFacts(terms: LotTerms, language: Language): Fact[] {
  const { symbol, lot, definition } = terms;
  const version = { en: 'version', th: 'ฉบับที่' }[language];
  return [
    [
      LABELS.goods,
      `${symbol.name[language]} (${symbol.code} ${version} ${symbol.version})`,
    ],
    [{ en: 'Specification', th: 'เกณฑ์คุณภาพ' }, formatLimits(terms, language)],
    [
      { en: 'Declared quality', th: 'คุณภาพที่สหกรณ์แจ้ง' },
      formatMeasurements(terms, language),
    ],
    [{ en: 'Crop year', th: 'ปีการผลิต' }, lot.cropYear],
    [{ en: 'Seller’s note', th: 'หมายเหตุของสหกรณ์' }, lot.note],
    [
      { en: 'Packaging', th: 'การบรรจุ' },
      formatPackaging(definition.packaging, language),
    ],
  ];
}

export const listSettlementFacts = (
  terms: LotTerms,
  language: Language,
): Fact[] => [
  [{ en: 'Payment', th: 'การชำระเงิน' }, formatPaymentDue(terms, language)],
  [
    { en: 'Moisture deduction', th: 'หักความชื้น' },
    formatDeduction(terms, language),
  ],
];

/** What was bid on. */
export function buildTerms(order: OrderDetail, language: Language): PdfBlock[] {
  return [
    buildHeading({ en: 'Goods and terms', th: 'สินค้าและเงื่อนไข' }, language),
    buildFacts(
      [
        ...listGoodsFacts(order, language),
        [
          { en: 'Quantity', th: 'ปริมาณ' },
          formatTonnes(order.qtyT, order, language),
        ],
        [{ en: 'Price', th: 'ราคา' }, formatPrice(order, language)],
        [
          { en: 'Auction closed', th: 'ปิดประมูล' },
          formatTime(order.createdAt, language),
        ],
        [LABELS.deliverBy, formatTime(order.deliverBy, language)],
        [LABELS.haulage, formatHaulage(order, language)],
        ...listSettlementFacts(order, language),
      ],
      language,
    ),
  ];
}
