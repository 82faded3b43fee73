import type { Rate } from '@kwian/core/contract/rate';
import { commonRefusals } from '@kwian/core/contract/refusal';
import { toIso } from '@kwian/core/format/time';
import type { Admin } from '../actor';
import { recordAdminAction } from '../desk/record';
import type { Market, Records } from '../market';

export function currentRate({ store }: Records): Rate {
  const row = store.get<{ thb_per_unit: number; set_at: number }>(
    "SELECT thb_per_unit, set_at FROM exchange_rates WHERE base = 'USD'",
  );
  if (!row) throw commonRefusals.not_found();
  return {
    base: 'USD',
    thbPerUsd: row.thb_per_unit,
    fetchedAt: toIso(row.set_at),
  };
}

export function storeRate({ store, clock }: Records, thbPerUsd: number): void {
  store.run(
    "INSERT OR REPLACE INTO exchange_rates (base, thb_per_unit, set_at) VALUES ('USD', ?, ?)",
    thbPerUsd,
    clock.now(),
  );
}

export const setRate = (
  market: Market,
  admin: Admin,
  thbPerUsd: number,
): Rate =>
  market.store.transaction(() => {
    storeRate(market, thbPerUsd);
    const note = String(thbPerUsd);
    recordAdminAction(market, admin, { action: 'rate_set', note });
    market.publisher.changed('everyone', 'rate');
    return currentRate(market);
  });
