import {
  profileRoutes,
  type Profile,
} from '@kwian/core/contract/members/profile';
import type { AuctionContext } from '../../auctions/context';
import { resumeAutoBids } from '../../auctions/withdraw';
import { getProfile } from '../../members/profile/reading';
import { acceptTerms, saveProfile } from '../../members/profile/save';
import { handle, type Handler } from '../../platform/http/handler';

/** Runs a buyer's own command. Accepting terms in it lets their automatic bids move again. */
function runAndResume(
  context: AuctionContext,
  buyerId: string,
  command: () => void,
): Profile {
  return context.store.transaction(() => {
    command();
    resumeAutoBids(context, buyerId);
    return getProfile(context, buyerId);
  });
}

/** The profile routes that can accept terms. They need the engine, which `members` cannot import. */
export const consentHandlers: Handler<AuctionContext>[] = [
  handle(profileRoutes.save, (context, { actor: { userId }, body, language }) =>
    runAndResume(context, userId, () =>
      saveProfile(context, userId, body, language),
    ),
  ),
  handle(profileRoutes.acceptTerms, (context, { actor: { userId }, body }) =>
    runAndResume(context, userId, () =>
      acceptTerms(context, userId, body.termsVersion),
    ),
  ),
];
