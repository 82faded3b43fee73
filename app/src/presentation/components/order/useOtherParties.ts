import type { Order } from '@kwian/core/contract/orders/orders';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/session/useUser';
import { useFormat } from '../../i18n/useFormat';
import { buyerName } from './buyerName';

/** Names the other side of an order, or both sides for an admin. */
export function useOtherParties(order: Order): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useUser();
  return format.join(
    role === 'seller' ? null : order.cooperative.name,
    role === 'buyer' ? null : buyerName(order, t),
  );
}
