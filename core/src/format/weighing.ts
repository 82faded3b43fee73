import type { Language } from '../language';
import type { Weighing } from '../rules/orders/weighing';
import { formatFigure } from './definition';

/** ["30.3 t", "DRC 31%"] */
export function formatWeighing(
  { netT, drcPercent = null, moisturePercent = null }: Weighing,
  language: Language,
): string[] {
  const parts = [formatFigure(netT, 't', language)];
  if (drcPercent !== null) parts.push(`DRC ${drcPercent}%`);
  if (moisturePercent !== null) {
    const label = { en: 'moisture', th: 'ความชื้น' }[language];
    parts.push(`${label} ${moisturePercent}%`);
  }
  return parts;
}
