import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatLotNumber } from '@kwian/core/format/lotName';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Callout } from '../../../../components/display/Callout';
import { useFormat } from '../../../../i18n/useFormat';

/** Names the announced runs that a schedule's edit would cancel. */
export function CancelledRunsWarning({
  runs,
}: {
  runs: Auction[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (runs.length === 0) return null;
  return (
    <Callout
      tone="warning"
      title={t('offer.review.cancelsRuns', { count: runs.length })}
      message={t('offer.review.cancelsRunsHint')}
    >
      {runs.map(({ id, lotNumber, startsAt }) => (
        <AppText key={id} variant="label" tone="warning">
          {format.join(
            formatLotNumber(lotNumber, format.language),
            format.time(startsAt, 'dayTime'),
          )}
        </AppText>
      ))}
    </Callout>
  );
}
