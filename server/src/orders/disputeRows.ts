import type { Dispute } from '@kwian/core/contract/orders/orders';
import { toIso, toIsoOrNull } from '@kwian/core/format/time';

export interface DisputeRow {
  number: number;
  id: string;
  order_id: string;
  reason: string | null;
  photo_urls: string;
  created_at: number;
  answer: string | null;
  answer_photo_urls: string;
  answered_at: number | null;
  outcome: Dispute['outcome'];
  note: string | null;
}

export const toDispute = (row: DisputeRow): Dispute => ({
  id: row.id,
  orderId: row.order_id,
  reason: row.reason,
  photoUrls: JSON.parse(row.photo_urls) as string[],
  createdAt: toIso(row.created_at),
  answer: row.answer,
  answerPhotoUrls: JSON.parse(row.answer_photo_urls) as string[],
  answeredAt: toIsoOrNull(row.answered_at),
  outcome: row.outcome,
  note: row.note,
});
