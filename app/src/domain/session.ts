import type { Session as Grant, User } from '@kwian/core/contract/members/auth';
import type { KeyValueStorage } from './device';
import type { Observable } from './observable';

/** The signed-in user's own keys on this phone. Signing out deletes them all. */
export type UserStorage = Omit<KeyValueStorage, 'getAllKeys'>;

/** The key of the server's answers. The others hold the user's own unsent work. */
export const CACHE_STORAGE_KEY = 'cache';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; byServer: boolean; keepsDrafts?: boolean }
  | { status: 'signedIn'; user: User; storage: UserStorage };

export interface Session {
  state: Observable<SessionState>;
  /** Takes on the tokens that a sign-in, a sign-up or a new password is about to answer with. */
  open(request: Promise<Grant>): Promise<void>;
  /** Works offline too. Removes all that the user left on the phone, and tells the server once it can. */
  signOut(): Promise<void>;
}
