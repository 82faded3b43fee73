const BAHT = '(?:฿|บาท(?:ถ้วน)?|บ\\.?|thb|baht)';
const TONNE = '(?:(?:dry\\s*)?(?:tonnes?|tons?|mt|t\\.?)|ตัน(?:แห้ง)?|ต\\.?)';
const KG =
  '(?:(?:dry\\s*)?(?:kilo(?:gram)?s?|kgs?\\.?)|(?:กิโลกรัม|กิโล|โล|ก\\.?ก\\.?)\\s*(?:แห้ง)?)';
const PER = '(?:/|ต่อ|per|a )\\s*';

/** Matches the unit `before` and `after` a figure, so that replacing it leaves the figure. */
const matchAround = (before: string, after: string): RegExp =>
  new RegExp(`^(?:${before})|(?:${after})$`, 'gi');

const matchAfter = (after: string): RegExp => new RegExp(`(?:${after})$`, 'i');

/** "฿60", "60.-", "60 บาท/กก." or "กก.ละ 60 บาท". */
const matchBahtPer = (weight: string): RegExp =>
  matchAround(
    `(?:${weight}\\s*ละ\\s*)?${BAHT}?`,
    `(?:\\.-)?\\s*${BAHT}?\\s*(?:${PER}${weight})?`,
  );

/** The units that people type, and that the apps print, around a figure. */
export const UNITS = {
  baht: matchAround(BAHT, `(?:\\.-)?\\s*${BAHT}?`),
  bahtPerTonne: matchBahtPer(TONNE),
  bahtPerKg: matchBahtPer(KG),
  bahtPerUsd: matchAround(
    BAHT,
    `${BAHT}?\\s*(?:=\\s*us\\$1|${PER}(?:usd|ดอลลาร์))?`,
  ),
  tonnes: matchAfter(TONNE),
  kg: matchAfter(KG),
  kgPerTonne: matchAfter(`${KG}\\s*(?:${PER}${TONNE})?`),
  percent: matchAround('ร้อยละ', '%|เปอร์เซ็นต์|per\\s*cent'),
  /** Of a quality parameter. */
  quality: matchAround('ร้อยละ', '%|เปอร์เซ็นต์|mm|มม\\.?|g|กรัม'),
  km: matchAfter('km|กิโลเมตร|ก\\.?ม\\.?'),
  days: matchAfter('days?|d|วัน'),
  minutes: matchAfter('minutes?|mins?|นาที'),
  degrees: matchAfter('°'),
} satisfies Record<string, RegExp>;
