import { profileRoutes } from '@kwian/core/contract/members/profile';
import { useQueryClient } from '@tanstack/react-query';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../hooks/api/useApiMutation';
import { queryKeyOf } from '../../../store/queryKeys';

type ProfileCommand = (typeof profileRoutes)['save' | 'acceptTerms'];

/** The answer goes straight into the cache, so the next screen never shows the old status. */
export function useProfileMutation<R extends ProfileCommand>(
  route: R,
): ApiMutation<R> {
  const client = useQueryClient();
  return useApiMutation(route, {
    onSuccess: saved =>
      client.setQueryData<unknown>(queryKeyOf(profileRoutes.get, {}), saved),
  });
}
