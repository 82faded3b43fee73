import type {
  HoldCause,
  Incident,
} from '@kwian/core/contract/auctions/incidents';
import { formatBaht } from '@kwian/core/format/numbers';
import type { Instant } from '@kwian/core/format/time';
import type { Language, Localized } from '@kwian/core/language';
import { MAX_EXTENSIONS } from '@kwian/core/rules/auctions/auctionTime';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import {
  buildHeading,
  formatTonnes,
  toLines,
} from '../../orders/documents/confirmationParts';
import type { PdfBlock } from '../../platform/documents/content';
import type { ClosedLot, Extension } from './closedLot';
import { formatInstant } from './formatInstant';

const INCIDENT_NAMES: Record<Incident['kind'], Localized> = {
  postponed: {
    en: 'Close postponed after an outage',
    th: 'เลื่อนเวลาปิดเพราะระบบขัดข้อง',
  },
  held: { en: 'Put on hold', th: 'พักการประมูล' },
  resumed: { en: 'Resumed', th: 'เปิดประมูลต่อ' },
  voided: { en: 'Bid voided by the market', th: 'ผู้ดูแลตลาดยกเลิกข้อเสนอ' },
  repaired: {
    en: 'Totals recounted from the bids',
    th: 'คำนวณยอดใหม่จากข้อเสนอ',
  },
};

const HOLD_CAUSES: Record<HoldCause, Localized> = {
  admin: { en: 'by the market', th: 'โดยผู้ดูแลตลาด' },
  outage: { en: 'after a long outage', th: 'เพราะระบบขัดข้องเป็นเวลานาน' },
  restore: { en: 'after a restore from backup', th: 'หลังกู้คืนข้อมูลสำรอง' },
  totals_mismatch: {
    en: 'as its totals differed from its bids',
    th: 'เพราะยอดรวมไม่ตรงกับข้อเสนอ',
  },
};

interface SheetEvent {
  readonly seq: number;
  readonly createdAt: Instant;
  readonly lines: string[];
  /** Null while the countdown is stopped. */
  readonly endsAt: Instant | null;
}

function formatBid(
  lot: ClosedLot,
  seq: number | undefined,
  language: Language,
): string | undefined {
  const fill = lot.fills.find(({ bid }) => bid.seq === seq);
  if (!fill) return undefined;
  const { bidderCode, priceTHB, qtyKg } = fill.bid;
  const tonnes = formatTonnes(kgToTonnes(qtyKg), lot, language);
  return {
    en: `Bid ${fill.number} by ${bidderCode}: ${tonnes} at ${formatBaht(priceTHB)}`,
    th: `ข้อเสนอลำดับ ${fill.number} ของ ${bidderCode}: ${tonnes} ราคา ${formatBaht(priceTHB)}`,
  }[language];
}

const isHeldAfter = ({ incidents }: ClosedLot, { seq }: Incident): boolean =>
  incidents.findLast(other => other.seq <= seq && other.kind !== 'voided')
    ?.kind === 'held';

function describeIncident(
  lot: ClosedLot,
  incident: Incident,
  language: Language,
): SheetEvent {
  const { kind, holdCause, outageStartedAt, reason } = incident;
  const name = INCIDENT_NAMES[kind][language];
  return {
    seq: incident.seq,
    createdAt: incident.createdAt,
    endsAt: isHeldAfter(lot, incident) ? null : incident.endsAt,
    lines: toLines(
      holdCause ? `${name} ${HOLD_CAUSES[holdCause][language]}` : name,
      formatBid(lot, incident.voidedBid?.seq, language),
      outageStartedAt &&
        `${{ en: 'Down since', th: 'ขัดข้องตั้งแต่' }[language]} ${formatInstant(outageStartedAt, language)}`,
      reason &&
        `${{ en: 'Reason', th: 'เหตุผล' }[language]}: ${decisionReasonIn(reason, language)}`,
    ),
  };
}

const describeExtension = (
  lot: ClosedLot,
  { number, bidSeq, createdAt, endsAt }: Extension,
  language: Language,
): SheetEvent => ({
  seq: bidSeq,
  createdAt,
  endsAt,
  lines: toLines(
    {
      en: `Extension ${number} of ${MAX_EXTENSIONS}, for a bid in the last minute`,
      th: `ต่อเวลาครั้งที่ ${number} จาก ${MAX_EXTENSIONS} เพราะมีข้อเสนอในนาทีสุดท้าย`,
    }[language],
    formatBid(lot, bidSeq, language),
  ),
});

export function buildEvents(lot: ClosedLot, language: Language): PdfBlock[] {
  const events = [
    ...lot.incidents.map(incident => describeIncident(lot, incident, language)),
    ...lot.extensionLog.map(extension =>
      describeExtension(lot, extension, language),
    ),
  ].sort((a, b) => a.seq - b.seq);
  if (events.length === 0) return [];
  return [
    buildHeading(
      {
        en: 'Holds, voids and extensions',
        th: 'การพัก การยกเลิกข้อเสนอ และการต่อเวลา',
      },
      language,
    ),
    {
      kind: 'table',
      columns: [
        { heading: { en: 'Time', th: 'เวลา' }[language], width: 11 },
        {
          heading: { en: 'What happened', th: 'เหตุการณ์' }[language],
          width: 27,
        },
        {
          heading: { en: 'Then due to close', th: 'กำหนดปิดหลังจากนั้น' }[language],
          width: 11,
          align: 'right',
        },
      ],
      rows: events.map(({ createdAt, lines, endsAt }) => [
        formatInstant(createdAt, language),
        lines,
        endsAt === null ? '–' : formatInstant(endsAt, language),
      ]),
    },
  ];
}
