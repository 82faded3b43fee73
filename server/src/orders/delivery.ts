import type { DeliveryInput } from '@kwian/core/contract/orders/loads';
import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import { orderRefusals } from '@kwian/core/contract/refusals/orders';
import { DAY_MS } from '@kwian/core/limits';
import { isDeliveryDue } from '@kwian/core/rules/orders/orderStates';
import type { Buyer, Seller } from '../platform/actor';
import type { CommandContext } from '../platform/context';
import { notifySide } from './announce';
import { changeOrder, getStateRefusal } from './changeOrder';
import { insertLoad } from './loads/loads';
import { attachOrderPhotos } from './photos';
import { moveOrder } from './timeline';

const FIRST_REMINDER_DELAY_MS = 2 * DAY_MS;

export const markDelivered = (
  context: CommandContext,
  seller: Seller,
  orderId: string,
  { weighedT, ...input }: DeliveryInput,
): OrderDetail =>
  changeOrder(context, seller, orderId, change => {
    const { row, order, nowMs } = change;
    if (!isDeliveryDue(order.state)) throw getStateRefusal(order);
    if (weighedT === undefined) {
      // Photos of a delivery that an extension undid remain evidence.
      const photoUrls = [
        ...(JSON.parse(row.delivery_photos) as string[]),
        ...attachOrderPhotos(context, seller, row, input.photoUrls),
      ];
      context.store.run(
        `UPDATE orders SET delivery_photos = ?, transport_reference = coalesce(?, transport_reference)
         WHERE id = ?`,
        JSON.stringify(photoUrls),
        input.transportReference,
        orderId,
      );
    } else {
      insertLoad(
        context,
        seller,
        change,
        { ...input, netT: weighedT },
        'weighedT',
      );
    }
    moveOrder(context, change, 'delivered');
    context.store.run(
      'UPDATE orders SET delivered_at = ?, receipt_reminder_at = ? WHERE id = ?',
      nowMs,
      nowMs + FIRST_REMINDER_DELAY_MS,
      orderId,
    );
    notifySide(context, row, 'buyer', 'delivered', {});
  });

export const confirmReceipt = (
  context: CommandContext,
  buyer: Buyer,
  orderId: string,
  seenRevision: number | undefined,
): OrderDetail =>
  changeOrder(context, buyer, orderId, change => {
    const { row, order, nowMs } = change;
    if (order.state !== 'delivered') throw getStateRefusal(order);
    if (seenRevision !== undefined && seenRevision !== order.revision) {
      throw orderRefusals.figures_changed();
    }
    moveOrder(context, change, 'received');
    context.store.run(
      'UPDATE orders SET received_at = ? WHERE id = ?',
      nowMs,
      orderId,
    );
    notifySide(context, row, 'seller', 'received', {});
  });
