import { formatBaht, formatNumber } from '@kwian/core/format/numbers';
import type { Language, Localized } from '@kwian/core/language';
import { byRank } from '@kwian/core/rules/auctions/allocation';
import {
  kgToTonnes,
  satangToBaht,
  totalSatang,
} from '@kwian/core/rules/common/money';
import { buildHeading } from '../../orders/documents/confirmationParts';
import type { PdfBlock, PdfColumn } from '../../platform/documents/content';
import type { ClosedLot, NumberedFill } from './closedLot';
import { formatInstant } from './formatInstant';

/** About 220 pages. Documents are made one at a time, so a longer sheet would delay the others. */
const MAX_PRINTED_BIDS = 10_000;

function buildBidColumns(
  { symbol }: ClosedLot,
  language: Language,
): PdfColumn[] {
  const unit =
    symbol.weightBasis === 'dry'
      ? { en: 'dry t', th: 'ตันแห้ง' }
      : { en: 't', th: 'ตัน' };
  return [
    { heading: { en: 'Bid', th: 'ลำดับ' }[language], width: 4 },
    { heading: { en: 'Time', th: 'เวลา' }[language], width: 11 },
    { heading: { en: 'Bidder', th: 'รหัสผู้เสนอ' }[language], width: 6 },
    {
      heading: { en: `Price per ${unit.en}`, th: `ราคาต่อ${unit.th}` }[language],
      width: 8,
      align: 'right',
    },
    {
      heading: { en: `Quantity (${unit.en})`, th: `ปริมาณ (${unit.th})` }[
        language
      ],
      width: 8.5,
      align: 'right',
    },
  ];
}

const formatBidCells = (
  { number, bid }: NumberedFill,
  qtyKg: number,
  language: Language,
): string[] => [
  String(number),
  formatInstant(bid.createdAt, language),
  bid.bidderCode,
  formatBaht(bid.priceTHB),
  formatNumber(kgToTonnes(qtyKg)),
];

export function buildWinners(lot: ClosedLot, language: Language): PdfBlock[] {
  const winners = lot.fills
    .filter(fill => fill.filledKg > 0)
    .sort((a, b) => byRank(a.bid, b.bid));
  if (winners.length === 0) return [];
  return [
    buildHeading({ en: 'Winners', th: 'ผู้ชนะการประมูล' }, language),
    {
      kind: 'table',
      columns: [
        ...buildBidColumns(lot, language),
        {
          heading: { en: 'Value', th: 'มูลค่า' }[language],
          width: 12,
          align: 'right',
        },
      ],
      rows: winners.map(fill => [
        ...formatBidCells(fill, fill.filledKg, language),
        formatBaht(satangToBaht(totalSatang(fill.filledKg, fill.bid.priceTHB))),
      ]),
      totalRow: [
        { en: 'Total', th: 'รวม' }[language],
        '',
        '',
        '',
        formatNumber(lot.result.soldT),
        formatBaht(lot.result.totalTHB),
      ],
    },
  ];
}

function describeOutcome({ bid, filledKg }: NumberedFill): Localized {
  if (bid.isVoided) return { en: 'Voided', th: 'ผู้ดูแลตลาดยกเลิก' };
  if (bid.endedAs === 'withdrawn') return { en: 'Withdrawn', th: 'ถูกถอน' };
  if (bid.endedAs === 'replaced')
    return { en: 'Raised later', th: 'เพิ่มราคาภายหลัง' };
  if (filledKg === 0) return { en: 'Outbid', th: 'ไม่ชนะ' };
  if (filledKg === bid.qtyKg) return { en: 'Won', th: 'ชนะ' };
  const wonT = formatNumber(kgToTonnes(filledKg));
  const askedT = formatNumber(kgToTonnes(bid.qtyKg));
  return { en: `Won ${wonT} of ${askedT}`, th: `ชนะ ${wonT} จาก ${askedT}` };
}

export function buildBidList(lot: ClosedLot, language: Language): PdfBlock[] {
  if (lot.fills.length === 0) return [];
  const printedCount = formatNumber(MAX_PRINTED_BIDS);
  const bidCount = formatNumber(lot.fills.length);
  const heading =
    lot.fills.length > MAX_PRINTED_BIDS
      ? {
          en: `The last ${printedCount} of ${bidCount} bids`,
          th: `ข้อเสนอ ${printedCount} รายการสุดท้าย จาก ${bidCount} รายการ`,
        }
      : { en: 'Every bid', th: 'ข้อเสนอทั้งหมด' };
  return [
    buildHeading(heading, language),
    {
      kind: 'table',
      columns: [
        ...buildBidColumns(lot, language),
        {
          heading: { en: 'Outcome', th: 'ผล' }[language],
          width: 12,
          align: 'right',
        },
      ],
      rows: lot.fills
        .slice(-MAX_PRINTED_BIDS)
        .map(fill => [
          ...formatBidCells(fill, fill.bid.qtyKg, language),
          describeOutcome(fill)[language],
        ]),
    },
  ];
}
