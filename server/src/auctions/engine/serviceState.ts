import { LONG_OUTAGE_MS } from '@kwian/core/rules/auctions/auctionTime';
import type { WriteContext } from '../../platform/context';
import type { ReadStore, Store } from '../../platform/database/store';

interface ServiceState {
  readonly heartbeatAt: number | null;
  readonly isRestored: 0 | 1;
}

export const getServiceState = (store: ReadStore): ServiceState | undefined =>
  store.get(
    'SELECT heartbeat_at AS heartbeatAt, is_restored AS isRestored FROM service_state',
  );

/** Set by a restore, so that the next start holds every live auction. */
export function setRestored(store: Store, isRestored: boolean): void {
  store.run('UPDATE service_state SET is_restored = ?', Number(isRestored));
}

/**
 * Records that the server is running. An idle market writes nothing: if its next start is
 * LONG_OUTAGE_MS away, any outage that reaches that start is a long one anyway.
 */
export function saveHeartbeat({ store, clock }: WriteContext): void {
  store.run(
    `UPDATE service_state SET heartbeat_at = @nowMs
     WHERE EXISTS (SELECT 1 FROM auctions WHERE status = 'live' AND held_at IS NULL)
       OR EXISTS (SELECT 1 FROM auctions INDEXED BY auctions_upcoming WHERE status = 'scheduled' AND starts_at <= @nowMs + @aheadMs)`,
    { nowMs: clock.now(), aheadMs: LONG_OUTAGE_MS },
  );
}
