import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useFormat } from '../../i18n/useFormat';
import { DetailRow } from '../display/DetailRow';

/** The signed-in buyer's trading limit and what is left of it, if they have one. */
export function TradingLimitRow({
  limitTHB,
}: {
  limitTHB: number | null;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: totals } = useApiQuery(
    bidRoutes.totals,
    {},
    { enabled: limitTHB !== null },
  );
  if (limitTHB === null) return null;
  const headroomTHB = totals?.headroomTHB ?? null;
  return (
    <DetailRow
      label={t('profile.limit.title')}
      value={format.baht(limitTHB)}
      hint={
        headroomTHB === null
          ? undefined
          : t('profile.limit.left', { amount: format.baht(headroomTHB) })
      }
    />
  );
}
