const DIGIT_WORDS = [
  '',
  'หนึ่ง',
  'สอง',
  'สาม',
  'สี่',
  'ห้า',
  'หก',
  'เจ็ด',
  'แปด',
  'เก้า',
];

function spellNumber(value: number): string {
  const tens = Math.floor(value / 10);
  const units = value % 10;
  const tensWord = ['', 'สิบ', 'ยี่สิบ'][tens] ?? `${DIGIT_WORDS[tens]}สิบ`;
  return tensWord + (tens > 0 && units === 1 ? 'เอ็ด' : DIGIT_WORDS[units]);
}

/** The numbers from 1 to 99, by their Thai spelling. */
export const THAI_NUMBER_WORDS = new Map(
  Array.from({ length: 99 }, (_, index) => [spellNumber(index + 1), index + 1]),
);
