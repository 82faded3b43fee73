import { emailRoutes } from '@kwian/core/contract/members/email';
import { handle, type Handler } from '../../platform/http/handler';
import { changeAddress, confirmAddress, sendCode } from './address';
import { cancelConfirmation } from './confirmations';
import { getEmailSettings, setMailPreferences } from './emailSettings';

export const emailHandlers: Handler[] = [
  handle(emailRoutes.get, (context, { actor }) =>
    getEmailSettings(context, actor.userId),
  ),
  handle(emailRoutes.change, async (context, { actor, body, language }) => {
    await changeAddress(context, actor, body, language);
    return getEmailSettings(context, actor.userId);
  }),
  handle(emailRoutes.sendCode, async (context, { actor, language }) => {
    await sendCode(context, actor.userId, language);
    return getEmailSettings(context, actor.userId);
  }),
  handle(emailRoutes.cancelCode, (context, { actor }) => {
    cancelConfirmation(context, actor.userId);
    return getEmailSettings(context, actor.userId);
  }),
  handle(emailRoutes.confirm, (context, { actor, body, language }) => {
    confirmAddress(context, actor, body.code, language);
    return getEmailSettings(context, actor.userId);
  }),
  handle(emailRoutes.setPreferences, (context, { actor, body }) => {
    setMailPreferences(context, actor.userId, body);
    return getEmailSettings(context, actor.userId);
  }),
];
