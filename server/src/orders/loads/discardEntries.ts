import type { WriteContext } from '../../platform/context';
import type { OrderChange } from '../changeOrder';
import { deleteRecordedLoad } from './loads';
import { deleteReading } from './readings';

/** Removes all of the buyer's readings, so that the cooperative's figures count. */
export function discardReadings(
  context: WriteContext,
  change: OrderChange,
): void {
  for (const load of change.order.loads) deleteReading(context, change, load);
}

export function discardLoads(context: WriteContext, change: OrderChange): void {
  discardReadings(context, change);
  // A load that only the buyer weighed went with its reading.
  for (const load of change.order.loads.filter(({ netT }) => netT !== null))
    deleteRecordedLoad(context, change, load);
}
