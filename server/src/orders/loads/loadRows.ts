import assert from 'node:assert';
import type { Load } from '@kwian/core/contract/orders/loads';
import { toIso } from '@kwian/core/format/time';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import {
  getCountedKg,
  type Weighing,
  type WeighingTerms,
} from '@kwian/core/rules/orders/weighing';
import type { QueryContext, WriteContext } from '../../platform/context';

type StoredWeighing = Required<Weighing>;

const NOT_WEIGHED = { netT: null, drcPercent: null, moisturePercent: null };

interface LoadRow {
  id: string;
  number: number;
  created_at: number;
  weighing: string | null;
  reading: string | null;
  transport_reference: string | null;
  photo_urls: string;
}

export const toStoredWeighing = ({
  netT,
  drcPercent = null,
  moisturePercent = null,
}: Weighing): StoredWeighing => ({ netT, drcPercent, moisturePercent });

const parseWeighing = (json: string | null): StoredWeighing | null =>
  JSON.parse(json ?? 'null') as StoredWeighing | null;

function toLoad(row: LoadRow, terms: WeighingTerms): Load {
  const weighing = parseWeighing(row.weighing);
  const reading = parseWeighing(row.reading);
  const counted = reading ?? weighing;
  assert(counted, `Load ${row.id} has neither a weighing nor a reading`);
  return {
    id: row.id,
    number: row.number,
    createdAt: toIso(row.created_at),
    ...(weighing ?? NOT_WEIGHED),
    transportReference: row.transport_reference,
    photoUrls: JSON.parse(row.photo_urls) as string[],
    reading,
    countedT: kgToTonnes(getCountedKg(terms, counted)),
  };
}

export const getLoads = (
  { store }: QueryContext,
  orderNumber: number,
  terms: WeighingTerms,
): Load[] =>
  store
    .all<LoadRow>(
      'SELECT * FROM loads WHERE order_number = ? ORDER BY number',
      orderNumber,
    )
    .map(row => toLoad(row, terms));

export function deleteLoad(
  { store }: WriteContext,
  orderNumber: number,
  loadNumber: number,
): void {
  store.run(
    'DELETE FROM loads WHERE order_number = ? AND number = ?',
    orderNumber,
    loadNumber,
  );
}
