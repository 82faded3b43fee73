import type { TradingRecord } from '@kwian/core/contract/admin/buyers';
import { formatLotName } from '@kwian/core/format/lotName';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Callout } from '../../../../components/display/Callout';
import { Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';

interface StandingBidsProps {
  record: TradingRecord;
  /** What the decision at hand does to the bids. */
  message: string;
}

export function StandingBids({
  record: { standingBids, standingBidCount },
  message,
}: StandingBidsProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (standingBidCount === 0) return null;
  const unlistedCount = standingBidCount - standingBids.length;
  return (
    <Callout tone="warning" icon={Gavel} message={message}>
      <Stack gap="xs">
        {standingBids.map(({ id, lot, qtyT, priceTHB }) => (
          <Stack key={id} gap="none">
            <AppText variant="label">
              {format.join(
                format.tonnes(qtyT, lot.weightBasis),
                format.pricePerTonne(priceTHB, lot.weightBasis),
              )}
            </AppText>
            <AppText variant="caption" numberOfLines={1}>
              {formatLotName(lot, format.language)}
            </AppText>
          </Stack>
        ))}
        {unlistedCount > 0 && (
          <AppText variant="label">
            {t('admin.trading.moreBids', {
              total: format.number(unlistedCount),
            })}
          </AppText>
        )}
      </Stack>
    </Callout>
  );
}
