import type { Side } from '@kwian/core/rules/orderStates';
import { useUser } from './useUser';

/** Which side of an order the signed-in user is on. */
export const useSide = (): Side =>
  useUser().role === 'seller' ? 'seller' : 'buyer';
