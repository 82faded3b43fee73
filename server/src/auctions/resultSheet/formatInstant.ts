import { formatBangkok, type Instant } from '@kwian/core/format/time';
import type { Language } from '@kwian/core/language';

/** "1 Feb 2027 09:30:05". A hold can carry an auction into the next day, so every time has its date. */
export const formatInstant = (instant: Instant, language: Language): string =>
  `${formatBangkok(instant, 'date', language)} ${formatBangkok(instant, 'timeWithSeconds', language)}`;
