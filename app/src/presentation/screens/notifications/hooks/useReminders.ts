import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { useEffect } from 'react';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useServices } from '../../../hooks/app/useServices';
import { useUser } from '../../../hooks/session/useUser';
import { useLanguage } from '../../../i18n/i18n';
import { remindersFor } from '../alerts';

const NEXT_STARTS = { status: 'scheduled', followed: true, limit: 20 } as const;

/** The socket sleeps in the background, so the phone itself announces the next starts on followed symbols. */
export function useReminders(): void {
  const { clock, device } = useServices();
  const language = useLanguage();
  const enabled = useUser().role === 'buyer';
  const { data, isFetchedAfterMount, isSuccess } = useApiQuery(
    auctionRoutes.list,
    { query: NEXT_STARTS },
    { enabled },
  );
  // A saved copy was scheduled when it was fetched, and offline the time is not to be trusted.
  const upcoming = isFetchedAfterMount && isSuccess ? data.items : null;

  useEffect(() => {
    if (!upcoming) return;
    let isLatest = true;
    clock
      .sync()
      .then(() =>
        isLatest
          ? device.alerts.setReminders(
              remindersFor(upcoming, clock.now(), language),
            )
          : undefined,
      )
      .catch(() => null);
    return () => {
      isLatest = false;
    };
  }, [clock, device, language, upcoming]);
}
