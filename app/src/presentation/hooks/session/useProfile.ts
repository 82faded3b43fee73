import {
  profileRoutes,
  type Profile,
} from '@kwian/core/contract/members/profile';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../api/useApiQuery';
import { useOptionalUser } from './useUser';

/** The signed-in buyer's profile: null until they have one, and never loaded for other roles. */
export function useProfile(): UseQueryResult<Profile | null> {
  const enabled = useOptionalUser()?.role === 'buyer';
  return useApiQuery(profileRoutes.get, {}, { enabled, notFoundAsNull: true });
}
