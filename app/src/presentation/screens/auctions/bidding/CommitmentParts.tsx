import type { Auction } from '@kwian/core/contract/auctions/auctions';
import type { BidTotals } from '@kwian/core/contract/auctions/bids';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import type { CommitmentPreview } from '@kwian/core/rules/auctions/bidPreview';
import { getHeadroomAfter } from '@kwian/core/rules/auctions/headroom';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { DetailRow } from '../../../components/display/DetailRow';
import { Row, Stack } from '../../../components/layout/Stack';
import { useFormat } from '../../../i18n/useFormat';

export function LotName({ auction }: { auction: Auction }): ReactElement {
  const { language } = useFormat();
  return (
    <AppText variant="caption" color="muted" numberOfLines={2}>
      {formatLotName(toLotFacts(auction), language)}
    </AppText>
  );
}

interface TotalRowProps {
  label: string;
  totalTHB: number;
  thbPerUsd: number | null;
}

export function TotalRow({
  label,
  totalTHB,
  thbPerUsd,
}: TotalRowProps): ReactElement {
  const format = useFormat();
  return (
    <Row justify="space-between" gap="none" wrap>
      <Stack gap="none">
        <AppText variant="strong">{label}</AppText>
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
  );
}

/** Renders nothing without a trading limit, or past it, where a refusal says what is left. */
export function HeadroomRow({
  preview,
  totals,
}: {
  preview: CommitmentPreview;
  totals: BidTotals | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const headroomTHB = getHeadroomAfter(preview, totals);
  if (headroomTHB === undefined || headroomTHB < 0) return null;
  return (
    <DetailRow
      label={t('bidding.confirm.headroom')}
      value={format.baht(headroomTHB)}
    />
  );
}
