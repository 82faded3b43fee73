import type { Refusal } from '../../contract/common/refusal';
import { symbolRefusals } from '../../contract/refusals/symbols';
import type {
  Measurement,
  QualityLimit,
} from '../../contract/symbols/definition';
import { formatLimit } from '../../format/definition';
import type { Localized } from '../../language';

const WHOLE_PERCENT = 100;

const OVER_THE_WHOLE: Localized = {
  en: 'A percentage cannot be over 100',
  th: 'ค่าร้อยละต้องไม่เกิน 100',
};
const NOT_OF_THIS_SYMBOL: Localized = {
  en: 'This symbol has no such quality limit',
  th: 'รหัสสินค้านี้ไม่มีเกณฑ์คุณภาพข้อนี้',
};
export const LISTED_TWICE: Localized = {
  en: 'This is listed twice',
  th: 'รายการนี้ซ้ำกัน',
};

/** Why no goods could ever measure this. */
export const impossibleFigure = (
  value: number,
  unit: string,
): Localized | undefined =>
  unit === '%' && value > WHOLE_PERCENT ? OVER_THE_WHOLE : undefined;

/** Why a lot that measures `value` cannot be sold under this limit. */
export function measuredValueFault(
  limit: QualityLimit,
  value: number,
): Localized | undefined {
  if (value >= (limit.min ?? value) && value <= (limit.max ?? value))
    return impossibleFigure(value, limit.unit);
  return {
    en: `Outside the symbol's limit (${formatLimit(limit, 'en')}). Check the figure, or sell under another symbol.`,
    th: `ไม่ผ่านเกณฑ์ของรหัสสินค้า (${formatLimit(limit, 'th')}) ตรวจตัวเลขอีกครั้ง หรือเลือกรหัสสินค้าอื่น`,
  };
}

/** Holds a lot's measurements to its symbol's limits, naming each field at fault. */
export function measurementRefusal(
  limits: readonly QualityLimit[],
  measurements: readonly Measurement[],
): Refusal | undefined {
  const fields: Record<string, Localized> = {};
  const seen = new Set<string>();
  measurements.forEach(({ parameter, value }, index) => {
    const limit = limits.find(each => each.parameter === parameter);
    const fault = limit && measuredValueFault(limit, value);
    const path = `measurements.${index}`;
    if (!limit) fields[`${path}.parameter`] = NOT_OF_THIS_SYMBOL;
    else if (seen.has(parameter)) fields[`${path}.parameter`] = LISTED_TWICE;
    else if (fault) fields[`${path}.value`] = fault;
    seen.add(parameter);
  });
  const [first] = Object.values(fields);
  return first && symbolRefusals.quality_outside_limits(first, fields);
}
