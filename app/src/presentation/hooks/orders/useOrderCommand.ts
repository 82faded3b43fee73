import type { Route } from '@kwian/core/contract/common/route';
import {
  orderRoutes,
  type OrderDetail,
  type orderDetailSchema,
} from '@kwian/core/contract/orders/orders';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeyOf } from '../../store/queryKeys';
import { useApiMutation, type ApiMutation } from '../api/useApiMutation';

type OrderCommand = Route & { response: typeof orderDetailSchema };

/** Shows the changed order at once, so that on a slow link its old buttons are not offered again. */
export function useOrderCommand<R extends OrderCommand>(
  route: R,
  draftKey?: string,
): ApiMutation<R> {
  const client = useQueryClient();
  return useApiMutation(route, {
    draftKey,
    onSuccess: answer => {
      const order = answer as OrderDetail;
      client.setQueryData(
        queryKeyOf(orderRoutes.get, { params: { id: order.id } }),
        order,
      );
    },
  });
}
