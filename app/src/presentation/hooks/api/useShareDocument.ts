import type { Route, RouteInput } from '@kwian/core/contract/common/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../app/useServices';

/** Downloads the file that `route` produces, and opens the phone's share sheet with it. */
export function useShareDocument<R extends Route & { produces: string }>(
  route: R,
): UseMutationResult<void, Error, RouteInput<R>> {
  const { api, device } = useServices();
  return useMutation({
    mutationFn: async input =>
      device.sharing.shareFile(await api.download(route, input)),
  });
}
