import type { Auction, CancelCause } from '../contract/auctions/auctions';
import type { Language, Localized } from '../language';
import { decisionReasonIn } from '../rules/members/decisionReasons';

const CAUSE_TEXTS: Record<CancelCause, Localized> = {
  skipped: {
    en: 'The cooperative skipped this run',
    th: 'สหกรณ์งดประมูลรอบนี้',
  },
  paused: {
    en: 'The cooperative paused its schedule',
    th: 'สหกรณ์หยุดตารางประมูลชั่วคราว',
  },
  ended: {
    en: 'The cooperative ended its schedule',
    th: 'สหกรณ์เลิกใช้ตารางประมูลแล้ว',
  },
  moved: {
    en: 'The cooperative changed its schedule',
    th: 'สหกรณ์เปลี่ยนวันหรือเวลาประมูล',
  },
  holiday: { en: 'Market holiday', th: 'วันหยุดตลาด' },
  cooperative_suspended: {
    en: 'The cooperative is suspended',
    th: 'สหกรณ์ถูกระงับการขาย',
  },
  missed: {
    en: 'The market was down for the whole of this auction',
    th: 'ระบบขัดข้องตลอดช่วงเวลาประมูล',
  },
  hold_expired: {
    en: 'It was on hold for 24 hours',
    th: 'พักการประมูลครบ 24 ชั่วโมง',
  },
  seller: { en: 'The cooperative cancelled it', th: 'สหกรณ์ยกเลิกการประมูล' },
  admin: { en: 'The market cancelled it', th: 'ผู้ดูแลตลาดยกเลิกการประมูล' },
};

/** Causes that come with a reason that a person typed. */
const hasTypedReason = (cause: CancelCause): boolean =>
  cause === 'seller' || cause === 'admin';

/** The API's `cancelReason`. One row goes to readers of both languages, so it holds both. */
export function toCancelReason(
  cause: CancelCause | null,
  typedReason: string | null,
): string | null {
  if (cause === null || cause === 'missed' || hasTypedReason(cause))
    return typedReason;
  const { th, en } = CAUSE_TEXTS[cause];
  return `${th} (${en})`;
}

export function formatCancelReason(
  { cancelCause, cancelReason }: Pick<Auction, 'cancelCause' | 'cancelReason'>,
  language: Language,
): string {
  if (cancelCause === null) return '';
  return hasTypedReason(cancelCause) && cancelReason !== null
    ? decisionReasonIn(cancelReason, language)
    : CAUSE_TEXTS[cancelCause][language];
}
