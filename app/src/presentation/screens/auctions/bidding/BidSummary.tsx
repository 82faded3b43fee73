import type { BidRequest } from '@kwian/core/contract/auctions/bids';
import {
  getActiveAutoBid,
  type BidPreview,
  type Holding,
} from '@kwian/core/rules/auctions/bidPreview';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Callout } from '../../../components/display/Callout';
import { DetailRow } from '../../../components/display/DetailRow';
import { Card } from '../../../components/layout/Card';
import { Stack } from '../../../components/layout/Stack';
import { HaulageNotice } from '../../../components/saleTerms/HaulageNotice';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../i18n/useFormat';
import { HeadroomRow, LotName, TotalRow } from './CommitmentParts';
import type { PanelProps } from './usePanelNotice';

interface BidSummaryProps extends Pick<
  PanelProps,
  'auction' | 'totals' | 'thbPerUsd'
> {
  request: BidRequest;
  preview: BidPreview;
  /** False while the bid cannot be placed, as after the close. */
  showsFill: boolean;
  onLeave: () => void;
}

/** The buyer's whole position in the lot, before and after the bid. */
function PositionChange({
  auction,
  request,
  preview,
}: BidSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(auction.symbol);
  const { before, after, winsT, displacedOwnT } = preview;
  const isPartial = winsT < request.qtyT;
  const hasPosition = auction.myPosition !== null;
  const formatHolding = ({ winningT, winningTHB }: Holding): string =>
    format.join(
      lot.tonnes(winningT),
      before.winningT > 0 ? format.baht(winningTHB) : null,
    );
  return (
    <>
      {hasPosition && (
        <DetailRow
          label={t('bidding.confirm.before')}
          value={formatHolding(before)}
        />
      )}
      <DetailRow
        label={t('bidding.confirm.after')}
        tone={
          isPartial || after.winningT <= before.winningT ? 'warning' : undefined
        }
        value={formatHolding(after)}
        hint={
          isPartial
            ? t('bidding.confirm.winsPart', {
                part: format.number(winsT),
                tonnes: lot.tonnes(request.qtyT),
              })
            : undefined
        }
      />
      {displacedOwnT > 0 && (
        <Callout
          tone="warning"
          message={t('bidding.confirm.displacesOwn', {
            tonnes: lot.tonnes(displacedOwnT),
          })}
        />
      )}
      {getActiveAutoBid(auction) && (
        <Callout
          tone="warning"
          icon={ZapOff}
          message={t('bidding.confirm.endsAutoBid')}
        />
      )}
    </>
  );
}

/** What a bid commits its buyer to. Memoised, because the request waits for the render after Confirm. */
export const BidSummary = memo(function BidSummary(
  props: BidSummaryProps,
): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { auction, request, preview, totals, thbPerUsd, showsFill, onLeave } =
    props;
  const lot = useQuoteFormat(auction.symbol);
  const { totalTHB, mostOwedTHB } = preview;
  const raised = auction.myBids.find(({ id }) => id === request.replacesBidId);
  const priceNotes = format.join(
    lot.otherPrice(request.priceTHB),
    raised &&
      t('bidding.confirm.replaces', { price: lot.amount(raised.priceTHB) }),
  );
  return (
    <Stack gap="sm">
      <Card variant="filled">
        <Stack gap="none">
          <LotName auction={auction} />
          <AppText variant="section">{lot.terms(request)}</AppText>
          {priceNotes ? (
            <AppText variant="caption" color="muted">
              {priceNotes}
            </AppText>
          ) : null}
        </Stack>
        <TotalRow
          label={t('bidding.confirm.total')}
          totalTHB={totalTHB}
          thbPerUsd={thbPerUsd}
        />
      </Card>
      {showsFill && <PositionChange {...props} />}
      {mostOwedTHB > totalTHB && (
        <DetailRow
          label={t('bidding.confirm.mostOwed')}
          value={format.baht(mostOwedTHB)}
          hint={t('bidding.confirm.withOthers')}
        />
      )}
      {showsFill && <HeadroomRow preview={preview} totals={totals} />}
      <HaulageNotice auction={auction} onLeave={onLeave} />
      <AppText variant="caption" color="muted">
        {t('bidding.confirm.binding')}
      </AppText>
    </Stack>
  );
});
