import { z } from 'zod';
import type { Language } from '../../language';
import { BUDDHIST_ERA_OFFSET, readDay } from '../../rules/common/typedDay';
import { plainDigits } from '../../rules/common/typedInput';
import { REQUIRED, saying } from './issues';

const MAX_TYPED_LENGTH = 80;

/** A date typed as 31/12/2027, 31 ธ.ค. 2570 or 2027-12-31, read as YYYY-MM-DD. */
export const calendarDay = z
  .string()
  .max(MAX_TYPED_LENGTH, { abort: true })
  .overwrite(plainDigits)
  .refine(typed => typed !== '', saying(REQUIRED))
  .transform((typed, context) => {
    const day = readDay(typed);
    if (day) return day;
    context.addIssue(
      saying({
        en: 'Enter a real date as day/month/year with a 4-digit year, such as 31/12/2027',
        th: 'กรุณากรอกวันที่เป็น วัน/เดือน/ปี 4 หลัก เช่น 31/12/2570',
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
