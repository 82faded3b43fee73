import { lotFormatFor } from '../../../i18n/useLotFormat';
import { i18n } from '../../../i18n/i18n';
import type { Format } from '../../../i18n/useFormat';
import type { SentBid } from '../../../store/SentBids';

export function wordSentBid(
  { fate, symbol, request }: SentBid,
  format: Format,
): { title: string; body: string } {
  const t = i18n.getFixedT(format.language);
  const bid = format.join(
    symbol.code,
    lotFormatFor(symbol, format).terms(request),
  );
  return {
    title: t(`bidding.fate.${fate}`),
    body: fate === 'unknown' ? t('bidding.neverResent', { bid }) : bid,
  };
}
