import type { Load } from '@kwian/core/contract/orders/loads';
import { toIso } from '@kwian/core/format/time';
import { kgToTonnes } from '@kwian/core/rules/common/money';
import {
  getCountedKg,
  type Weighing,
  type WeighingTerms,
} from '@kwian/core/rules/orders/weighing';
import type { QueryContext } from '../../platform/context';

type StoredWeighing = Required<Weighing>;

interface LoadRow {
  id: string;
  number: number;
  created_at: number;
  weighing: string;
  reading: string | null;
  transport_reference: string | null;
  photo_urls: string;
}

export const toStoredWeighing = ({
  netT,
  drcPercent = null,
  moisturePercent = null,
}: Weighing): StoredWeighing => ({ netT, drcPercent, moisturePercent });

function toLoad(row: LoadRow, terms: WeighingTerms): Load {
  const weighing = JSON.parse(row.weighing) as StoredWeighing;
  const reading = JSON.parse(row.reading ?? 'null') as StoredWeighing | null;
  return {
    id: row.id,
    number: row.number,
    createdAt: toIso(row.created_at),
    ...weighing,
    transportReference: row.transport_reference,
    photoUrls: JSON.parse(row.photo_urls) as string[],
    reading,
    countedT: kgToTonnes(getCountedKg(terms, reading ?? weighing)),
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
