import { profileRoutes } from '@kwian/core/contract/members/profile';
import { handle, type Handler } from '../../platform/http/handler';
import { getProfile } from './reading';
import { setLanguage } from './save';

export const profileHandlers: Handler[] = [
  handle(profileRoutes.get, (context, { actor }) =>
    getProfile(context, actor.userId),
  ),
  handle(profileRoutes.setLanguage, (context, { actor, body }) =>
    setLanguage(context, actor.userId, body.language),
  ),
];
