import type { Side } from '@kwian/core/rules/orders/orderStates';
import { useUser } from '../session/useUser';

/** Which side of an order the signed-in user is on. */
export const useSide = (): Side =>
  useUser().role === 'seller' ? 'seller' : 'buyer';
