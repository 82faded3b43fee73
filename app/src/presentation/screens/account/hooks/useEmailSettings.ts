import {
  emailRoutes,
  type EmailSettings,
} from '@kwian/core/contract/members/email';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  useApiMutation,
  type ApiMutation,
} from '../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { queryKeyOf } from '../../../store/queryKeys';

type EmailRoute = (typeof emailRoutes)[keyof typeof emailRoutes];

export const useEmailSettings = (): UseQueryResult<EmailSettings> =>
  useApiQuery(emailRoutes.get, {});

/** Every e-mail command answers with the settings, which replace the cached ones. */
export function useEmailCommand<R extends EmailRoute>(
  route: R,
): ApiMutation<R> {
  const client = useQueryClient();
  return useApiMutation(route, {
    onSuccess: settings =>
      client.setQueryData<EmailSettings>(
        queryKeyOf(emailRoutes.get, {}),
        settings,
      ),
  });
}
