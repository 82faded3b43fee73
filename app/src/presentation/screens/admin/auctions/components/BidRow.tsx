import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { BidState, FilledBid } from '@kwian/core/contract/auctions/bids';
import { formatNumber } from '@kwian/core/format/numbers';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { ListRow } from '../../../../components/controls/ListRow';
import { AppText } from '../../../../components/display/AppText';
import { useQuoteFormat } from '../../../../hooks/auctions/useQuoteFormat';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useFormat } from '../../../../i18n/useFormat';
import type { LotFormat } from '../../../../i18n/useLotFormat';
import type { ColorName } from '../../../../theme/colors';
import { BuyerRow, formatBuyerName, type NamedBuyer } from './BuyerRow';

/** A bid from the auction's room has no `state`: only its fill is known. */
type ShownBid = FilledBid & { state?: BidState };

function describeOutcome(
  { filledT, qtyT, state, isVoided }: ShownBid,
  isLive: boolean,
  lot: LotFormat,
  t: TFunction,
): { label: string; color: ColorName } {
  if (isVoided)
    return { label: t('auctions.position.voided'), color: 'danger' };
  const figures = { part: formatNumber(filledT), tonnes: lot.tonnes(qtyT) };
  if (filledT === qtyT)
    return {
      label: t(`auctions.position.${isLive ? 'winning' : 'won'}`, figures),
      color: 'success',
    };
  if (filledT > 0)
    return {
      label: t(
        `auctions.position.${isLive ? 'partlyWinning' : 'partlyWon'}`,
        figures,
      ),
      color: 'warning',
    };
  const label =
    state === 'withdrawn' || state === 'outbid' || state === 'lost'
      ? t(`auctions.position.${state}`)
      : t(`adminAuctions.bids.${state === 'replaced' ? state : 'notWinning'}`);
  return { label, color: 'muted' };
}

interface BidRowProps {
  auction: Pick<Auction, 'status' | 'symbol'>;
  bid: ShownBid;
  /** Undefined until the name has loaded. */
  buyer: NamedBuyer | undefined;
  flush?: boolean;
  onVoid: (seq: number) => void;
}

export function BidRow({
  auction,
  bid,
  buyer,
  flush,
  onVoid,
}: BidRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(auction.symbol);
  const isOnline = useOnline();
  const isLive = auction.status === 'live';
  const canVoid = isLive && (bid.filledT > 0 || bid.state === 'outbid');
  const name = buyer
    ? formatBuyerName(buyer)
    : t('adminAuctions.bids.bidder', { code: bid.bidderCode });
  const outcome = describeOutcome(bid, isLive, lot, t);
  const row = {
    flush,
    trailing: canVoid && (
      <Button
        small
        variant="secondary"
        label={t('adminAuctions.void.action')}
        aria-label={`${t('adminAuctions.void.confirm')}: ${format.join(name, lot.terms(bid))}`}
        disabled={!isOnline}
        onPress={() => onVoid(bid.seq)}
      />
    ),
    children: (
      <>
        <AppText>{lot.terms(bid)}</AppText>
        <AppText variant="caption" color="muted">
          <AppText variant="caption" color={outcome.color}>
            {outcome.label}
          </AppText>
          {` · ${format.join(format.time(bid.createdAt, 'timeWithSeconds'), bid.bidderCode)}`}
        </AppText>
      </>
    ),
  };
  return buyer ? (
    <BuyerRow {...row} buyer={buyer} />
  ) : (
    <ListRow {...row} title={name} />
  );
}
