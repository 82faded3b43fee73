import { z } from 'zod';
import type { Language } from '../../language';
import { plainDigits } from '../../rules/common/typedInput';
import { REQUIRED, saying } from './issues';

const MAX_TYPED_LENGTH = 40;
const BUDDHIST_ERA_OFFSET = 543;
const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;

const YEAR_FIRST = /^(\d{4})[\s./-]+(\d{1,2})[\s./-]+(\d{1,2})$/;
const DAY_FIRST = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/;

function readDay(typed: string): string | undefined {
  const [, typedYear, month = '', date = ''] =
    YEAR_FIRST.exec(typed.replace(DAY_FIRST, '$3-$2-$1')) ?? [];
  const isBuddhist = Number(typedYear) > LAST_YEAR;
  const year = Number(typedYear) - (isBuddhist ? BUDDHIST_ERA_OFFSET : 0);
  const day = `${year}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return year >= FIRST_YEAR && year <= LAST_YEAR && z.regexes.date.test(day)
    ? day
    : undefined;
}

/** A date typed as 31/12/2027, 31/12/2570 or 2027-12-31, read as YYYY-MM-DD. */
export const calendarDay = z
  .string()
  .max(MAX_TYPED_LENGTH)
  .overwrite(plainDigits)
  .refine(typed => typed !== '', saying(REQUIRED))
  .transform((typed, context) => {
    const day = readDay(typed);
    if (day) return day;
    context.addIssue(
      saying({
        en: 'Enter a real date as day/month/year, such as 31/12/2027',
        th: 'กรุณากรอกวันที่เป็น วัน/เดือน/ปี เช่น 31/12/2570',
      }),
    );
    return z.NEVER;
  });

/** A day as its reader would type it: 31/12/2027, or in Thai 31/12/2570. */
export function dayAsTyped(day: string, language: Language): string {
  const [year, month, date] = day.split('-');
  const offset = language === 'th' ? BUDDHIST_ERA_OFFSET : 0;
  return [date, month, Number(year) + offset].join('/');
}
