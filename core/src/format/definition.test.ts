import { expect, it } from 'vitest';
import { formatGrade, formatLimit } from './definition';

it.each([
  ['moisture', 'th', 'ราคาที่ความชื้น 15%'],
  ['moisture', 'en', 'Moisture priced at 15%'],
  ['Brix', 'th', 'ราคาที่ Brix 15%'],
])('words a price basis of %s in %s', (parameter, language, expected) => {
  const limit = {
    parameter,
    unit: '%',
    min: null,
    max: null,
    pricedAt: 15,
    perLot: false,
  };
  expect(formatLimit(limit, language)).toBe(expected);
});

it.each([
  ['rice', 'เจ้า', 'ข้าวเจ้า'],
  ['rice', 'ข้าวหอมปทุม', 'ข้าวหอมปทุม'],
  ['rice', '100% คัด', 'ข้าว 100% คัด'],
  ['rubber', 'ชั้น 3', 'ชั้น 3'],
])('words the Thai %s grade %s as %s', (commodity, gradeInThai, expected) => {
  expect(formatGrade({ commodity, grade: 'A', gradeInThai }, 'th')).toBe(
    expected,
  );
});
