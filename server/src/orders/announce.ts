import type { LotFacts } from '@kwian/core/contract/notices/defineNotice';
import type { OrderNotice } from '@kwian/core/contract/notices/orderNotices';
import { toLotFacts } from '@kwian/core/format/lotName';
import type { Side } from '@kwian/core/rules/orders/orderStates';
import type { CommandContext } from '../platform/context';
import { notify, notifyCooperative } from '../services/notifications/notify';
import { symbolSummary } from '../symbols/versions';
import type { OrderRow } from './orderRows';
import { orderReference } from './reference';

type OwnFacts<Type> = Omit<
  Extract<OrderNotice, { type: Type }>['facts'],
  keyof LotFacts | 'reference'
>;

/** Adds the facts that name the order and its lot. */
export function notifySide<Type extends OrderNotice['type']>(
  context: CommandContext,
  row: OrderRow,
  side: Side,
  type: Type,
  facts: OwnFacts<Type>,
): void {
  const lot = toLotFacts({
    lotNumber: row.lot_number,
    symbol: symbolSummary(context, row.symbol_id, row.symbol_version),
    cooperative: { name: row.cooperative_name },
  });
  const notice = {
    type,
    refId: row.id,
    facts: { ...lot, reference: orderReference(row.number), ...facts },
  } as OrderNotice;
  if (side === 'buyer') notify(context, row.buyer_id, notice);
  else notifyCooperative(context, row.cooperative_id, notice);
}
