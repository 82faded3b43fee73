import { z } from 'zod';
import { formatNumber } from '../../format/numbers';
import type { Localized } from '../../language';
import { MAX_ID_LENGTH, MAX_PHOTOS } from '../../limits';
import { cleanText } from '../../rules/common/typedInput';
import { REQUIRED, saying } from './issues';

// Every input schema accepts its own output, as the app parses a form and the server parses it again.

export const id = z.string().min(1).max(MAX_ID_LENGTH);
export const instant = z.iso.datetime();
export const localized = z.object({ th: z.string(), en: z.string() });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const COMMODITIES = ['rice', 'rubber', 'other'] as const;
export const commodity = z.enum(COMMODITIES);
export type Commodity = z.output<typeof commodity>;

const tooShort = (min: number): Localized => ({
  en: `At least ${formatNumber(min)} characters`,
  th: `อย่างน้อย ${formatNumber(min)} ตัวอักษร`,
});

/** Typed text, trimmed and without invisible characters. Not for a password. */
export const text = (min: number, max: number): z.ZodString =>
  z
    .string()
    .overwrite(cleanText)
    .max(max)
    .refine(value => value !== '', { ...saying(REQUIRED), abort: true })
    .refine(value => value.length >= min, saying(tooShort(min)));

const blankToUndefined = (value: unknown): unknown =>
  value === null || (typeof value === 'string' && cleanText(value) === '')
    ? undefined
    : value;

/** A field that may be left out, null or blank; all three read as absent. */
export const optional = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodOptional<
  z.ZodType<
    z.output<Schema> | undefined,
    z.input<Schema> | '' | null | undefined
  >
> =>
  z
    .preprocess<
      unknown,
      z.ZodOptional<Schema>,
      z.input<Schema> | '' | null | undefined
    >(blankToUndefined, schema.optional())
    .optional();

/** The `revision` that an edit started from. Without it, the edit replaces every field. */
export const baseRevision = optional(z.int().min(1));

export const email = z
  .string()
  .overwrite(cleanText)
  .toLowerCase()
  .max(254, { abort: true })
  .refine(value => value !== '', { ...saying(REQUIRED), abort: true })
  .refine(
    value => z.regexes.email.test(value),
    saying({
      en: 'Enter an e-mail address, such as name@example.com',
      th: 'กรุณากรอกอีเมลให้ถูกต้อง เช่น name@example.com',
    }),
  );

/** A path that `POST /uploads` returned. */
export const photoUrl = z
  .string()
  .refine(
    value => /^\/uploads\/[\w-]{1,64}$/.test(value),
    saying({ en: 'Add a photo', th: 'กรุณาแนบรูปถ่าย' }),
  );

export const TOO_MANY_PHOTOS: Localized = {
  en: `Up to ${MAX_PHOTOS} photos`,
  th: `แนบรูปได้ไม่เกิน ${MAX_PHOTOS} รูป`,
};

// Counted first, which spares wording a fault for each item of a huge list.
export const photoUrls = z.preprocess((urls: string[], context) => {
  if (Array.isArray(urls) && urls.length > MAX_PHOTOS) {
    context.addIssue(saying(TOO_MANY_PHOTOS));
  }
  return urls;
}, z.array(photoUrl));
