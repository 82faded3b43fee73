import type { DefinitionInput } from '@kwian/core/contract/symbols/definitionInput';

let serial = 0;

/** A milled rice that matches no other symbol, unless `changes` makes it. */
export const riceDefinition = (
  changes: Partial<DefinitionInput> = {},
): DefinitionInput => ({
  commodity: 'rice',
  form: 'milled',
  grade: `Pathum ${++serial}`,
  name: { th: 'ข้าวหอมปทุม', en: 'Pathum Thani fragrant rice' },
  limits: [
    { parameter: 'moisture', max: 14 },
    { parameter: 'brokens', max: 5 },
  ],
  packaging: [{ kind: 'bag', kg: 50 }],
  weightBasis: 'as_weighed',
  deliveryTerms: 'delivered',
  ...changes,
});

export const latexDefinition = (
  changes: Partial<DefinitionInput> = {},
): DefinitionInput => ({
  commodity: 'rubber',
  form: 'field_latex',
  grade: 'DRC 30',
  name: { th: 'น้ำยางสดคัดพิเศษ' },
  limits: [{ parameter: 'drc', min: 30 }],
  packaging: [{ kind: 'tanker' }],
  weightBasis: 'dry',
  deliveryTerms: 'collected',
  ...changes,
});

export const cassavaDefinition = (
  changes: Partial<DefinitionInput> = {},
): DefinitionInput => ({
  commodity: 'other',
  form: 'fresh',
  grade: 'A',
  name: { th: 'หัวมันสำปะหลังสด', en: 'Cassava roots' },
  limits: [{ parameter: 'เชื้อแป้ง', unit: '%', min: 25 }],
  packaging: [{ kind: 'bulk' }],
  weightBasis: 'as_weighed',
  deliveryTerms: 'delivered',
  ...changes,
});
