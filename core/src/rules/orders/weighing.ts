import type { SaleTerms } from '../../contract/auctions/saleTerms';
import type { Refusal } from '../../contract/common/refusal';
import type { Load, LoadInput } from '../../contract/orders/loads';
import type { Order } from '../../contract/orders/orders';
import { orderRefusals } from '../../contract/refusals/orders';
import type { Definition } from '../../contract/symbols/definition';
import { kgToTonnes, tonnesToKg } from '../common/money';
import { searchKey } from '../common/typedInput';
import { getPricedAtMoisture } from '../offers/saleTerms';

const PARTS_PER_MILLION = 1_000_000;
const MAX_DELIVERED_PER_CONTRACTED = 2;

export interface WeighingTerms extends Pick<
  SaleTerms,
  'moistureDeductionKgPerT'
> {
  definition: Pick<Definition, 'weightBasis' | 'limits'>;
}

export interface Weighing {
  netT: number;
  drcPercent?: number | null;
  moisturePercent?: number | null;
}

/** The measurement that changes what a load of these goods counts as, if any. */
export function getQualityField({
  definition,
  moistureDeductionKgPerT,
}: WeighingTerms): 'drcPercent' | 'moisturePercent' | undefined {
  if (definition.weightBasis === 'dry') return 'drcPercent';
  return moistureDeductionKgPerT === null ? undefined : 'moisturePercent';
}

function getCountedPartsPerMillion(
  { definition, moistureDeductionKgPerT }: WeighingTerms,
  { drcPercent, moisturePercent }: Weighing,
): number {
  if (definition.weightBasis === 'dry') {
    return Math.round(((drcPercent ?? 100) / 100) * PARTS_PER_MILLION);
  }
  const pricedAtPercent = getPricedAtMoisture(definition);
  if (pricedAtPercent === null || moistureDeductionKgPerT === null) {
    return PARTS_PER_MILLION;
  }
  const excessPoints = Math.max(0, (moisturePercent ?? 0) - pricedAtPercent);
  // A kilogram per tonne is 1,000 parts per million.
  const deduction = Math.round(excessPoints * moistureDeductionKgPerT * 1000);
  return Math.max(0, PARTS_PER_MILLION - deduction);
}

/** What one load counts as against the contract, rounded half up to the kilogram. */
export const getCountedKg = (
  terms: WeighingTerms,
  weighing: Weighing,
): number =>
  Math.floor(
    (tonnesToKg(weighing.netT) * getCountedPartsPerMillion(terms, weighing) +
      PARTS_PER_MILLION / 2) /
      PARTS_PER_MILLION,
  );

export const sumCountedKg = (loads: readonly { countedT: number }[]): number =>
  loads.reduce((sum, load) => sum + tonnesToKg(load.countedT), 0);

/** The order's delivered weight with `weighing` as a new load, or in place of `loadId`. */
export const previewDeliveredKg = (
  order: WeighingTerms & Pick<Order, 'loads'>,
  weighing: Weighing,
  loadId?: string,
): number =>
  sumCountedKg(order.loads.filter(load => load.id !== loadId)) +
  getCountedKg(order, weighing);

/** Catches kilograms typed as tonnes, and a wet weight without its DRC. */
export const getWeightRefusal = (
  order: WeighingTerms & Pick<Order, 'loads' | 'qtyT'>,
  weighing: Weighing,
  { loadId, field = 'netT' }: { loadId?: string; field?: string } = {},
): Refusal | undefined =>
  previewDeliveredKg(order, weighing, loadId) >
  MAX_DELIVERED_PER_CONTRACTED * tonnesToKg(order.qtyT)
    ? orderRefusals.weight_unlikely(
        order.definition.weightBasis === 'dry',
        field,
      )
    : undefined;

/** The order's `weighedT` by the cooperative's figures alone. */
export function getSellerWeighedT(
  order: WeighingTerms & Pick<Order, 'loads'>,
): number | null {
  const countedKgs = order.loads.flatMap(({ netT, ...quality }) =>
    netT === null ? [] : getCountedKg(order, { ...quality, netT }),
  );
  return countedKgs.length > 0
    ? kgToTonnes(countedKgs.reduce((sum, kg) => sum + kg))
    : null;
}

/** A recorded load of the same net weight, unless its plate or ticket shows it to be another truck. */
export const findDuplicateLoad = (
  loads: readonly Load[],
  { netT, transportReference }: Pick<LoadInput, 'netT' | 'transportReference'>,
): Load | undefined =>
  loads.find(
    load =>
      load.netT === netT &&
      (!load.transportReference ||
        !transportReference ||
        searchKey(load.transportReference) === searchKey(transportReference)),
  );
