import type { Localized } from '@kwian/core/language';

/** Each language in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES: Localized = { th: 'ไทย', en: 'English' };
