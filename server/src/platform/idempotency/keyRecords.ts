import { IDEMPOTENCY_KEY_LIFETIME_MS } from '@kwian/core/contract/common/route';
import { SECOND_MS } from '@kwian/core/limits';
import type { QueryContext, WriteContext } from '../context';
import type { Job } from '../jobs/job';

const DELETE_BATCH_SIZE = 50;

export interface ScopedKey {
  readonly scopeId: string;
  readonly key: string;
}

export interface KeyRecord {
  readonly requestHash: string;
  readonly resultId: string | null;
}

export const findKeyRecord = (
  { store }: QueryContext,
  { scopeId, key }: ScopedKey,
): KeyRecord | undefined =>
  store.get(
    `SELECT request_hash AS requestHash, result_id AS resultId
     FROM idempotency_keys WHERE scope_id = ? AND idempotency_key = ?`,
    scopeId,
    key,
  );

/** Throws if the key is recorded already, which rolls back the caller's transaction. */
export function insertKeyRecord(
  { store, clock }: WriteContext,
  { scopeId, key }: ScopedKey,
  { requestHash, resultId }: KeyRecord,
): void {
  store.run(
    `INSERT INTO idempotency_keys (scope_id, idempotency_key, request_hash, result_id, created_at)
     VALUES (?, ?, ?, ?, ?)`,
    scopeId,
    key,
    requestHash,
    resultId,
    clock.now(),
  );
}

function deleteExpiredKeys({ store, clock }: WriteContext): void {
  store.run(
    `DELETE FROM idempotency_keys WHERE (scope_id, idempotency_key) IN (
       SELECT scope_id, idempotency_key FROM idempotency_keys WHERE created_at < ? LIMIT ?)`,
    clock.now() - IDEMPOTENCY_KEY_LIFETIME_MS,
    DELETE_BATCH_SIZE,
  );
}

export const idempotencyJobs: Job[] = [
  {
    name: 'delete expired idempotency keys',
    everyMs: 10 * SECOND_MS,
    run: deleteExpiredKeys,
  },
];
