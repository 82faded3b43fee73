import type { Session } from '@kwian/core/contract/members/auth';
import { profileRoutes } from '@kwian/core/contract/members/profile';
import type { Language } from '@kwian/core/language';
import type { AppName } from '@kwian/dev/preview/pages';
import type { Client } from '../../server/test/support/client';

/** What a phone needs to start in this user's session and own app. */
export async function signedInAs(
  user: Client,
  language: Language | undefined,
): Promise<{ app: AppName; session: Session }> {
  const { role } = user.session.user;
  // A buyer's saved language wins over the phone's.
  if (role === 'buyer' && language) {
    await user.send(profileRoutes.setLanguage, { body: { language } });
  }
  return { app: role === 'seller' ? 'coop' : 'buyer', session: user.session };
}
