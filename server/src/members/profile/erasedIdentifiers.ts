import { createHmac } from 'node:crypto';
import { ERASED_IDENTIFIER_YEARS } from '@kwian/core/contract/admin/account';
import type {
  BuyerFile,
  IdentifierKind,
} from '@kwian/core/contract/admin/buyers';
import { toIso } from '@kwian/core/format/time';
import { DAY_MS } from '@kwian/core/limits';
import type { QueryContext, WriteContext } from '../../platform/context';

const RETENTION_MS = ERASED_IDENTIFIER_YEARS * 365 * DAY_MS;
const MAX_HASHES_PER_BUYER = 200;

// There are few enough tax IDs and phones to try them all, so `key` must not be in the database.
const hashIdentifiers = (
  { store }: QueryContext,
  key: string,
  userId: string,
): { kind: IdentifierKind; hash: string }[] =>
  store
    .all<{ kind: IdentifierKind; value: string }>(
      `SELECT kind, value FROM buyer_identifiers
       WHERE user_id = ? AND kind IN ('taxId', 'phone', 'document') ORDER BY kind DESC
       LIMIT ${MAX_HASHES_PER_BUYER}`,
      userId,
    )
    .map(({ kind, value }) => ({
      kind,
      hash: createHmac('sha256', key)
        .update(`erased ${kind} ${value}`)
        .digest('base64url'),
    }));

/** Keeps keyed hashes of a buyer's identifiers. Call it before their profile is deleted. */
export function retainIdentifierHashes(
  context: WriteContext,
  key: string,
  userId: string,
): void {
  for (const { hash } of hashIdentifiers(context, key, userId)) {
    context.store.run(
      'INSERT OR REPLACE INTO erased_identifiers (hash, erased_at) VALUES (?, ?)',
      hash,
      context.clock.now(),
    );
  }
}

export function findErasedMatch(
  context: QueryContext,
  key: string,
  userId: string,
): BuyerFile['erasedMatch'] {
  const matches = hashIdentifiers(context, key, userId).flatMap(
    ({ kind, hash }) => {
      const row = context.store.get<{ erased_at: number }>(
        'SELECT erased_at FROM erased_identifiers WHERE hash = ?',
        hash,
      );
      return row ? { kind, erasedAtMs: row.erased_at } : [];
    },
  );
  if (matches.length === 0) return null;
  return {
    shares: [...new Set(matches.map(match => match.kind))],
    erasedAt: toIso(Math.max(...matches.map(match => match.erasedAtMs))),
  };
}

export function deleteExpiredHashes({ store, clock }: WriteContext): void {
  store.run(
    'DELETE FROM erased_identifiers WHERE erased_at <= ?',
    clock.now() - RETENTION_MS,
  );
}
