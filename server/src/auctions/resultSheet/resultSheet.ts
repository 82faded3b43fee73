import type { Incident } from '@kwian/core/contract/auctions/incidents';
import type { OutbidRule } from '@kwian/core/contract/auctions/saleTerms';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import { formatBaht, formatNumber } from '@kwian/core/format/numbers';
import type { Language, Localized } from '@kwian/core/language';
import { isCollectedOnly } from '@kwian/core/rules/offers/haulage';
import {
  buildFacts,
  buildHeading,
  formatTime,
  formatTonnes,
  toLines,
} from '../../orders/documents/confirmationParts';
import {
  formatPrice,
  listGoodsFacts,
  listSettlementFacts,
} from '../../orders/documents/confirmationTerms';
import { HAULER_NAMES, LABELS } from '../../orders/documents/labels';
import type {
  DocumentDefinition,
  PdfBlock,
} from '../../platform/documents/content';
import { buildBidList, buildWinners } from './bidTables';
import { loadClosedLot, type ClosedLot } from './closedLot';
import { buildEvents } from './eventTable';
import { formatInstant } from './formatInstant';

const PRICES_TO_BEAT: Record<OutbidRule, Localized> = {
  highest: { en: 'above the highest bid', th: 'จากราคาสูงสุด' },
  lowest: { en: 'above the lowest winning bid', th: 'จากราคาต่ำสุดที่ยังชนะ' },
};

function formatPreviousSale(
  { previousSale, symbol, result }: ClosedLot,
  language: Language,
): string[] {
  if (!previousSale)
    return [
      { en: 'No earlier sale of these goods', th: 'สินค้านี้ยังไม่เคยมีการซื้อขาย' }[
        language
      ],
    ];
  const { priceTHB, closedAt, symbolVersion } = previousSale;
  const changeTHB =
    result.clearingPriceTHB === null
      ? null
      : result.clearingPriceTHB - priceTHB;
  return toLines(
    `${formatPrice({ priceTHB, symbol }, language)} · ${formatTime(closedAt, language)}`,
    symbolVersion !== symbol.version &&
      {
        en: `Under version ${symbolVersion} of the specification`,
        th: `ตามเกณฑ์คุณภาพฉบับที่ ${symbolVersion}`,
      }[language],
    changeTHB !== null &&
      `${{ en: 'Change', th: 'เปลี่ยนแปลง' }[language]} ${changeTHB > 0 ? '+' : ''}${formatBaht(changeTHB)}`,
  );
}

function formatEventCounts(
  { incidents, extensions }: ClosedLot,
  language: Language,
): string {
  const count = (kind: Incident['kind']): number =>
    incidents.filter(incident => incident.kind === kind).length;
  return {
    en: `Holds ${count('held')} · Voided bids ${count('voided')} · Extensions ${extensions} · Postponements ${count('postponed')}`,
    th: `พัก ${count('held')} ครั้ง · ยกเลิกข้อเสนอ ${count('voided')} รายการ · ต่อเวลา ${extensions} ครั้ง · เลื่อนเวลาปิด ${count('postponed')} ครั้ง`,
  }[language];
}

function buildResult(lot: ClosedLot, language: Language): PdfBlock[] {
  const { symbol, fills } = lot;
  const { soldT, unsoldT, totalTHB, clearingPriceTHB } = lot.result;
  const bidderCount = new Set(fills.map(({ bid }) => bid.bidderCode)).size;
  return [
    buildHeading({ en: 'Result', th: 'ผลการประมูล' }, language),
    buildFacts(
      [
        [{ en: 'Sold', th: 'ขายได้' }, formatTonnes(soldT, lot, language)],
        [
          { en: 'Unsold', th: 'ขายไม่ได้' },
          unsoldT > 0 && formatTonnes(unsoldT, lot, language),
        ],
        [{ en: 'Total value', th: 'มูลค่ารวม' }, formatBaht(totalTHB)],
        [
          { en: 'Clearing price', th: 'ราคาประมูลเฉลี่ย' },
          clearingPriceTHB !== null &&
            formatPrice({ priceTHB: clearingPriceTHB, symbol }, language),
        ],
        [
          { en: 'Previous clearing price', th: 'ราคาประมูลเฉลี่ยครั้งก่อน' },
          formatPreviousSale(lot, language),
        ],
        [
          { en: 'Number of bidders', th: 'จำนวนผู้เสนอราคา' },
          formatNumber(bidderCount),
        ],
        [
          { en: 'Number of bids', th: 'จำนวนข้อเสนอ' },
          formatNumber(fills.length),
        ],
        [
          { en: 'Opened', th: 'เปิดประมูล' },
          formatInstant(lot.startsAt, language),
        ],
        [{ en: 'Closed', th: 'ปิดประมูล' }, formatInstant(lot.endsAt, language)],
        [
          { en: 'During the auction', th: 'ระหว่างประมูล' },
          formatEventCounts(lot, language),
        ],
      ],
      language,
    ),
  ];
}

function formatHaulage(
  { definition: { deliveryTerms }, deliveryRadiusKm }: ClosedLot,
  language: Language,
): string {
  if (isCollectedOnly({ deliveryTerms, deliveryRadiusKm }))
    return HAULER_NAMES.buyer[language];
  if (deliveryRadiusKm === null) return HAULER_NAMES.cooperative[language];
  const radius = formatNumber(deliveryRadiusKm);
  return {
    en: `The cooperative delivers within ${radius} km; other buyers collect`,
    th: `สหกรณ์ส่งถึงที่ในระยะ ${radius} กม. ไกลกว่านั้นผู้ซื้อมารับเอง`,
  }[language];
}

function buildTerms(lot: ClosedLot, language: Language): PdfBlock[] {
  const { symbol, cooperative } = lot;
  return [
    buildHeading({ en: 'Goods and terms', th: 'สินค้าและเงื่อนไข' }, language),
    buildFacts(
      [
        [LABELS.cooperative, `${cooperative.name} · ${cooperative.province}`],
        ...listGoodsFacts(lot, language),
        [
          { en: 'Offered', th: 'ปริมาณที่เสนอขาย' },
          formatTonnes(lot.volumeT, lot, language),
        ],
        [
          { en: 'Minimum price', th: 'ราคาขั้นต่ำ' },
          formatPrice({ priceTHB: lot.minPriceTHB, symbol }, language),
        ],
        [
          { en: 'Smallest bid', th: 'ปริมาณเสนอซื้อขั้นต่ำ' },
          formatTonnes(lot.minBidT, lot, language),
        ],
        [
          { en: 'Step to outbid', th: 'เพิ่มราคาขั้นต่ำครั้งละ' },
          `${formatBaht(lot.tickTHB)} ${PRICES_TO_BEAT[lot.outbidRule][language]}`,
        ],
        [LABELS.deliverBy, formatTime(lot.deliverBy, language)],
        [LABELS.haulage, formatHaulage(lot, language)],
        ...listSettlementFacts(lot, language),
      ],
      language,
    ),
  ];
}

/** Names bidders by code only, so anyone who may see the lot may have it. */
export const resultSheet: DocumentDefinition<{
  auctionId: string;
  language: Language;
}> = {
  name: 'result.pdf',
  build(context, { auctionId, language }) {
    const lot = loadClosedLot(context, auctionId);
    const title = { en: 'Auction result', th: 'ใบสรุปผลการประมูล' }[language];
    const issuedAt = formatTime(context.clock.now(), language);
    const note = {
      en: `Issued by Kwian on ${issuedAt}. Times are the server’s, in Bangkok time. A bidder’s code applies to this lot only. Each winner pays their own price, and the clearing price is the average, weighted by tonnes. Values are as at the close, before weighing.`,
      th: `ออกโดยเกวียน เมื่อ ${issuedAt} เวลาทั้งหมดเป็นเวลาของระบบตามเวลาประเทศไทย รหัสผู้เสนอราคาใช้เฉพาะล็อตนี้ ผู้ชนะแต่ละรายจ่ายตามราคาที่ตนเสนอ ราคาประมูลเฉลี่ยคิดแบบถ่วงน้ำหนักตามปริมาณ มูลค่าเป็นยอด ณ เวลาปิดประมูล ก่อนชั่งน้ำหนักจริง`,
    };
    return {
      format: 'pdf',
      language,
      title,
      subtitle: formatLotName(toLotFacts(lot), language),
      blocks: [
        ...[
          buildResult,
          buildWinners,
          buildTerms,
          buildEvents,
          buildBidList,
        ].flatMap(build => build(lot, language)),
        { kind: 'note', text: note[language] },
      ],
    };
  },
};
