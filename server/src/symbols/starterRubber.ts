import type { DefinitionInput } from '@kwian/core/contract/symbols/definitionInput';
import type { Localized } from '@kwian/core/language';

const RUBBER = {
  commodity: 'rubber',
  weightBasis: 'as_weighed',
  deliveryTerms: 'delivered',
} satisfies Partial<DefinitionInput>;

const SOLD_BY_DRY_WEIGHT = {
  ...RUBBER,
  grade: 'Ungraded',
  gradeInThai: 'ไม่คัดเกรด',
  limits: [{ parameter: 'drc', perLot: true }],
  weightBasis: 'dry',
} satisfies Partial<DefinitionInput>;

const smokedSheet = (
  grade: number,
  appearance: Localized,
): DefinitionInput => ({
  ...RUBBER,
  form: 'smoked_sheet',
  grade: `RSS ${grade}`,
  gradeInThai: `ชั้น ${grade}`,
  name: { en: `Smoked sheet RSS ${grade}`, th: `ยางแผ่นรมควันชั้น ${grade}` },
  standard: { en: 'Green Book', th: 'กรีนบุ๊ก (Green Book)' },
  limits: [],
  appearance,
  packaging: [{ kind: 'loose_sheets' }, { kind: 'bale', kg: 111.11 }],
});

interface BlockLimits {
  dirt: number;
  ash: number;
  pri: number;
  po?: number;
}

const block = (
  grade: number,
  { dirt, ash, pri, po }: BlockLimits,
): DefinitionInput => ({
  ...RUBBER,
  form: 'block',
  grade: `STR ${grade}`,
  name: { en: `Block rubber STR ${grade}`, th: `ยางแท่ง STR ${grade}` },
  standard: { en: 'Standard Thai Rubber', th: 'มาตรฐานยางแท่งไทย (STR)' },
  limits: [
    { parameter: 'dirt', max: dirt },
    { parameter: 'volatile_matter', max: 0.8 },
    { parameter: 'ash', max: ash },
    { parameter: 'nitrogen', max: 0.6 },
    { parameter: 'pri', min: pri },
    ...(po === undefined ? [] : [{ parameter: 'po', min: po }]),
  ],
  packaging: [{ kind: 'bale', kg: 35, perPallet: 36 }],
});

export const STARTER_RUBBER: Record<string, DefinitionInput> = {
  'RUB-RSS-1': smokedSheet(1, {
    en: 'Graded by eye: clean and dry, with pinhead bubbles only',
    th: 'คัดด้วยสายตา: แผ่นสะอาดและแห้ง มีฟองอากาศได้เพียงขนาดหัวเข็มหมุด',
  }),
  'RUB-RSS-2': {
    ...smokedSheet(2, {
      en: 'Graded by eye: slight rust or dry mould is allowed within the limit',
      th: 'คัดด้วยสายตา: มีราสนิมหรือราแห้งเล็กน้อยได้ไม่เกินเกณฑ์',
    }),
    limits: [{ parameter: 'blemished_bales', max: 5 }],
  },
  'RUB-RSS-3': smokedSheet(3, {
    en: 'Graded by eye to the Green Book; the benchmark grade',
    th: 'คัดด้วยสายตาตามกรีนบุ๊ก เป็นชั้นที่ตลาดใช้อ้างอิงราคา',
  }),
  'RUB-USS': {
    ...RUBBER,
    form: 'unsmoked_sheet',
    grade: 'Good quality',
    gradeInThai: 'คุณภาพดี',
    name: { en: 'Unsmoked sheet, good quality', th: 'ยางแผ่นดิบคุณภาพดี' },
    limits: [
      { parameter: 'moisture', max: 3 },
      { parameter: 'thickness', max: 3 },
      { parameter: 'sheet_weight', min: 800, max: 1200 },
    ],
    packaging: [{ kind: 'loose_sheets' }],
  },
  'RUB-STR-5': block(5, { dirt: 0.04, ash: 0.6, pri: 60 }),
  'RUB-STR-10': block(10, { dirt: 0.08, ash: 0.6, pri: 50, po: 30 }),
  'RUB-STR-20': block(20, { dirt: 0.16, ash: 0.8, pri: 40, po: 30 }),
  'RUB-LATEX-HA': {
    ...RUBBER,
    form: 'concentrated_latex',
    grade: 'High ammonia',
    gradeInThai: 'แอมโมเนียสูง',
    name: { en: 'Concentrated latex, high ammonia', th: 'น้ำยางข้นแอมโมเนียสูง' },
    limits: [
      { parameter: 'drc', min: 60 },
      { parameter: 'total_solids', min: 61.5 },
      { parameter: 'ammonia', min: 0.6 },
    ],
    packaging: [
      { kind: 'drum', kg: 205 },
      { kind: 'flexibag', kg: 20_000 },
    ],
  },
  'RUB-LATEX-FIELD': {
    ...SOLD_BY_DRY_WEIGHT,
    form: 'field_latex',
    name: { en: 'Field latex', th: 'น้ำยางสด' },
    packaging: [{ kind: 'tanker' }],
  },
  'RUB-CUP': {
    ...SOLD_BY_DRY_WEIGHT,
    form: 'cup_lump',
    name: { en: 'Cup lump', th: 'ยางก้อนถ้วย' },
    packaging: [{ kind: 'bulk' }],
  },
};
