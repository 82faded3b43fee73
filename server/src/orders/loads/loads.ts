import { isDeepStrictEqual } from 'node:util';
import {
  loadEntrySchema,
  MAX_LOADS,
  type Load,
  type LoadEditInput,
  type LoadEntry,
  type LoadInput,
} from '@kwian/core/contract/orders/loads';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { mergeOrRefuse } from '@kwian/core/rules/common/merge';
import { getWeightRefusal } from '@kwian/core/rules/orders/weighing';
import type { Seller } from '../../platform/actor';
import type { CommandContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import type { OrderChange } from '../changeOrder';
import { attachOrderPhotos } from '../photos';
import { recordEvent } from '../timeline';
import {
  changeLoads,
  findEntryAt,
  findLoad,
  getNextLoadNumber,
  type LoadParams,
} from './changeLoads';
import { deleteLoad, toStoredWeighing } from './loadRows';

const toLoadEntry = (number: number, input: LoadInput): LoadEntry => ({
  number,
  ...toStoredWeighing(input),
  transportReference: input.transportReference ?? null,
  photoUrls: [...new Set(input.photoUrls)],
});

function saveLoad(
  context: WriteContext,
  seller: Seller,
  change: OrderChange,
  event: 'load_recorded' | 'load_corrected',
  entry: LoadEntry,
): void {
  attachOrderPhotos(context, seller, change.row, entry.photoUrls);
  context.store.run(
    `INSERT INTO loads (order_number, number, id, created_at, weighing, transport_reference, photo_urls)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET weighing = excluded.weighing,
       transport_reference = excluded.transport_reference, photo_urls = excluded.photo_urls`,
    change.row.number,
    entry.number,
    newId(),
    change.nowMs,
    JSON.stringify(toStoredWeighing(entry)),
    entry.transportReference,
    JSON.stringify(entry.photoUrls),
  );
  recordEvent(context, change, event, entry);
}

/** Returns the load's number. `weightField` is the request's name for `netT`. */
export function insertLoad(
  context: WriteContext,
  seller: Seller,
  change: OrderChange,
  input: LoadInput,
  weightField?: string,
): number {
  const { order } = change;
  if (order.loads.length >= MAX_LOADS)
    throw orderRefusals.too_many_loads(MAX_LOADS);
  const refusal = getWeightRefusal(order, input, { field: weightField });
  if (refusal) throw refusal;
  const number = getNextLoadNumber(order);
  saveLoad(
    context,
    seller,
    change,
    'load_recorded',
    toLoadEntry(number, input),
  );
  return number;
}

export const addLoad = (
  context: CommandContext,
  seller: Seller,
  orderId: string,
  input: LoadInput,
): OrderDetail =>
  changeLoads(context, seller, orderId, 'load_recorded', change => {
    const { deliveredAt, loads } = change.order;
    // The buyer has weighed the whole delivery, so a new load would count its goods twice.
    if (deliveredAt && loads.at(-1)?.netT === null) {
      throw orderRefusals.delivery_has_weight();
    }
    return insertLoad(context, seller, change, input);
  });

export const correctLoad = (
  context: CommandContext,
  seller: Seller,
  { id, loadId }: LoadParams,
  { revision, ...input }: LoadEditInput,
): OrderDetail =>
  changeLoads(context, seller, id, 'load_changed', change => {
    const load = findLoad(change.order, loadId);
    const edited = toLoadEntry(load.number, input);
    const current = load.netT === null ? null : loadEntrySchema.parse(load);
    const entry =
      current && revision
        ? mergeOrRefuse({
            base: findEntryAt(change.order, revision, 'seller', load.number),
            mine: edited,
            theirs: current,
          })
        : edited;
    if (isDeepStrictEqual(entry, current)) return undefined;
    const refusal = getWeightRefusal(change.order, entry, { loadId });
    if (refusal) throw refusal;
    saveLoad(context, seller, change, 'load_corrected', entry);
    return load.number;
  });

export function deleteRecordedLoad(
  context: WriteContext,
  change: OrderChange,
  load: Load,
): void {
  deleteLoad(context, change.row.number, load.number);
  // Its photos stay with the entry that added them.
  const entry = { ...loadEntrySchema.parse(load), photoUrls: [] };
  recordEvent(context, change, 'load_removed', entry);
}

export const removeLoad = (
  context: CommandContext,
  seller: Seller,
  { id, loadId }: LoadParams,
): OrderDetail =>
  changeLoads(context, seller, id, 'load_changed', change => {
    const load = findLoad(change.order, loadId);
    if (load.reading) throw orderRefusals.load_has_reading();
    deleteRecordedLoad(context, change, load);
    return load.number;
  });
