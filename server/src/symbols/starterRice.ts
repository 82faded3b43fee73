import type { DefinitionInput } from '@kwian/core/contract/symbols/definitionInput';

const MILLED = {
  commodity: 'rice',
  form: 'milled',
  packaging: [{ kind: 'bag', kg: 50 }],
  weightBasis: 'as_weighed',
  deliveryTerms: 'delivered',
} satisfies Partial<DefinitionInput>;

const THAI_RICE_STANDARD = {
  en: 'Thai rice standard',
  th: 'มาตรฐานสินค้าข้าวไทย',
};

const paddy = (variety: string, varietyInThai: string): DefinitionInput => ({
  ...MILLED,
  form: 'paddy',
  grade: variety,
  gradeInThai: varietyInThai,
  name: { en: `${variety} paddy`, th: `ข้าวเปลือก${varietyInThai}` },
  limits: [{ parameter: 'moisture', pricedAt: 15 }],
  packaging: [{ kind: 'bulk' }],
});

export const STARTER_RICE: Record<string, DefinitionInput> = {
  'RICE-HM-A': {
    ...MILLED,
    grade: 'Hom Mali 100% A',
    gradeInThai: 'หอมมะลิ 100% เกรด A',
    name: { en: 'Hom Mali rice 100% grade A', th: 'ข้าวหอมมะลิ 100% เกรด A' },
    standard: { en: 'Thai Hom Mali rice standard', th: 'มาตรฐานข้าวหอมมะลิไทย' },
    limits: [
      { parameter: 'moisture', max: 14 },
      { parameter: 'purity', min: 92 },
      { parameter: 'brokens', max: 4 },
      { parameter: 'chalky', max: 3 },
      { parameter: 'grain_length', min: 7 },
    ],
  },
  'RICE-WH-B': {
    ...MILLED,
    grade: 'White 100% B',
    gradeInThai: 'ขาว 100% เกรด B',
    name: { en: 'White rice 100% grade B', th: 'ข้าวขาว 100% เกรด B' },
    standard: THAI_RICE_STANDARD,
    limits: [
      { parameter: 'moisture', max: 14 },
      { parameter: 'whole_kernels', min: 60 },
      { parameter: 'brokens', max: 4.5 },
    ],
  },
  'RICE-GL-10': {
    ...MILLED,
    grade: 'Glutinous 10%',
    gradeInThai: 'เหนียว 10%',
    name: { en: 'Glutinous rice 10%', th: 'ข้าวเหนียว 10%' },
    standard: THAI_RICE_STANDARD,
    limits: [
      { parameter: 'moisture', max: 14 },
      { parameter: 'whole_kernels', min: 55 },
      { parameter: 'brokens', max: 12 },
    ],
  },
  'RICE-PB-100': {
    ...MILLED,
    form: 'parboiled',
    grade: '100% sorted',
    gradeInThai: '100% คัด',
    name: { en: 'Parboiled rice 100% sorted', th: 'ข้าวนึ่ง 100% คัด' },
    standard: THAI_RICE_STANDARD,
    limits: [
      // The source gives no figure for moisture.
      { parameter: 'moisture', perLot: true },
      { parameter: 'whole_kernels', min: 80 },
      { parameter: 'brokens', max: 4 },
      { parameter: 'yellow', max: 0.25 },
    ],
  },
  'RICE-PADDY-HM': paddy('Hom Mali', 'หอมมะลิ'),
  'RICE-PADDY-WH': paddy('White', 'เจ้า'),
  'RICE-PADDY-GL': paddy('Glutinous', 'เหนียว'),
};
