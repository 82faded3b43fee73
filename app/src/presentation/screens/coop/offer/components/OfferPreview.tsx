import type { Auction } from '@kwian/core/contract/auctions';
import { cooperativeRoutes } from '@kwian/core/contract/cooperatives';
import { toIso } from '@kwian/core/format/time';
import { deliveryDeadlineMs } from '@kwian/core/rules/orderStates';
import type { ReactElement } from 'react';
import { AuctionCard } from '../../../../components/auction/AuctionCard';
import { Bone } from '../../../../components/common/Skeleton';
import { useApiQuery } from '../../../../hooks/useApiQuery';
import { useRuns } from '../hooks/useRuns';
import type { Offer } from '../readOffer';

const UNPUBLISHED = {
  id: '',
  scheduleId: null,
  status: 'scheduled',
  extensions: 0,
  seq: 0,
  bidCount: 0,
  highBidTHB: null,
  coveredT: 0,
  proceedsTHB: 0,
  result: null,
  cancelReason: null,
  myPosition: null,
} satisfies Partial<Auction>;

/** The offer, or its first run, on the very card that buyers get in their list. */
export function OfferPreview({
  offer: { symbol, terms, timing },
}: {
  offer: Offer;
}): ReactElement | null {
  const { data: cooperative, isFetching } = useApiQuery(
    cooperativeRoutes.mine,
    {},
  );
  const [run] = useRuns(timing).runs;
  if (!cooperative || !run) return isFetching ? <Bone height={180} /> : null;
  return (
    <AuctionCard
      auction={{
        ...UNPUBLISHED,
        ...terms,
        ...run,
        deliverBy: toIso(deliveryDeadlineMs(Date.parse(run.endsAt))),
        symbol,
        symbolId: symbol.id,
        cooperative,
        cooperativeId: cooperative.id,
      }}
    />
  );
}
