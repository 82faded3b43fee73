import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { BidRequest } from '@kwian/core/contract/auctions/bids';
import type { BidPreview } from '@kwian/core/rules/auctions/bidPreview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { DetailRow } from '../../../components/display/DetailRow';
import { Card } from '../../../components/layout/Card';
import { Row, Stack } from '../../../components/layout/Stack';
import { useFormat } from '../../../i18n/useFormat';
import { useLotFormat } from '../../../i18n/useLotFormat';

const WINS = {
  winsAll: 'success',
  winsPart: 'warning',
  winsNothing: 'danger',
} as const;

function winsKind(winsT: number, qtyT: number): keyof typeof WINS {
  if (winsT === 0) return 'winsNothing';
  return winsT < qtyT ? 'winsPart' : 'winsAll';
}

interface BidSummaryProps {
  auction: AuctionDetail;
  request: BidRequest;
  preview: BidPreview;
  thbPerUsd: number | null;
}

/** What a bid commits its buyer to. */
export function BidSummary({
  auction,
  request,
  preview,
  thbPerUsd,
}: BidSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  const { winsT, totalTHB, mostOwedTHB } = preview;
  const wins = winsKind(winsT, request.qtyT);
  const raised = auction.myBids.find(({ id }) => id === request.replacesBidId);
  const priceNotes = format.join(
    lot.perKg(request.priceTHB),
    raised &&
      t('bidding.confirm.replaces', { price: format.baht(raised.priceTHB) }),
  );
  return (
    <Stack gap="sm">
      <Card variant="filled">
        <Stack gap="none">
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {format.join(auction.symbol.code, auction.cooperative.name)}
          </AppText>
          <AppText variant="section">{lot.terms(request)}</AppText>
          {priceNotes ? (
            <AppText variant="caption" color="muted">
              {priceNotes}
            </AppText>
          ) : null}
        </Stack>
        <Row justify="space-between" wrap>
          <Stack gap="none">
            <AppText variant="strong">{t('bidding.confirm.total')}</AppText>
            {thbPerUsd !== null && (
              <AppText variant="caption" color="muted">
                {format.approxUsd(totalTHB, thbPerUsd)}
              </AppText>
            )}
          </Stack>
          <AppText variant="hero" color="primary">
            {format.baht(totalTHB)}
          </AppText>
        </Row>
      </Card>
      <DetailRow
        label={t('bidding.confirm.wins')}
        tone={WINS[wins]}
        value={t(`bidding.confirm.${wins}`, {
          part: format.number(winsT),
          tonnes: lot.tonnes(request.qtyT),
        })}
      />
      <DetailRow
        label={t('bidding.confirm.mostOwed')}
        value={format.baht(mostOwedTHB)}
        hint={
          mostOwedTHB > totalTHB ? t('bidding.confirm.withOthers') : undefined
        }
      />
      <AppText variant="caption" color="muted">
        {t('bidding.confirm.binding')}
      </AppText>
    </Stack>
  );
}
