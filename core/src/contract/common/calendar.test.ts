import { expect, test } from 'vitest';
import { bangkokDay, formatBangkok } from '../../format/time';
import { calendarDay, dayAsTyped } from './calendar';
import { parseOrRefuse } from './issues';

test.each([
  ['2027-12-31', '2027-12-31'],
  ['2570-12-31', '2027-12-31'],
  ['31/12/2570', '2027-12-31'],
  ['๓๑/๑๒/๒๕๗๐', '2027-12-31'],
  [' 1.2.2027 ', '2027-02-01'],
  ['29/2/2571', '2028-02-29'],
  ['29 ก.พ. 2571', '2028-02-29'],
  ['1 กรกฏาคม 2570', '2027-07-01'],
  ['1.7.2570 เวลา 14.30 น.', '2027-07-01'],
  ['1 Sept 2027', '2027-09-01'],
  ['พ. 5 พ.ค. 2570', '2027-05-05'],
  ['31 ธ.ค. 2570', '2027-12-31'],
  ['31 ธันวา 2570', '2027-12-31'],
  ['14 กุมภา 2570', '2027-02-14'],
  ['31ธค2570', '2027-12-31'],
  ['31 ธันวาคม พ.ศ. 2570', '2027-12-31'],
  ['วันที่ ๓๑ เดือน ธันวาคม พ.ศ. ๒๕๗๐', '2027-12-31'],
  ['วันศุกร์ที่ 31 ธันวาคม พุทธศักราช 2570', '2027-12-31'],
  ['31 ธ.ค. ค.ศ. 2027', '2027-12-31'],
  ['31 Dec 2027', '2027-12-31'],
  ['31-DEC-2027', '2027-12-31'],
  ['31 December 2570', '2027-12-31'],
  ['31 December B.E. 2570', '2027-12-31'],
  ['Friday, December 31st, 2027', '2027-12-31'],
  ['\u200e31/12/2027\u2063', '2027-12-31'],
  ['2027-12-31 23:30', '2027-12-31'],
])('%s is read as %s', (typed, day) => {
  expect(calendarDay.parse(typed)).toBe(day);
});

test.each([
  '29/2/2570',
  '31/4/2027',
  '12/31/2027',
  '31/12/70',
  '1/1/9999',
  'soon',
  '31 ธ.ค. 70',
  '31 พ.ย. 2570',
  '31 ธ.ค. พ.ศ. 2027',
  '31 ธ.ค. ค.ศ. 2570',
  '31 ธ.ค.',
  'ธันวาคม 2570',
  'before 31 Dec 2027',
  '1-31 Dec 2027',
  '2027-12-31T20:00:00Z',
])('%s is not a day', typed => {
  expect(() => parseOrRefuse(calendarDay, typed)).toThrow('day/month/year');
});

test('every date that the apps print is read back, in both languages', () => {
  for (let index = 0; index < 366; index++) {
    const instant = Date.UTC(2028, 0, 1 + index, 20);
    for (const language of ['th', 'en'] as const) {
      for (const style of ['date', 'dateTime'] as const) {
        const printed = formatBangkok(instant, style, language);
        expect(calendarDay.parse(printed)).toBe(bangkokDay(instant));
      }
    }
  }
});

test("a day is offered for editing in its reader's era", () => {
  expect(dayAsTyped('2027-02-01', 'th')).toBe('01/02/2570');
  expect(dayAsTyped('2027-02-01', 'en')).toBe('01/02/2027');
});
