import { expect, test } from 'vitest';
import { calendarDay, dayAsTyped } from './calendar';
import { parseOrRefuse } from './issues';

test.each([
  ['2027-12-31', '2027-12-31'],
  ['2570-12-31', '2027-12-31'],
  ['31/12/2570', '2027-12-31'],
  ['๓๑/๑๒/๒๕๗๐', '2027-12-31'],
  [' 1.2.2027 ', '2027-02-01'],
  ['29/2/2571', '2028-02-29'],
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
])('%s is not a day', typed => {
  expect(() => parseOrRefuse(calendarDay, typed)).toThrow('day/month/year');
});

test("a day is offered for editing in its reader's era", () => {
  expect(dayAsTyped('2027-02-01', 'th')).toBe('01/02/2570');
  expect(dayAsTyped('2027-02-01', 'en')).toBe('01/02/2027');
});
