import type { z } from 'zod';
import { formatNumber } from '../../format/numbers';
import type { Language, Localized } from '../../language';
import { commonRefusals } from './refusal';

export const REQUIRED: Localized = { en: 'Fill this in', th: 'กรุณากรอกข้อมูลนี้' };
const INVALID: Localized = { en: 'This is not valid', th: 'ข้อมูลไม่ถูกต้อง' };
const CHOOSE: Localized = {
  en: 'Choose one of the options',
  th: 'กรุณาเลือกจากตัวเลือกที่มี',
};

/** Options for `.refine()` and `ctx.addIssue()` that carry a message in both languages. */
export const saying = (
  text: Localized,
  path?: PropertyKey[],
): { code: 'custom'; params: { text: Localized }; path?: PropertyKey[] } => ({
  code: 'custom',
  params: { text },
  ...(path && { path }),
});

function describeIssue(
  issue: z.core.$ZodIssue | z.core.$ZodRawIssue,
): Localized {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.text as Localized | undefined) ?? INVALID;
    case 'invalid_type':
    case 'invalid_union':
      return issue.input === undefined || issue.input === null
        ? REQUIRED
        : INVALID;
    case 'invalid_value':
      return CHOOSE;
    case 'too_small': {
      const least = formatNumber(Number(issue.minimum));
      return { en: `At least ${least}`, th: `อย่างน้อย ${least}` };
    }
    case 'too_big': {
      const most = formatNumber(Number(issue.maximum));
      return issue.origin === 'string'
        ? { en: `At most ${most} characters`, th: `ไม่เกิน ${most} ตัวอักษร` }
        : { en: `At most ${most}`, th: `ไม่เกิน ${most}` };
    }
    default:
      return INVALID;
  }
}

/** A zod error map, so that a form words each fault exactly as the server does. */
export const issueMessages =
  (language: Language): z.core.$ZodErrorMap =>
  issue =>
    describeIssue(issue)[language];

/** The message of each invalid field's first issue, by field path. */
function getFieldErrors(
  schema: z.ZodType,
  input: unknown,
): Record<string, Localized> {
  const { error } = schema.safeParse(input, { reportInput: true });
  const fieldErrors = new Map<string, Localized>();
  for (const issue of error?.issues ?? []) {
    const path = issue.path.join('.');
    if (!fieldErrors.has(path)) fieldErrors.set(path, describeIssue(issue));
  }
  return Object.fromEntries(fieldErrors);
}

/** Parses `input`, or throws an `invalid_input` refusal with the field errors. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  // Passing options slows zod down, so only invalid input is parsed with `reportInput`.
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw commonRefusals.invalid_input(getFieldErrors(schema, input));
}
