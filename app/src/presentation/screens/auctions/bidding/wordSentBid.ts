import { formatLotName } from '@kwian/core/format/lotName';
import { getDefaultPriceUnit, type PriceUnit } from '@kwian/core/format/prices';
import { formatRefusalCode } from '../../../components/auction/formatRefusalCode';
import { formatAutoBidTerms } from '../../../components/auction/useStanding';
import { i18n } from '../../../i18n/i18n';
import type { Format } from '../../../i18n/useFormat';
import { lotFormatFor, type LotFormat } from '../../../i18n/useLotFormat';
import type { SentBid } from '../../../store/SentBids';

function formatTerms(bid: SentBid, lot: LotFormat): string | undefined {
  if (bid.kind === 'stop_auto_bid') return undefined;
  return bid.kind === 'bid'
    ? lot.terms(bid.request)
    : formatAutoBidTerms(bid.request, lot);
}

function formatFailure({ refusal, hadNetwork }: SentBid): string {
  if (refusal) return refusal.message ?? formatRefusalCode(refusal.code);
  if (hadNetwork === undefined)
    return i18n.t('bidding.outcome.cause.unrecorded');
  return i18n.t(
    `bidding.outcome.cause.${hadNetwork ? 'noAnswer' : 'noSignal'}`,
  );
}

const formatName = ({ lot, symbol }: SentBid, format: Format): string =>
  lot
    ? formatLotName(lot, format.language)
    : format.join(format.localized(symbol.name), symbol.code);

interface WordingOptions {
  priceUnit?: PriceUnit;
  /** For the lot's own screen, whose header names it. */
  omitsLot?: boolean;
}

/** The body names the lot, then the terms and the time, then any reason. */
export function wordSentBid(
  bid: SentBid,
  format: Format,
  {
    priceUnit = getDefaultPriceUnit(bid.symbol),
    omitsLot,
  }: WordingOptions = {},
): { title: string; body: string } {
  const { kind, status, symbol } = bid;
  const time = bid.refusal?.refusedAt ?? bid.sentAt;
  const lines = [
    !omitsLot && formatName(bid, format),
    format.join(
      formatTerms(bid, lotFormatFor(symbol, format, priceUnit)),
      time && format.time(time, 'timeWithSeconds'),
    ),
    status === 'unknown' && i18n.t('bidding.outcome.neverResent'),
    status === 'not_placed' && formatFailure(bid),
  ];
  return {
    title: i18n.t(`bidding.outcome.${kind}.${status}`),
    body: lines.filter(Boolean).join('\n'),
  };
}
