import type { Load } from '../contract/orders/loads';
import type { Language } from '../language';
import type { Weighing } from '../rules/orders/weighing';
import { formatFigure } from './definition';

/** ["30.3 t", "DRC 31%"] */
export function formatWeighing(
  { netT, drcPercent = null, moisturePercent = null }: Weighing | Load,
  language: Language,
): string[] {
  if (netT === null) return [{ en: 'Not weighed', th: 'ไม่ได้ชั่ง' }[language]];
  const parts = [formatFigure(netT, 't', language)];
  if (drcPercent !== null) parts.push(`DRC ${drcPercent}%`);
  if (moisturePercent !== null) {
    const label = { en: 'moisture', th: 'ความชื้น' }[language];
    parts.push(`${label} ${moisturePercent}%`);
  }
  return parts;
}
