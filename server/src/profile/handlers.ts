import { profileRoutes } from '@kwian/core/contract/profile';
import { handle, type Handler } from '../http/handler';
import { profileOf } from './reading';
import { saveProfile, setLanguage } from './save';

export const profileHandlers: Handler[] = [
  handle(profileRoutes.get, (market, { actor }) =>
    profileOf(market, actor.userId),
  ),
  handle(profileRoutes.save, (market, { actor, body, language }) =>
    saveProfile(market, actor.userId, body, language),
  ),
  handle(profileRoutes.setLanguage, (market, { actor, body }) =>
    setLanguage(market, actor.userId, body.language),
  ),
];
