import type { Dispute } from '@kwian/core/contract/orders/dispute';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';
import type { QueryContext } from '../../platform/context';

export interface DisputeRow {
  number: number;
  id: string;
  order_id: string;
  raised_by: Dispute['raisedBy'];
  reason: string | null;
  photo_urls: string;
  created_at: number;
  answer: string | null;
  answer_photo_urls: string;
  answered_at: number | null;
  outcome: Dispute['outcome'];
  note: string | null;
  remedy: string | null;
  decided_at: number | null;
}

export const toDispute = (row: DisputeRow): Dispute => ({
  id: row.id,
  orderId: row.order_id,
  raisedBy: row.raised_by,
  reason: row.reason,
  photoUrls: JSON.parse(row.photo_urls) as string[],
  createdAt: toIso(row.created_at),
  answer: row.answer,
  answerPhotoUrls: JSON.parse(row.answer_photo_urls) as string[],
  answeredAt: toIsoOrNull(row.answered_at),
  outcome: row.outcome,
  note: row.note,
  remedy: JSON.parse(row.remedy ?? 'null') as Dispute['remedy'],
  decidedAt: toIsoOrNull(row.decided_at),
});

export const getDisputes = (
  { store }: QueryContext,
  orderId: string,
): Dispute[] =>
  store
    .all<DisputeRow>(
      'SELECT * FROM disputes WHERE order_id = ? ORDER BY number',
      orderId,
    )
    .map(toDispute);
