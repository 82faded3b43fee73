import type {
  Definition,
  Pack,
  QualityLimit,
} from '../../contract/symbols/definition';
import type { Localized } from '../../language';
import { searchKey } from '../common/typedInput';
import { GOODS_FORMS, hasUnitWeight } from './goodsForms';
import { knownParameter, parameterName, tellsWaterContent } from './parameters';
import { impossibleFigure, LISTED_TWICE } from './quality';

export interface Fault {
  path: (string | number)[];
  text: Localized;
}

type Quality = Pick<Definition, 'commodity' | 'form' | 'limits' | 'appearance'>;

const TEXTS = {
  notForTheseGoods: {
    en: 'This does not apply to these goods',
    th: 'ใช้กับสินค้าชนิดนี้ไม่ได้',
  },
  needsFigure: {
    en: 'Enter a figure, or say that it is measured per lot',
    th: 'กรุณากรอกตัวเลข หรือเลือก “วัดเป็นรายล็อต”',
  },
  oneKindOnly: {
    en: 'Choose one: limits, a pricing basis, or measured per lot',
    th: 'เลือกได้อย่างเดียว ระหว่างค่าต่ำสุดสูงสุด ค่าที่ใช้คิดราคา หรือวัดเป็นรายล็อต',
  },
  minOverMax: {
    en: 'The minimum is above the maximum',
    th: 'ค่าต่ำสุดมากกว่าค่าสูงสุด',
  },
  kernelsOverWhole: {
    en: 'Whole kernels and brokens together cannot be over 100%',
    th: 'ข้าวเต็มเมล็ดรวมกับข้าวหักต้องไม่เกิน 100%',
  },
  solidsUnderDrc: {
    en: 'Total solids include the dry rubber, so they cannot be below the DRC',
    th: 'ของแข็งทั้งหมดรวมเนื้อยางแห้งอยู่แล้ว จึงต่ำกว่า DRC ไม่ได้',
  },
  needsQuality: {
    en: 'Add a quality limit, or describe how the goods are graded by eye',
    th: 'กรุณาเพิ่มเกณฑ์คุณภาพ หรืออธิบายลักษณะที่ใช้คัดด้วยสายตา',
  },
  needsPackaging: {
    en: 'Choose how the goods are packed',
    th: 'กรุณาเลือกการบรรจุ',
  },
  needsPackWeight: {
    en: 'Give the weight of one',
    th: 'กรุณากรอกน้ำหนักต่อหน่วย',
  },
  dryNeedsContent: {
    en: 'Dry tonnes are worked out from DRC or moisture. Add one of them to the limits.',
    th: 'น้ำหนักแห้งคำนวณจาก DRC หรือความชื้น กรุณาเพิ่มเกณฑ์ข้อใดข้อหนึ่ง',
  },
} satisfies Record<string, Localized>;

const when = (
  broken: boolean,
  text: Localized,
  ...path: Fault['path']
): Fault[] => (broken ? [{ path, text }] : []);

const under = (faults: Fault[], ...parent: Fault['path']): Fault[] =>
  faults.map(({ path, text }) => ({ path: [...parent, ...path], text }));

function figureFaults(limit: QualityLimit): Fault[] {
  const { min, max, pricedAt, perLot, unit } = limit;
  const kinds = [
    min !== null || max !== null,
    pricedAt !== null,
    perLot,
  ].filter(Boolean);
  return [
    ...(['min', 'max', 'pricedAt'] as const).flatMap(field => {
      const text = impossibleFigure(limit[field] ?? 0, unit);
      return text ? [{ path: [field], text }] : [];
    }),
    ...when(kinds.length === 0, TEXTS.needsFigure, 'max'),
    ...when(
      kinds.length > 1,
      TEXTS.oneKindOnly,
      perLot ? 'perLot' : 'pricedAt',
    ),
    ...when((min ?? 0) > (max ?? Infinity), TEXTS.minOverMax, 'min'),
  ];
}

function limitFaults({ commodity, form, limits }: Quality): Fault[] {
  const allowed: readonly string[] = GOODS_FORMS[form].parameters;
  const names = limits.map(({ parameter }) =>
    searchKey(parameterName(parameter).th),
  );
  return limits.flatMap((limit, index) => {
    const known = knownParameter(limit.parameter);
    const applies = commodity === 'other' || allowed.includes(limit.parameter);
    const faults = [
      ...when(!applies, TEXTS.notForTheseGoods, 'parameter'),
      ...when(
        names.slice(0, index).some(name => name === names[index]),
        LISTED_TWICE,
        'parameter',
      ),
      ...when(
        limit.unit !== (known ?? limit).unit,
        TEXTS.notForTheseGoods,
        'unit',
      ),
      ...figureFaults(limit),
    ];
    return under(faults, 'limits', index);
  });
}

/** Limits that are possible one by one, but that no goods could meet together. */
function contradictions({ limits }: Quality): Fault[] {
  const least = (parameter: string): number =>
    limits.find(limit => limit.parameter === parameter)?.min ?? 0;
  return limits.flatMap(({ parameter, min, max }, index) => [
    ...when(
      parameter === 'brokens' &&
        min !== null &&
        impossibleFigure(min + least('whole_kernels'), '%') !== undefined,
      TEXTS.kernelsOverWhole,
      'limits',
      index,
      'min',
    ),
    ...when(
      parameter === 'total_solids' && (max ?? Infinity) < least('drc'),
      TEXTS.solidsUnderDrc,
      'limits',
      index,
      'max',
    ),
  ]);
}

function omissions({ form, limits, appearance }: Quality): Fault[] {
  const { name: goods, required } = GOODS_FORMS[form];
  if (!required)
    return when(
      limits.length === 0 && !appearance,
      TEXTS.needsQuality,
      'limits',
    );
  const name = parameterName(required);
  const text = {
    en: `${goods.en} needs a limit for: ${name.en}`,
    th: `${goods.th}ต้องมีเกณฑ์${name.th}`,
  };
  const isMissing = !limits.some(({ parameter }) => parameter === required);
  return when(isMissing, text, 'limits');
}

function packagingFaults({ form, packaging }: Definition): Fault[] {
  const kinds = packaging.map(pack => pack.kind);
  const faultsOf = ({ kind, kg, perPallet }: Pack, index: number): Fault[] => [
    ...when(
      !GOODS_FORMS[form].packs.includes(kind),
      TEXTS.notForTheseGoods,
      'kind',
    ),
    ...when(kinds.indexOf(kind) < index, LISTED_TWICE, 'kind'),
    ...(hasUnitWeight(kind)
      ? when(kg === null, TEXTS.needsPackWeight, 'kg')
      : when((kg ?? perPallet) !== null, TEXTS.notForTheseGoods, 'kg')),
  ];
  return [
    ...when(packaging.length === 0, TEXTS.needsPackaging, 'packaging'),
    ...packaging.flatMap((pack, index) =>
      under(faultsOf(pack, index), 'packaging', index),
    ),
  ];
}

export function qualityFaults(quality: Quality): Fault[] {
  if (GOODS_FORMS[quality.form].commodity !== quality.commodity)
    return [{ path: ['form'], text: TEXTS.notForTheseGoods }];
  return [limitFaults, contradictions, omissions].flatMap(check =>
    check(quality),
  );
}

/** What keeps a definition from being a contract that goods could meet. */
export function definitionFaults(definition: Definition): Fault[] {
  const { weightBasis, limits } = definition;
  // A wrong form or a missing limit would also put the blame on fields that are right.
  const ofQuality = qualityFaults(definition);
  if (ofQuality.length > 0) return ofQuality;
  return [
    ...packagingFaults(definition),
    ...when(
      weightBasis === 'dry' && !limits.some(tellsWaterContent),
      TEXTS.dryNeedsContent,
      'weightBasis',
    ),
  ];
}
