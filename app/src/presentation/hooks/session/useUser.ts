import type { User } from '@kwian/core/contract/members/auth';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** For screens that also show to visitors. */
export const useOptionalUser = (): User | null => use(UserContext);

export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useUser is for signed-in screens');
  return user;
}
