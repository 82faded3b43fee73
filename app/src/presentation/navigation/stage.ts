import { editionFor, useEdition } from '../hooks/session/useEdition';
import { useProfile } from '../hooks/session/useProfile';
import { useOptionalUser } from '../hooks/session/useUser';

type Stage = 'visitor' | 'wrongApp' | 'loadingProfile' | 'newBuyer' | 'member';

/** How far the user has come, which decides the screens that exist. */
function useStage(): Stage {
  const user = useOptionalUser();
  const edition = useEdition();
  const { data: profile } = useProfile();
  if (!user) return 'visitor';
  if (editionFor(user.role) !== edition) return 'wrongApp';
  if (user.role !== 'buyer' || profile) return 'member';
  return profile === null ? 'newBuyer' : 'loadingProfile';
}

/** The `if` of a screen or a group. */
export const atStage = (...stages: Stage[]): (() => boolean) =>
  function useIsAtStage(): boolean {
    return stages.includes(useStage());
  };

export const useIsAdmin = (): boolean => useOptionalUser()?.role === 'admin';
export const useIsBuyer = (): boolean => useOptionalUser()?.role === 'buyer';
