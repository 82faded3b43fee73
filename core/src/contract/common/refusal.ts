import { z } from 'zod';
import type { Language, Localized } from '../../language';

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** Messages by field path, such as "limits.0.value". */
  fields: z.record(z.string(), z.string()).optional(),
  /** Values that a client can act on, such as the price that would be accepted. */
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
export type RefusalBody = z.output<typeof refusalSchema>;

export interface RefusalReason extends Localized {
  readonly status:
    400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503;
  /** The input that the message belongs beside. */
  readonly field?: string;
  readonly fields?: Record<string, Localized>;
  readonly details?: RefusalBody['details'];
}

/** An expected "no", as opposed to a broken invariant, which is a plain Error. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly reason: RefusalReason,
  ) {
    super(reason.en);
  }

  toBody(language: Language): RefusalBody {
    const { field, details } = this.reason;
    const fields = field ? { [field]: this.reason } : this.reason.fields;
    return {
      code: this.code,
      message: this.reason[language],
      fields:
        fields &&
        Object.fromEntries(
          Object.entries(fields).map(([path, text]) => [path, text[language]]),
        ),
      details,
    };
  }
}

type Reasons = Record<string, (...facts: never[]) => RefusalReason>;

type Refusals<R extends Reasons> = {
  readonly [Code in keyof R]: (...facts: Parameters<R[Code]>) => Refusal;
};

/** Declares an area's refusals by code: `throw orderRefusals.some_code(facts)`. */
export function defineRefusals<R extends Reasons>(reasons: R): Refusals<R> {
  return Object.fromEntries(
    Object.entries(reasons).map(([code, reason]) => [
      code,
      (...facts: never[]): Refusal => new Refusal(code, reason(...facts)),
    ]),
  ) as unknown as Refusals<R>;
}

const FIELD_CONFLICT: Localized = {
  en: 'Someone else changed this while you were editing',
  th: 'มีผู้อื่นแก้ข้อมูลนี้ระหว่างที่คุณแก้ไข',
};

export const commonRefusals = defineRefusals({
  invalid_input: (fields: Record<string, Localized>) => ({
    en: 'Check what you entered',
    th: 'กรุณาตรวจสอบข้อมูลที่กรอก',
    ...Object.values(fields)[0],
    status: 422,
    fields,
  }),
  unauthorized: (cause?: 'account_closed') => ({
    details: cause && { cause },
    status: 401,
    en: 'Sign in again',
    th: 'กรุณาเข้าสู่ระบบอีกครั้ง',
  }),
  forbidden: () => ({
    status: 403,
    en: 'Your account cannot do this',
    th: 'บัญชีของคุณไม่มีสิทธิ์ทำรายการนี้',
  }),
  not_found: () => ({
    status: 404,
    en: 'Not found. It may have been removed.',
    th: 'ไม่พบรายการนี้ อาจถูกลบไปแล้ว',
  }),
  idempotency_key_reused: (resultId?: string | null) => ({
    status: 409,
    en: 'This request was already made with other values',
    th: 'คำขอนี้เคยส่งมาแล้วด้วยข้อมูลที่ต่างกัน',
    details: resultId ? { resultId } : undefined,
  }),
  already_applied: () => ({
    status: 409,
    en: 'Your earlier request went through, but its answer cannot be shown again',
    th: 'คำขอครั้งก่อนสำเร็จแล้ว แต่แสดงผลของครั้งนั้นซ้ำไม่ได้',
  }),
  edit_conflict: (fieldNames: readonly string[]) => ({
    status: 409,
    en: 'Someone else changed the same details while you were editing. Nothing was saved.',
    th: 'มีผู้อื่นแก้ข้อมูลเดียวกันระหว่างที่คุณแก้ไข จึงยังไม่ได้บันทึก',
    fields: Object.fromEntries(fieldNames.map(name => [name, FIELD_CONFLICT])),
  }),
});
