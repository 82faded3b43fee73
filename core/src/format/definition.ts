import type {
  Definition,
  Pack,
  PackKind,
  QualityLimit,
} from '../contract/symbols/definition';
import type { Language, Localized } from '../language';
import { kgToTonnes } from '../rules/common/money';
import { parameterName } from '../rules/symbols/parameters';
import { formatNumber } from './numbers';

const THAI_UNITS = new Map([
  ['mm', 'มม.'],
  ['g', 'กรัม'],
  ['kg', 'กก.'],
  ['t', 'ตัน'],
]);

export const PACK_NAMES: Record<PackKind, Localized> = {
  bulk: { en: 'Bulk', th: 'เทกอง' },
  bag: { en: 'Bags', th: 'กระสอบ' },
  loose_sheets: { en: 'Loose sheets', th: 'แผ่นไม่อัดก้อน' },
  bale: { en: 'Bales', th: 'อัดก้อน' },
  drum: { en: 'Drums', th: 'ถัง' },
  flexibag: { en: 'Flexibag', th: 'ถุงเฟล็กซี' },
  tanker: { en: 'Tanker', th: 'รถแท็งก์' },
  crate: { en: 'Crates', th: 'ลัง' },
};

export const formatUnit = (unit: string, language: Language): string =>
  (language === 'th' && THAI_UNITS.get(unit)) || unit;

/** "14%", "7 mm" or "60". */
export function formatFigure(
  value: number,
  unit: string,
  language: Language,
): string {
  const gap = unit === '%' || unit === '' ? '' : ' ';
  return `${formatNumber(value)}${gap}${formatUnit(unit, language)}`;
}

/** Thai words run together, but a space sets off Latin letters and digits. */
const joinThai = (prefix: string, text: string): string =>
  /^[ก-๛]/.test(text) ? prefix + text : `${prefix} ${text}`;

/** What a limit promises: "max 14%", "800–1,200 g". Only "ราคาที่ความชื้น 15%" names its parameter. */
export function formatBounds(limit: QualityLimit, language: Language): string {
  const { min, max, pricedAt, unit } = limit;
  const after = (words: Localized, value: number): string =>
    `${words[language]} ${formatFigure(value, unit, language)}`;
  if (min !== null && max !== null)
    return `${formatNumber(min)}–${formatFigure(max, unit, language)}`;
  if (min !== null) return after({ en: 'min', th: 'ไม่ต่ำกว่า' }, min);
  if (max !== null) return after({ en: 'max', th: 'ไม่เกิน' }, max);
  if (pricedAt !== null)
    return after(
      {
        en: 'priced at',
        th: joinThai('ราคาที่', parameterName(limit.parameter).th),
      },
      pricedAt,
    );
  return { en: 'measured per lot', th: 'วัดเป็นรายล็อต' }[language];
}

export function formatLimit(limit: QualityLimit, language: Language): string {
  const bounds = formatBounds(limit, language);
  if (language === 'th' && limit.pricedAt !== null) return bounds;
  return `${parameterName(limit.parameter)[language]} ${bounds}`;
}

/** The quality of a definition in one line: a symbol's `specs`. */
export const formatSpecs = (
  { limits, appearance }: Pick<Definition, 'limits' | 'appearance'>,
  language: Language,
): string =>
  [
    ...limits.map(limit => formatLimit(limit, language)),
    ...(appearance ? [appearance[language]] : []),
  ].join(' · ');

/** A Thai rice grade does not stand alone: เจ้า reads as ข้าวเจ้า. */
export function formatGrade(
  {
    commodity,
    grade,
    gradeInThai,
  }: Pick<Definition, 'commodity' | 'grade' | 'gradeInThai'>,
  language: Language,
): string {
  if (language === 'en') return grade;
  const thaiGrade = gradeInThai ?? grade;
  return commodity === 'rice' && !thaiGrade.includes('ข้าว')
    ? joinThai('ข้าว', thaiGrade)
    : thaiGrade;
}

function formatPack({ kind, kg, perPallet }: Pack, language: Language): string {
  const name = PACK_NAMES[kind][language].toLowerCase();
  if (kg === null) return name;
  const weight =
    kgToTonnes(kg) >= 1
      ? formatFigure(kgToTonnes(kg), 't', language)
      : formatFigure(kg, 'kg', language);
  const pallet =
    perPallet === null
      ? ''
      : { en: `, ${perPallet} a pallet`, th: ` พาเลทละ ${perPallet}` }[
          language
        ];
  return (
    { en: `${weight} ${name}`, th: `${name} ${weight}` }[language] + pallet
  );
}

/** "Loose sheets or 111.11 kg bales". */
export const formatPackaging = (packs: Pack[], language: Language): string =>
  packs
    .map(pack => formatPack(pack, language))
    .join({ en: ' or ', th: ' หรือ' }[language])
    .replace(/^./, first => first.toUpperCase());
