import { isDeepStrictEqual } from 'node:util';
import type {
  Load,
  ReadingEditInput,
  ReadingInput,
} from '@kwian/core/contract/orders/loads';
import type {
  OrderDetail,
  OrderEvent,
} from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { mergeOrRefuse } from '@kwian/core/rules/common/merge';
import {
  getWeightRefusal,
  type Weighing,
} from '@kwian/core/rules/orders/weighing';
import type { Buyer } from '../../platform/actor';
import type { CommandContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';
import { getStateRefusal, type OrderChange } from '../changeOrder';
import { recordEvent } from '../timeline';
import {
  changeLoads,
  findEntryAt,
  findLoad,
  getNextLoadNumber,
  type LoadParams,
} from './changeLoads';
import { deleteLoad, toStoredWeighing } from './loadRows';

function recordReading(
  context: WriteContext,
  change: OrderChange,
  event: OrderEvent,
  loadNumber: number,
  reading: Required<Weighing>,
): void {
  recordEvent(context, change, event, {
    number: loadNumber,
    ...reading,
    transportReference: null,
    photoUrls: [],
  });
}

function updateReading(
  { store }: WriteContext,
  { row }: OrderChange,
  loadNumber: number,
  reading: Weighing | null,
): void {
  store.run(
    'UPDATE loads SET reading = ? WHERE order_number = ? AND number = ?',
    reading && JSON.stringify(reading),
    row.number,
    loadNumber,
  );
}

/** Gives a delivery without a weight one load, which has only the buyer's reading. */
export const weighDelivery = (
  context: CommandContext,
  buyer: Buyer,
  orderId: string,
  input: ReadingInput,
): OrderDetail =>
  changeLoads(context, buyer, orderId, 'load_weighed', change => {
    const { row, order, nowMs } = change;
    if (!order.deliveredAt) throw getStateRefusal(order);
    if (order.loads.length > 0) throw orderRefusals.delivery_has_weight();
    const reading = toStoredWeighing(input);
    const refusal = getWeightRefusal(order, reading);
    if (refusal) throw refusal;

    const number = getNextLoadNumber(order);
    context.store.run(
      `INSERT INTO loads (order_number, number, id, created_at, reading, photo_urls)
       VALUES (?, ?, ?, ?, ?, '[]')`,
      [row.number, number, newId(), nowMs, JSON.stringify(reading)],
    );
    recordReading(context, change, 'reading_recorded', number, reading);
    return number;
  });

/** Enters or corrects the buyer's own weighing of a load. */
export const saveReading = (
  context: CommandContext,
  buyer: Buyer,
  { id, loadId }: LoadParams,
  { revision, ...input }: ReadingEditInput,
): OrderDetail =>
  changeLoads(context, buyer, id, 'load_weighed', change => {
    const { number, reading: current } = findLoad(change.order, loadId);
    let reading = toStoredWeighing(input);
    if (current && revision) {
      const base = findEntryAt(change.order, revision, 'buyer', number);
      reading = mergeOrRefuse({
        base: base && toStoredWeighing(base),
        mine: reading,
        theirs: current,
      });
    }
    if (isDeepStrictEqual(reading, current)) return undefined;
    const refusal = getWeightRefusal(change.order, reading, { loadId });
    if (refusal) throw refusal;

    updateReading(context, change, number, reading);
    const event = current ? 'reading_corrected' : 'reading_recorded';
    recordReading(context, change, event, number, reading);
    return number;
  });

/** A load that only the buyer weighed is deleted with its reading. */
export function deleteReading(
  context: WriteContext,
  change: OrderChange,
  { number, netT, reading }: Load,
): void {
  if (!reading) return;
  if (netT === null) deleteLoad(context, change.row.number, number);
  else updateReading(context, change, number, null);
  recordReading(context, change, 'reading_removed', number, reading);
}

export const removeReading = (
  context: CommandContext,
  buyer: Buyer,
  { id, loadId }: LoadParams,
): OrderDetail =>
  changeLoads(context, buyer, id, 'load_changed', change => {
    const load = findLoad(change.order, loadId);
    deleteReading(context, change, load);
    return load.reading ? load.number : undefined;
  });
