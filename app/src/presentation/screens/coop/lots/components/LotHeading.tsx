import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatShortLotName, toLotFacts } from '@kwian/core/format/lotName';
import type { ReactElement } from 'react';
import { PhaseBadge } from '../../../../components/auction/PhaseBadge';
import { useHours } from '../../../../components/auction/useHours';
import { AppText } from '../../../../components/display/AppText';
import { CommodityIcon } from '../../../../components/display/CommodityIcon';
import { Row, Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';

export function LotHeading({ auction }: { auction: Auction }): ReactElement {
  const format = useFormat();
  const hours = useHours(auction);
  return (
    <Row gap="md" align="flex-start">
      <CommodityIcon commodity={auction.symbol.commodity} />
      <Stack gap="none" fill>
        <AppText variant="title">
          {formatShortLotName(toLotFacts(auction), format.language)}
        </AppText>
        <Row justify="space-between" gap="xs" wrap>
          <AppText variant="caption" color="muted">
            {hours}
          </AppText>
          <PhaseBadge auction={auction} />
        </Row>
      </Stack>
    </Row>
  );
}
