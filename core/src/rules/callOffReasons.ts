import type { Language, Localized } from '../language';
import { decisionReasonIn } from './decisionReasons';

/** Why a schedule's run is cancelled when nobody types a reason. */
const REASONS = {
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
} satisfies Record<string, Localized>;

export type CallOffCause = keyof typeof REASONS;

const inBothLanguages = ({ th, en }: Localized): string => `${th} (${en})`;

/** An auction keeps one reason for all its readers, so this one holds both languages. */
export const callOffReason = (cause: CallOffCause): string =>
  inBothLanguages(REASONS[cause]);

export const isSkipReason = (cancelReason: string | null): boolean =>
  cancelReason === callOffReason('skipped');

/** An auction's `cancelReason` for one reader: a typed reason stays as it was typed. */
export const cancelReasonIn = (reason: string, language: Language): string =>
  Object.values(REASONS).find(text => inBothLanguages(text) === reason)?.[
    language
  ] ?? decisionReasonIn(reason, language);
