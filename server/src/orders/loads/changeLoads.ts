import { commonRefusals } from '@kwian/core/contract/common/refusal';
import {
  MAX_LOAD_CHANGES_PER_SIDE,
  type Load,
  type LoadEntry,
} from '@kwian/core/contract/orders/loads';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { canEditLoads } from '@kwian/core/rules/orders/orderActions';
import { getOtherSide, type Side } from '@kwian/core/rules/orders/orderStates';
import type { CommandContext } from '../../platform/context';
import { notifySide } from '../announce';
import { changeOrder, getStateRefusal, type OrderChange } from '../changeOrder';
import type { Party } from '../orderRows';
import { toOrder } from '../queries/detail';

export interface LoadParams {
  id: string;
  loadId: string;
}

export function findLoad({ loads }: OrderDetail, loadId: string): Load {
  const load = loads.find(({ id }) => id === loadId);
  if (!load) throw commonRefusals.not_found();
  return load;
}

export const getNextLoadNumber = ({ timeline }: OrderDetail): number =>
  Math.max(0, ...timeline.map(({ load }) => load?.number ?? 0)) + 1;

/** What `side` had entered for a load when the order had `revision`, if anything. */
export function findEntryAt(
  { timeline }: OrderDetail,
  revision: number,
  side: Side,
  loadNumber: number,
): LoadEntry | undefined {
  const entry = timeline
    .filter(({ load }) => load)
    .slice(0, revision - 1)
    .findLast(({ by, load }) => by === side && load?.number === loadNumber);
  return entry?.event === 'reading_removed' ? undefined : entry?.load;
}

/**
 * Changes one load and tells the other side the new total. `applyChange` returns that
 * load's number, or undefined if the request changes nothing.
 */
export const changeLoads = (
  context: CommandContext,
  party: Party,
  orderId: string,
  noticeType: 'load_recorded' | 'load_changed' | 'load_weighed',
  applyChange: (change: OrderChange) => number | undefined,
): OrderDetail =>
  changeOrder(context, party, orderId, change => {
    const { row, order } = change;
    if (!canEditLoads(order)) throw getStateRefusal(order);
    const ownChanges = order.timeline.filter(
      ({ load, by }) => load && by === party.role,
    );
    if (ownChanges.length >= MAX_LOAD_CHANGES_PER_SIDE) {
      throw orderRefusals.too_many_corrections();
    }

    const loadNumber = applyChange(change);
    if (loadNumber === undefined) return;
    notifySide(context, row, getOtherSide(party.role), noticeType, {
      loadNumber,
      deliveredT: toOrder(context, row).weighedT ?? 0,
      qtyT: order.qtyT,
    });
  });
