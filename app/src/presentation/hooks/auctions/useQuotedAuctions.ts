import type {
  Auction,
  AuctionStatus,
} from '@kwian/core/contract/auctions/auctions';
import type { Quote } from '@kwian/core/contract/events';
import { applyQuote } from '@kwian/core/rules/auctions/liveAuction';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { invalidateQueries } from '../../store/invalidateQueries';
import { useIsInFront } from '../app/useIsInFront';
import { useServices } from '../app/useServices';

const GROUP_ORDER: Record<AuctionStatus, number> = {
  live: 0,
  scheduled: 1,
  closed: 2,
  cancelled: 2,
};

/** A list's rows kept up with the market while its screen is in front, regrouped as they open and close. */
export function useQuotedAuctions(rows: readonly Auction[]): Auction[] {
  const { realtime } = useServices();
  const client = useQueryClient();
  const isInFront = useIsInFront();
  // Kept beside the cache, so that a slow answer cannot overwrite a newer quote.
  const [quotes, setQuotes] = useState<Record<string, Quote>>({});

  useEffect(() => {
    if (!isInFront) return;
    const stopListening = realtime.on('market:quotes', latest =>
      setQuotes(earlier => ({
        ...earlier,
        ...Object.fromEntries(latest.map(quote => [quote.auctionId, quote])),
      })),
    );
    const leave = realtime.joinMarket(
      () => void invalidateQueries(client, { areas: ['auctions'] }),
    );
    return () => {
      stopListening();
      leave();
    };
  }, [realtime, client, isInFront]);

  return useMemo(
    () =>
      rows
        .map(row => {
          const quote = quotes[row.id];
          return quote ? applyQuote(row, quote) : row;
        })
        .sort((a, b) => GROUP_ORDER[a.status] - GROUP_ORDER[b.status]),
    [rows, quotes],
  );
}
