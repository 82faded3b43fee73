import { profileRoutes } from '@kwian/core/contract/members/profile';
import { handle, type Handler } from '../../platform/http/handler';
import { profileOf } from './reading';
import { acceptTerms, saveProfile, setLanguage } from './save';

export const profileHandlers: Handler[] = [
  handle(profileRoutes.get, (context, { actor }) =>
    profileOf(context, actor.userId),
  ),
  handle(profileRoutes.save, (context, { actor, body, language }) =>
    saveProfile(context, actor.userId, body, language),
  ),
  handle(profileRoutes.acceptTerms, (context, { actor, body }) => {
    acceptTerms(context, actor.userId, body.termsVersion);
    return profileOf(context, actor.userId);
  }),
  handle(profileRoutes.setLanguage, (context, { actor, body }) =>
    setLanguage(context, actor.userId, body.language),
  ),
];
