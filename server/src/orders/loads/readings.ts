import { isDeepStrictEqual } from 'node:util';
import type { ReadingInput } from '@kwian/core/contract/orders/loads';
import type {
  OrderDetail,
  OrderEvent,
} from '@kwian/core/contract/orders/orders';
import { getWeightRefusal } from '@kwian/core/rules/orders/weighing';
import type { Buyer } from '../../platform/actor';
import type { CommandContext } from '../../platform/context';
import { recordEvent } from '../timeline';
import { changeLoads, findLoad, type LoadParams } from './changeLoads';
import { toStoredWeighing } from './loadRows';

function getEvent(hadReading: boolean, hasReading: boolean): OrderEvent {
  if (!hasReading) return 'reading_removed';
  return hadReading ? 'reading_corrected' : 'reading_recorded';
}

/** Sets the buyer's own weighing of a load. A null `input` withdraws it. */
export const setReading = (
  context: CommandContext,
  buyer: Buyer,
  { id, loadId }: LoadParams,
  input: ReadingInput | null,
): OrderDetail =>
  changeLoads(
    context,
    buyer,
    id,
    input ? 'load_weighed' : 'load_changed',
    change => {
      const { number, reading: previous } = findLoad(change.order, loadId);
      const reading = input && toStoredWeighing(input);
      const figures = reading ?? previous;
      if (!figures || isDeepStrictEqual(reading, previous)) return undefined;
      const refusal =
        reading && getWeightRefusal(change.order, reading, { loadId });
      if (refusal) throw refusal;

      context.store.run(
        'UPDATE loads SET reading = ? WHERE order_number = ? AND number = ?',
        reading && JSON.stringify(reading),
        change.row.number,
        number,
      );
      recordEvent(
        context,
        change,
        getEvent(previous !== null, reading !== null),
        {
          number,
          ...figures,
          transportReference: null,
          photoUrls: [],
        },
      );
      return number;
    },
  );
