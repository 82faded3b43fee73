import {
  orderRoutes,
  type OrderDetail,
} from '@kwian/core/contract/orders/orders';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from '../../store/queryKeys';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';

type MoveRoute = (typeof orderRoutes)[
  'receive' | 'dispute' | 'deliver' | 'answerDispute'];

/** Shows the moved order at once, so that on a slow link its old buttons are not offered again. */
export function useOrderMove<R extends MoveRoute>(route: R): ApiMutation<R> {
  const client = useQueryClient();
  return useApiMutation(route, {
    onSuccess: answer => {
      const order = answer as OrderDetail;
      client.setQueryData(
        queryKeyOf(orderRoutes.get, { params: { id: order.id } }),
        order,
      );
    },
  });
}
