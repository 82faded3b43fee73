import { formatBaht } from '@kwian/core/format/numbers';
import type { TFunction } from 'i18next';

export const formatTradingLimit = (
  limitTHB: number | null,
  t: TFunction,
): string =>
  limitTHB === null ? t('profile.limit.none') : formatBaht(limitTHB);
