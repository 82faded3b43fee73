import { authRoutes } from '@kwian/core/contract/members/auth';
import { handle, type Handler } from '../../platform/http/handler';
import { endSession, refreshSession } from '../users/sessions';
import { changePassword } from './changePassword';
import { mailResetCode, resetPassword } from './resetPassword';
import { signIn, signUp, welcome } from './signIn';

export const authHandlers: Handler[] = [
  handle(authRoutes.signup, async (context, { body, visitor }) =>
    welcome(context, visitor, await signUp(context, body)),
  ),
  handle(authRoutes.login, async (context, { body, visitor }) =>
    welcome(context, visitor, await signIn(context, body, visitor)),
  ),
  handle(authRoutes.refresh, (context, { body }) =>
    refreshSession(context, body.refreshToken),
  ),
  handle(authRoutes.logout, (context, { body }) =>
    endSession(context, body.refreshToken),
  ),
  handle(authRoutes.changePassword, (context, { actor, body }) =>
    changePassword(context, actor, body),
  ),
  handle(authRoutes.resetOptions, context => ({
    mailAvailable: context.mailer !== undefined,
  })),
  handle(authRoutes.requestReset, (context, { body, language }) =>
    mailResetCode(context, body.email, language),
  ),
  handle(authRoutes.resetPassword, async (context, { body, visitor }) =>
    welcome(context, visitor, await resetPassword(context, body)),
  ),
];
