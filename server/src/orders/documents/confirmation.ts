import { getDecisions } from '@kwian/core/contract/orders/dispute';
import type { Order, OrderDetail } from '@kwian/core/contract/orders/orders';
import { getUploadId } from '@kwian/core/contract/services/uploads';
import { formatPhone, formatTaxId } from '@kwian/core/format/identity';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import { formatBaht } from '@kwian/core/format/numbers';
import {
  formatDecision,
  formatOrderOutcome,
  formatOrderState,
} from '@kwian/core/format/orderStates';
import { formatWeighing } from '@kwian/core/format/weighing';
import type { Language } from '@kwian/core/language';
import { isFinished } from '@kwian/core/rules/orders/orderStates';
import type {
  DocumentDefinition,
  PdfBlock,
} from '../../platform/documents/content';
import { findOrder } from '../orderRows';
import { toOrderDetail } from '../queries/detail';
import {
  buildFacts,
  buildHeading,
  formatTime,
  formatTonnes,
  toLines,
  type Fact,
} from './confirmationParts';
import { buildTerms } from './confirmationTerms';
import { LABELS } from './labels';

const HEAD_OFFICE = '00000';

/** A seller sees the buyer's tax ID on this document only. */
interface ConfirmedOrder extends OrderDetail {
  taxId: string | null;
  branchNumber: string | null;
}

const formatBranch = (branchNumber: string, language: Language): string =>
  branchNumber === HEAD_OFFICE
    ? `${{ en: 'Head office', th: 'สำนักงานใหญ่' }[language]} (${HEAD_OFFICE})`
    : `${LABELS.branch[language]} ${branchNumber}`;

function formatBuyer(
  { buyer, buyerId, taxId, branchNumber }: ConfirmedOrder,
  language: Language,
): string[] {
  if (!buyer) {
    return [
      { en: `Former buyer ${buyerId}`, th: `ผู้ซื้อที่ลบบัญชีแล้ว ${buyerId}` }[
        language
      ],
    ];
  }
  return toLines(
    buyer.companyName,
    taxId && `${LABELS.taxId[language]} ${formatTaxId(taxId)}`,
    branchNumber && formatBranch(branchNumber, language),
    buyer.address,
    buyer.phone && formatPhone(buyer.phone),
  );
}

function buildParties(order: ConfirmedOrder, language: Language): PdfBlock[] {
  const { name, address, province, phone } = order.cooperative;
  return [
    buildHeading({ en: 'Parties', th: 'คู่สัญญา' }, language),
    {
      kind: 'table',
      columns: [
        { heading: { en: 'Seller', th: 'ผู้ขาย' }[language], width: 1 },
        { heading: LABELS.buyer[language], width: 1 },
      ],
      rows: [
        [
          toLines(name, address ?? province, phone && formatPhone(phone)),
          formatBuyer(order, language),
        ],
      ],
    },
  ];
}

const buildLotPhotos = ({ lot }: OrderDetail): PdfBlock[] =>
  lot.photoUrls.length > 0
    ? [{ kind: 'photos', uploadIds: lot.photoUrls.map(getUploadId) }]
    : [];

function buildLoads(order: Order, language: Language): PdfBlock[] {
  if (order.weighedT === null) return [];
  return [
    buildHeading({ en: 'Loads', th: 'เที่ยวรถ' }, language),
    {
      kind: 'table',
      columns: [
        { heading: LABELS.load[language], width: 4 },
        { heading: LABELS.recordedAt[language], width: 10.5 },
        {
          heading: { en: 'Plate or ticket', th: 'ทะเบียน/ใบชั่ง' }[language],
          width: 8.5,
        },
        { heading: { en: 'Cooperative’s', th: 'สหกรณ์ชั่ง' }[language], width: 9 },
        { heading: { en: 'Buyer’s', th: 'ผู้ซื้อชั่ง' }[language], width: 9 },
        {
          heading: { en: 'Counts as', th: 'น้ำหนักคิดเงิน' }[language],
          width: 12,
          align: 'right',
        },
      ],
      rows: order.loads.map(load => [
        String(load.number),
        toLines(formatTime(load.createdAt, language)),
        toLines(load.transportReference),
        formatWeighing(load, language),
        load.reading ? formatWeighing(load.reading, language) : '',
        formatTonnes(load.countedT, order, language),
      ]),
      totalRow: [
        { en: 'Total', th: 'รวม' }[language],
        '',
        '',
        '',
        '',
        formatTonnes(order.weighedT, order, language),
      ],
    },
  ];
}

function buildOutcome(order: OrderDetail, language: Language): PdfBlock[] {
  const { deliveredValueTHB, reductionTHB, loads } = order;
  const decisions = getDecisions(order.disputes).map((decision): Fact => [
    LABELS.decision,
    toLines(
      formatDecision(decision, language),
      decision.note,
      formatTime(decision.decidedAt, language),
    ),
  ]);
  const declined =
    decisions.length === 0 && formatOrderOutcome(order, language);
  return [
    buildHeading({ en: 'State and value', th: 'สถานะและมูลค่า' }, language),
    buildFacts(
      [
        [LABELS.state, toLines(formatOrderState(order, language), declined)],
        [LABELS.deliveredAt, formatTime(order.deliveredAt, language)],
        [LABELS.transport, loads.length === 0 && order.transportReference],
        [LABELS.receivedAt, formatTime(order.receivedAt, language)],
        ...decisions,
        [
          { en: 'Contract total', th: 'ยอดตามสัญญา' },
          formatBaht(order.totalTHB),
        ],
        [
          { en: 'Delivered value', th: 'มูลค่าที่ส่งมอบ' },
          loads.length > 0 && formatBaht(deliveredValueTHB ?? 0),
        ],
        [
          { en: 'Reduction', th: 'ลดยอดตามคำตัดสิน' },
          reductionTHB > 0 && formatBaht(-reductionTHB),
        ],
        [
          { en: 'Final value', th: 'ยอดสุทธิ' },
          isFinished(order.state) && formatBaht(order.finalValueTHB),
        ],
      ],
      language,
    ),
  ];
}

export const tradeConfirmation: DocumentDefinition<{
  orderId: string;
  language: Language;
}> = {
  name: 'confirmation.pdf',
  build(context, { orderId, language }) {
    const row = findOrder(context, orderId);
    const order: ConfirmedOrder = {
      ...toOrderDetail(context, row),
      taxId: row.buyer_tax_id,
      branchNumber: row.buyer_branch_number,
    };
    const title = { en: 'Trade confirmation', th: 'ใบยืนยันการซื้อขาย' }[language];
    const cancelled =
      order.cancelledBy && `(${formatOrderState(order, language)})`;
    const issuedAt = formatTime(context.clock.now(), language);
    const note = {
      en: `Issued by Kwian on ${issuedAt}. Times are Bangkok time. Buyer and cooperative settle payment between themselves; this is not a tax invoice or a receipt.`,
      th: `ออกโดยเกวียน เมื่อ ${issuedAt} ตามเวลาประเทศไทย ผู้ซื้อและสหกรณ์ชำระเงินกันโดยตรง เอกสารนี้ไม่ใช่ใบกำกับภาษีหรือใบเสร็จรับเงิน`,
    };
    return {
      format: 'pdf',
      language,
      title: toLines(title, order.reference, cancelled).join(' '),
      subtitle: formatLotName(toLotFacts(order), language),
      blocks: [
        ...[
          buildParties,
          buildTerms,
          buildLotPhotos,
          buildLoads,
          buildOutcome,
        ].flatMap(build => build(order, language)),
        { kind: 'note', text: note[language] },
      ],
    };
  },
};
