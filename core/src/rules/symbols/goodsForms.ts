import type { Commodity } from '../../contract/common/fields';
import {
  goodsForm,
  type GoodsForm,
  type PackKind,
} from '../../contract/symbols/definition';
import type { Localized } from '../../language';
import type { ParameterKey } from './parameters';

interface FormRules {
  readonly commodity: Commodity;
  readonly name: Localized;
  /** How a suggested code begins. */
  readonly codeStem: string;
  readonly parameters: readonly ParameterKey[];
  /** The parameter without which nobody can price these goods. */
  readonly required?: ParameterKey;
  readonly packs: readonly PackKind[];
}

const KERNELS = {
  commodity: 'rice',
  parameters: [
    'moisture',
    'purity',
    'whole_kernels',
    'brokens',
    'chalky',
    'yellow',
    'grain_length',
    'foreign_matter',
  ],
  required: 'moisture',
  packs: ['bag', 'bulk'],
} as const;

const SHEETS = {
  commodity: 'rubber',
  parameters: ['moisture', 'thickness', 'sheet_weight', 'blemished_bales'],
  packs: ['loose_sheets', 'bale'],
} as const;

const LATEX = {
  commodity: 'rubber',
  codeStem: 'RUB-LATEX',
  parameters: ['drc', 'total_solids', 'ammonia'],
  required: 'drc',
  packs: ['tanker', 'drum', 'flexibag'],
} as const;

const PRODUCE = {
  commodity: 'other',
  codeStem: 'CROP',
  parameters: ['moisture', 'foreign_matter'],
  packs: ['bulk', 'bag', 'crate', 'bale', 'drum', 'tanker'],
} as const;

/** What each form of goods can be graded by and packed in. */
export const GOODS_FORMS: Record<GoodsForm, FormRules> = {
  paddy: {
    ...KERNELS,
    name: { en: 'Paddy', th: 'ข้าวเปลือก' },
    codeStem: 'RICE-PADDY',
  },
  brown: {
    ...KERNELS,
    name: { en: 'Brown rice', th: 'ข้าวกล้อง' },
    codeStem: 'RICE-BR',
  },
  milled: {
    ...KERNELS,
    name: { en: 'Milled rice', th: 'ข้าวสาร' },
    codeStem: 'RICE',
  },
  parboiled: {
    ...KERNELS,
    name: { en: 'Parboiled rice', th: 'ข้าวนึ่ง' },
    codeStem: 'RICE-PB',
  },
  smoked_sheet: {
    ...SHEETS,
    name: { en: 'Smoked sheet', th: 'ยางแผ่นรมควัน' },
    codeStem: 'RUB-RSS',
  },
  unsmoked_sheet: {
    ...SHEETS,
    name: { en: 'Unsmoked sheet', th: 'ยางแผ่นดิบ' },
    codeStem: 'RUB-USS',
    required: 'moisture',
  },
  block: {
    commodity: 'rubber',
    name: { en: 'Block rubber', th: 'ยางแท่ง' },
    codeStem: 'RUB-STR',
    parameters: ['dirt', 'ash', 'nitrogen', 'volatile_matter', 'pri', 'po'],
    required: 'dirt',
    packs: ['bale'],
  },
  concentrated_latex: {
    ...LATEX,
    name: { en: 'Concentrated latex', th: 'น้ำยางข้น' },
  },
  field_latex: { ...LATEX, name: { en: 'Field latex', th: 'น้ำยางสด' } },
  cup_lump: {
    commodity: 'rubber',
    name: { en: 'Cup lump', th: 'ยางก้อนถ้วย' },
    codeStem: 'RUB-CUP',
    parameters: ['drc', 'dirt'],
    required: 'drc',
    packs: ['bulk', 'bag'],
  },
  fresh: { ...PRODUCE, name: { en: 'Fresh produce', th: 'ผลผลิตสด' } },
  dried: { ...PRODUCE, name: { en: 'Dried produce', th: 'ผลผลิตแห้ง' } },
  processed: {
    ...PRODUCE,
    name: { en: 'Processed produce', th: 'ผลผลิตแปรรูป' },
  },
};

export const formsOf = (commodity: Commodity): GoodsForm[] =>
  goodsForm.options.filter(form => GOODS_FORMS[form].commodity === commodity);

const LOOSE_PACKS: readonly PackKind[] = ['bulk', 'loose_sheets', 'tanker'];

/** Whether one pack of this kind has a set weight. */
export const hasUnitWeight = (kind: PackKind): boolean =>
  !LOOSE_PACKS.includes(kind);
