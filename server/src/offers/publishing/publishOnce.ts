import { hash } from 'node:crypto';
import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { Seller } from '../../platform/actor';
import type { WriteContext } from '../../platform/context';

interface PublishingCall {
  readonly actor: Seller;
  readonly params: object;
  readonly body: object;
  readonly idempotencyKey: string | undefined;
}

/**
 * Runs `publish` in a transaction and returns the id that it made. A call that
 * repeats an Idempotency-Key gets the first call's id and publishes nothing.
 */
export function publishOnce(
  context: WriteContext,
  { actor, params, body, idempotencyKey }: PublishingCall,
  publish: () => string,
): string {
  const { store } = context;
  if (idempotencyKey === undefined) return store.transaction(publish);
  const requestHash = hash('sha256', JSON.stringify([params, body]));
  return store.transaction(() => {
    const earlier = store.get<{ request_hash: string; published_id: string }>(
      'SELECT * FROM publications WHERE cooperative_id = ? AND idempotency_key = ?',
      actor.cooperativeId,
      idempotencyKey,
    );
    if (earlier?.request_hash === requestHash) return earlier.published_id;
    if (earlier) throw commonRefusals.idempotency_key_reused();
    const publishedId = publish();
    store.run(
      `INSERT INTO publications (cooperative_id, idempotency_key, request_hash, published_id)
       VALUES (?, ?, ?, ?)`,
      actor.cooperativeId,
      idempotencyKey,
      requestHash,
      publishedId,
    );
    return publishedId;
  });
}
