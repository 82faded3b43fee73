import {
  profileRoutes,
  type Profile,
  type ProfileInput,
} from '@kwian/core/contract/members/profile';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { queryKeyOf } from '../../../store/queryKeys';

/** The answer goes straight into the cache, so the next screen never shows the old status. */
export function useSaveProfile(): (body: ProfileInput) => Promise<Profile> {
  const client = useQueryClient();
  const { mutateAsync } = useApiMutation(profileRoutes.save, {
    onSuccess: saved =>
      client.setQueryData(queryKeyOf(profileRoutes.get, {}), saved),
  });
  return body => mutateAsync({ body });
}
