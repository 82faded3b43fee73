import assert from 'node:assert';
import type { Commitment } from '@kwian/core/contract/offers/offerTerms';
import { cooperativeRefusals } from '@kwian/core/contract/refusals/cooperatives';
import { toIso } from '@kwian/core/format/time';
import { findCooperative } from '../../members/cooperatives/reading';
import type { Seller } from '../../platform/actor';
import type { QueryContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';

export function requireUnsuspended(
  context: QueryContext,
  seller: Seller,
): void {
  if (findCooperative(context, seller.cooperativeId).suspension) {
    throw cooperativeRefusals.cooperative_suspended();
  }
}

/** Records that this seller promises delivery, now, and returns the record's id. Every publication and edit needs one. */
export function recordCommitment(
  context: WriteContext,
  seller: Seller,
): string {
  requireUnsuspended(context, seller);
  const id = newId();
  context.store.run(
    'INSERT INTO commitments (id, user_id, committed_at) VALUES (?, ?, ?)',
    id,
    seller.userId,
    context.clock.now(),
  );
  return id;
}

export function findCommitment(context: QueryContext, id: string): Commitment {
  const row = context.store.get<{
    user_id: string;
    email: string | null;
    committed_at: number;
  }>(
    `SELECT c.user_id, u.email, c.committed_at
     FROM commitments c JOIN users u ON u.id = c.user_id WHERE c.id = ?`,
    id,
  );
  assert(row, 'Commitments are never deleted');
  return {
    userId: row.user_id,
    email: row.email,
    committedAt: toIso(row.committed_at),
  };
}
