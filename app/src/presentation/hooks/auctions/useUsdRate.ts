import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { MINUTE_MS } from '@kwian/core/limits';
import { isRateCurrent } from '@kwian/core/rules/common/rate';
import { useApiQuery } from '../api/useApiQuery';
import { useServerTime } from '../connection/useServerNow';

/** Baht to the dollar, or null when USD must be hidden: there is no rate, or only an old one. */
export function useUsdRate(): number | null {
  const { data: rate } = useApiQuery(
    rateRoutes.get,
    {},
    { notFoundAsNull: true, staleTime: 10 * MINUTE_MS, isBackground: true },
  );
  return useServerTime(nowMs =>
    rate && isRateCurrent(rate, nowMs) ? rate.thbPerUsd : null,
  );
}
