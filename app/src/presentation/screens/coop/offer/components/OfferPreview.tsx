import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { cooperativeRoutes } from '@kwian/core/contract/members/cooperatives';
import { toIso } from '@kwian/core/format/time';
import { findKeyMeasurement } from '@kwian/core/rules/auctions/keyMeasurement';
import { deliveryDeadlineMs } from '@kwian/core/rules/orders/orderStates';
import type { ReactElement } from 'react';
import { AuctionCard } from '../../../../components/auction/AuctionCard';
import { Bone } from '../../../../components/states/Skeleton';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import type { PreviewedRun } from '../previewRuns';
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
  lotNumber: 0,
  cancelCause: null,
  cancelReason: null,
  myPosition: null,
  myAutoBid: null,
  heldAt: null,
  lowestWinningTHB: null,
} satisfies Partial<Auction>;

/** The offer, or its first run, on the very card that buyers get in their list. */
export function OfferPreview({
  offer: { symbol, terms, lot },
  run,
}: {
  offer: Offer;
  run: PreviewedRun | undefined;
}): ReactElement | null {
  const { data: cooperative, isFetching } = useApiQuery(
    cooperativeRoutes.mine,
    {},
  );
  if (!cooperative || !run) return isFetching ? <Bone height={112} /> : null;
  return (
    <AuctionCard
      auction={{
        ...UNPUBLISHED,
        ...terms,
        ...run.ownTerms,
        startsAt: run.startsAt,
        endsAt: run.endsAt,
        deliverBy: toIso(deliveryDeadlineMs(Date.parse(run.endsAt))),
        symbol,
        keyMeasurement: findKeyMeasurement(lot.measurements, symbol.limits),
        cooperative,
        cooperativeId: cooperative.id,
      }}
    />
  );
}
