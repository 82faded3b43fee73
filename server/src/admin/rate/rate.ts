import type { Rate } from '@kwian/core/contract/admin/rate';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import { toIso } from '@kwian/core/format/time';
import type { QueryContext, WriteContext } from '../../platform/context';
import {
  recordAdminAction,
  type AuditActor,
} from '../../services/auditLog/auditLog';

export function getCurrentRate({ store }: QueryContext): Rate {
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

function storeRate({ store, clock }: WriteContext, thbPerUsd: number): void {
  store.run(
    "INSERT OR REPLACE INTO exchange_rates (base, thb_per_unit, set_at) VALUES ('USD', ?, ?)",
    thbPerUsd,
    clock.now(),
  );
}

export const setRate = (
  context: WriteContext,
  actor: AuditActor,
  thbPerUsd: number,
): Rate =>
  context.store.transaction(() => {
    storeRate(context, thbPerUsd);
    const note = String(thbPerUsd);
    recordAdminAction(context, actor, { action: 'rate_set', note });
    return getCurrentRate(context);
  });
