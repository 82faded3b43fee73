import type { Language } from '@kwian/core/language';

const OUR_LANGUAGES = /(?:^|,)\s*(th|en)\b[\w-]*\s*(?:;\s*q=([\d.]+))?/g;

/** Whichever of Thai and English an Accept-Language header prefers; English if neither. */
export function preferredLanguage(header = ''): Language {
  let best = { language: 'en', weight: 0 };
  for (const [, language = 'en', q = '1'] of header
    .toLowerCase()
    .matchAll(OUR_LANGUAGES)) {
    if (Number(q) > best.weight) best = { language, weight: Number(q) };
  }
  return best.language as Language;
}
