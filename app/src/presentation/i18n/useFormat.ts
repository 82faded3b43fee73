import type { WeightBasis } from '@kwian/core/contract/symbols/definition';
import {
  formatBaht,
  formatBahtPerKg,
  formatNumber,
} from '@kwian/core/format/numbers';
import {
  bangkokDay,
  bangkokDayStartMs,
  formatBangkok,
  type Instant,
  type TimeStyle,
} from '@kwian/core/format/time';
import type { Language, Localized } from '@kwian/core/language';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@kwian/core/limits';
import { i18n, useLanguage } from './i18n';

export interface Format {
  language: Language;
  localized(text: Localized): string;
  /** "a · b", leaving out what is absent. */
  join(...parts: (string | null | undefined)[]): string;
  /** "15,100" */
  number(value: number, maxDecimals?: number): string;
  /** "฿756,192.98" */
  baht(amountTHB: number): string;
  /** "approx. US$21,483" */
  approxUsd(amountTHB: number, thbPerUsd: number): string;
  /** "t" or "dry t" */
  tonneUnit(basis?: WeightBasis): string;
  /** "kg" or "dry kg" */
  kgUnit(basis?: WeightBasis): string;
  /** "12.5 t" or "12.5 dry t" */
  tonnes(qtyT: number, basis?: WeightBasis): string;
  /** "฿15,100/t" or "฿61,250/dry t" */
  pricePerTonne(priceTHB: number, basis?: WeightBasis): string;
  /** "฿61.25/kg", from a price per tonne. */
  pricePerKg(priceTHB: number, basis?: WeightBasis): string;
  /** In Bangkok time, whatever the phone's zone. */
  time(instant: Instant, style?: TimeStyle): string;
  /** "Today", "Tomorrow", "Yesterday" or the date. `nowMs` is the server's time. */
  day(instant: Instant, nowMs: number): string;
  /** "Today 14:30" */
  dayTime(instant: Instant, nowMs: number): string;
  /** The two largest units: "2 d 4 h", "1 h 30 min", "45 s". */
  duration(ms: number): string;
}

const NEAR_DAYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

const PAST_DAYS_NAMED_BY_WEEKDAY = 7;

function createFormat(language: Language): Format {
  const t = i18n.getFixedT(language);
  const tonne = (basis?: WeightBasis): string =>
    t(basis === 'dry' ? 'common.unit.dryTonne' : 'common.unit.tonne');
  const kg = (basis?: WeightBasis): string =>
    t(basis === 'dry' ? 'common.unit.dryKg' : 'common.unit.kg');
  const time = (instant: Instant, style: TimeStyle = 'time'): string =>
    formatBangkok(instant, style, language);

  function day(instant: Instant, nowMs: number): string {
    const daysAhead =
      (bangkokDayStartMs(bangkokDay(instant)) -
        bangkokDayStartMs(bangkokDay(nowMs))) /
      DAY_MS;
    const near = NEAR_DAYS[daysAhead];
    if (near) return t(`common.${near}`);
    const hasWeekday = daysAhead >= -PAST_DAYS_NAMED_BY_WEEKDAY;
    return time(instant, hasWeekday ? 'day' : 'date');
  }

  function duration(ms: number): string {
    const parts = [
      { count: Math.floor(ms / DAY_MS), unit: 'day' },
      { count: Math.floor((ms % DAY_MS) / HOUR_MS), unit: 'hour' },
      { count: Math.floor((ms % HOUR_MS) / MINUTE_MS), unit: 'minute' },
      { count: Math.floor((ms % MINUTE_MS) / SECOND_MS), unit: 'second' },
    ] as const;
    const largest = parts.findIndex(({ count }) => count > 0);
    if (largest === -1) return `0 ${t('common.unit.second')}`;
    return parts
      .slice(largest, largest + 2)
      .filter(({ count }) => count > 0)
      .map(({ count, unit }) => `${count} ${t(`common.unit.${unit}`)}`)
      .join(' ');
  }

  return {
    language,
    localized: text => text[language],
    join: (...parts) => parts.filter(Boolean).join(' · '),
    number: formatNumber,
    baht: formatBaht,
    approxUsd: (amountTHB, thbPerUsd) =>
      t('common.approxUsd', { amount: formatNumber(amountTHB / thbPerUsd, 0) }),
    tonneUnit: tonne,
    kgUnit: kg,
    tonnes: (qtyT, basis) => `${formatNumber(qtyT)} ${tonne(basis)}`,
    pricePerTonne: (priceTHB, basis) =>
      `${formatBaht(priceTHB)}/${tonne(basis)}`,
    pricePerKg: (priceTHB, basis) =>
      `${formatBahtPerKg(priceTHB)}/${kg(basis)}`,
    time,
    day,
    dayTime: (instant, nowMs) => `${day(instant, nowMs)} ${time(instant)}`,
    duration,
  };
}

const formats: Record<Language, Format> = {
  en: createFormat('en'),
  th: createFormat('th'),
};

/** For wording that happens outside a component, such as an alert. */
export const formatFor = (language: Language): Format => formats[language];

export const useFormat = (): Format => formatFor(useLanguage());
