import {
  buyerRoutes,
  type TradingRecord,
} from '@kwian/core/contract/admin/buyers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../../hooks/api/useApiQuery';

/** Bids send no `data:changed`, so each sheet that opens asks again. */
export const useTradingRecord = (
  userId: string,
): UseQueryResult<TradingRecord> =>
  useApiQuery(
    buyerRoutes.tradingRecord,
    { params: { userId } },
    { staleTime: 0 },
  );
