import {
  cooperativeRoutes,
  type Cooperative,
} from '@kwian/core/contract/members/cooperatives';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';

/** Null unless the seller's cooperative is known to be suspended. */
export const useSuspension = (): Cooperative['suspension'] =>
  useApiQuery(cooperativeRoutes.mine, {}).data?.suspension ?? null;
