import assert from 'node:assert';
import type {
  AutoBid,
  AutoBidRequest,
  autoBidRoutes,
} from '@kwian/core/contract/auctions/autoBids';
import { commonRefusals, Refusal } from '@kwian/core/contract/common/refusal';
import type { RouteOutput } from '@kwian/core/contract/common/route';
import { DAY_MS } from '@kwian/core/limits';
import type { AuctionCommand } from '@kwian/core/rules/auctions/engine/commands';
import { tonnesToKg } from '@kwian/core/rules/common/money';
import type { WriteContext } from '../platform/context';
import type { ReadStore } from '../platform/database/store';
import {
  abandonKey,
  abandonRefusedMaximums,
  checkNotAbandoned,
  type RequestKey,
} from './abandonedKeys';
import { logAttempt } from './attemptLog';
import type { AuctionContext } from './context';
import { enqueueRequest } from './enqueueRequest';
import { findOwnAutoBid } from './queries/positions';
import { getCurrentRow } from './queries/reading';

// Outlasts any lot: it is announced at most 90 days ahead.
const KEY_RETENTION_MS = 120 * DAY_MS;

/** Both are null for a request that stopped the automatic bid. */
interface RequestValues {
  maxPriceTHB: number | null;
  qtyKg: number | null;
}

const findAppliedRequest = (
  store: ReadStore,
  key: RequestKey,
): RequestValues | undefined =>
  store.get(
    `SELECT max_price_thb AS maxPriceTHB, qty_kg AS qtyKg FROM auto_bid_requests
     WHERE buyer_id = @buyerId AND auction_id = @auctionId AND idempotency_key = @idempotencyKey`,
    key,
  );

/** A repeated key changes nothing, so a delayed copy cannot undo a later request. */
function executeOnce(
  { store, engine, clock }: AuctionContext,
  key: RequestKey,
  values: RequestValues,
  command: AuctionCommand,
): 'applied' | 'repeated' | Refusal {
  const earlier = findAppliedRequest(store, key);
  if (earlier) {
    const isSameRequest =
      earlier.maxPriceTHB === values.maxPriceTHB &&
      earlier.qtyKg === values.qtyKg;
    return isSameRequest ? 'repeated' : commonRefusals.idempotency_key_reused();
  }
  const outcome =
    checkNotAbandoned(store, key) ?? engine.execute(key.auctionId, command);
  if (outcome instanceof Refusal) return outcome;
  if (key.idempotencyKey !== undefined) {
    store.run(
      `INSERT INTO auto_bid_requests (buyer_id, auction_id, idempotency_key, max_price_thb, qty_kg, created_at)
       VALUES (@buyerId, @auctionId, @idempotencyKey, @maxPriceTHB, @qtyKg, @nowMs)`,
      { ...key, ...values, nowMs: clock.now() },
    );
  }
  return 'applied';
}

export async function submitAutoBid(
  context: AuctionContext,
  key: RequestKey,
  { maxPriceTHB, qtyT }: AutoBidRequest,
): Promise<AutoBid> {
  const { auctionId, buyerId } = key;
  const values = { maxPriceTHB, qtyKg: tonnesToKg(qtyT) };
  const result = await enqueueRequest(context, () =>
    executeOnce(context, key, values, {
      type: 'set_auto_bid',
      buyerId,
      ...values,
    }),
  );
  if (result !== 'repeated') {
    const code = result instanceof Refusal ? result.code : null;
    logAttempt(context, {
      ...key,
      kind: 'auto_bid',
      priceTHB: null,
      qtyT,
      code,
    });
  }
  if (result instanceof Refusal) throw result;
  const autoBid = findOwnAutoBid(context, auctionId, buyerId);
  assert(autoBid, 'An applied request leaves a row in auto_bids');
  return autoBid;
}

export async function stopAutoBid(
  context: AuctionContext,
  key: RequestKey,
): Promise<void> {
  const values = { maxPriceTHB: null, qtyKg: null };
  context.attemptLog.flush();
  abandonRefusedMaximums(context.store, key);
  const result = await enqueueRequest(context, () =>
    executeOnce(context, key, values, {
      type: 'stop_auto_bid',
      buyerId: key.buyerId,
    }),
  );
  if (result instanceof Refusal) throw result;
}

/** Whether a key was applied. If not, it never can be. */
export function resolveAutoBidRequest(
  context: AuctionContext,
  key: RequestKey,
): RouteOutput<typeof autoBidRoutes.resolveAutoBid> {
  const row = getCurrentRow(context, key.auctionId);
  const isApplied = findAppliedRequest(context.store, key) !== undefined;
  if (!isApplied) abandonKey(context.store, row, key);
  return { isApplied, autoBid: findOwnAutoBid(context, row.id, key.buyerId) };
}

export function pruneAutoBidRequests({ store, clock }: WriteContext): void {
  store.run(
    'DELETE FROM auto_bid_requests WHERE created_at < ? LIMIT 500',
    clock.now() - KEY_RETENTION_MS,
  );
}
