import { z } from 'zod';
import { DELIVERY_DAYS } from '../../limits';
import { plainDigits } from '../../rules/common/typedInput';
import { UNITS } from '../../rules/common/units';
import { getMaxTickTHB } from '../../rules/offers/tick';
import { outbidRuleSchema } from '../auctions/saleTerms';
import { price, TONNES_RULES, typedNumber } from '../common/amounts';
import { id, instant, optional, photoUrls, text } from '../common/fields';
import { REQUIRED, saying } from '../common/issues';
import { measurementsInput } from '../symbols/definition';

export const SMALLEST_LOT_T = 1;
export const MINUTES_PER_DAY = 24 * 60;
const MAX_DURATION_MIN = 7 * MINUTES_PER_DAY;
const MAX_CROP_YEAR_LENGTH = 20;
const MAX_NOTE_LENGTH = 500;

const TYPED_TIME = /^([01]?\d|2[0-3])[:.]?([0-5]\d)\s*(?:น\.?)?$/;

/** A Bangkok time of day, typed as 09:30, 9.30 น. or 0930, read as HH:mm. */
export const timeOfDay = z
  .string()
  .max(20)
  .transform((typed, context) => {
    const plain = plainDigits(typed);
    const [, hour, minute] = TYPED_TIME.exec(plain) ?? [];
    if (hour && minute) return `${hour.padStart(2, '0')}:${minute}`;
    context.addIssue(
      saying(
        plain === ''
          ? REQUIRED
          : {
              en: 'Enter a 24-hour time, such as 09:30',
              th: 'กรุณากรอกเวลาแบบ 24 ชั่วโมง เช่น 09:30',
            },
      ),
    );
    return z.NEVER;
  });

const lotTonnes = typedNumber({ ...TONNES_RULES, min: SMALLEST_LOT_T });

export const commitsToDelivery = z
  .boolean()
  .default(false)
  .refine(
    commits => commits,
    saying({
      en: `To publish, commit to delivering within ${DELIVERY_DAYS} days of the close`,
      th: `กรุณายืนยันว่าจะส่งมอบภายใน ${DELIVERY_DAYS} วันหลังปิดประมูล จึงจะประกาศขายได้`,
    }),
  );

const MAX_PAYMENT_DUE_DAYS = 90;
/** Thailand is about 1,650 km from end to end. */
const MAX_DELIVERY_RADIUS_KM = 2000;
const MAX_MOISTURE_DEDUCTION_KG_PER_T = 100;

/** Null or blank states no term. Absent differs only in an edit, which then keeps the current one. */
const createClearableTermSchema = (
  schema: z.ZodType<number, number | string>,
): z.ZodOptional<z.ZodType<number | null, number | string | null>> =>
  z
    .preprocess(
      (value: number | string | null) =>
        typeof value === 'string' && plainDigits(value) === '' ? null : value,
      schema.nullable(),
    )
    .optional();

export const saleTermsFields = z.object({
  outbidRule: optional(outbidRuleSchema),
  /** 0 means before unloading. */
  paymentDueDays: createClearableTermSchema(
    typedNumber({
      decimals: 0,
      min: 0,
      max: MAX_PAYMENT_DUE_DAYS,
      unit: UNITS.days,
    }),
  ),
  /** 0 means that every buyer collects. */
  deliveryRadiusKm: createClearableTermSchema(
    typedNumber({
      decimals: 0,
      min: 0,
      max: MAX_DELIVERY_RADIUS_KM,
      unit: UNITS.km,
    }),
  ),
  moistureDeductionKgPerT: createClearableTermSchema(
    typedNumber({
      decimals: 0,
      min: 1,
      max: MAX_MOISTURE_DEDUCTION_KG_PER_T,
      unit: UNITS.kgPerTonne,
    }),
  ),
});
export type SaleTermsInput = z.output<typeof saleTermsFields>;

/** What a single auction and every run of a schedule are offered on. */
export const termsFields = z.object({
  symbolId: id,
  /** The version that the seller reviewed. The offer is refused if there is a newer one. */
  symbolVersion: optional(z.number().int().positive()),
  volumeT: lotTonnes,
  minBidT: optional(lotTonnes),
  minPriceTHB: price,
  tickTHB: price,
  durationMin: typedNumber({ decimals: 0, min: 1, max: MAX_DURATION_MIN }),
  cropYear: optional(text(1, MAX_CROP_YEAR_LENGTH).overwrite(plainDigits)),
  note: optional(text(1, MAX_NOTE_LENGTH)),
  ...saleTermsFields.shape,
  commitsToDelivery,
});
export type TermsInput = z.output<typeof termsFields>;

/** What is true of one heap of goods only, and so never carries over to another run. */
export const evidenceFields = z.object({
  photoUrls: optional(photoUrls),
  measurements: optional(measurementsInput),
});
export type EvidenceInput = z.output<typeof evidenceFields>;

/** For `.superRefine()` on any object with these two fields. */
export function checkSmallestBid(
  { volumeT, minBidT }: Pick<TermsInput, 'volumeT' | 'minBidT'>,
  context: z.RefinementCtx,
): void {
  if (minBidT === undefined || minBidT <= volumeT) return;
  context.addIssue(
    saying(
      {
        en: 'The smallest bid cannot be more than the lot',
        th: 'ปริมาณเสนอซื้อขั้นต่ำต้องไม่เกินปริมาณของล็อต',
      },
      ['minBidT'],
    ),
  );
}

/** For `.superRefine()` on any object with these two fields. */
export function checkTick(
  { minPriceTHB, tickTHB }: Pick<TermsInput, 'minPriceTHB' | 'tickTHB'>,
  context: z.RefinementCtx,
): void {
  if (tickTHB <= getMaxTickTHB(minPriceTHB)) return;
  context.addIssue(
    saying(
      {
        en: 'This is over half the minimum price. The tick is the step between bids, such as ฿50 or ฿100.',
        th: 'ตัวเลขนี้เกินครึ่งหนึ่งของราคาขั้นต่ำ ช่องนี้คือจำนวนที่เพิ่มราคาแต่ละครั้ง เช่น 50 หรือ 100 บาท',
      },
      ['tickTHB'],
    ),
  );
}

/** Who promised delivery on the present terms, and when. */
export const commitmentSchema = z.object({
  userId: id,
  /** Null once that member of staff has been removed. */
  email: z.string().nullable(),
  committedAt: instant,
});
export type Commitment = z.output<typeof commitmentSchema>;
