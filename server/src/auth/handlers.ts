import { authRoutes } from '@kwian/core/contract/auth';
import { handle, type Handler } from '../http/handler';
import { changePassword } from './changePassword';
import { mailResetCode, resetPassword } from './resetPassword';
import { endSession, refreshSession } from '../users/sessions';
import { signIn, signUp, welcome } from './signIn';

export const authHandlers: Handler[] = [
  handle(authRoutes.signup, async (market, { body, visitor }) =>
    welcome(market, visitor, await signUp(market, body)),
  ),
  handle(authRoutes.login, async (market, { body, visitor }) =>
    welcome(market, visitor, await signIn(market, body, visitor)),
  ),
  handle(authRoutes.refresh, (market, { body }) =>
    refreshSession(market, body.refreshToken),
  ),
  handle(authRoutes.logout, (market, { body }) =>
    endSession(market, body.refreshToken),
  ),
  handle(authRoutes.changePassword, (market, { actor, body }) =>
    changePassword(market, actor, body),
  ),
  handle(authRoutes.resetOptions, market => ({
    mailAvailable: market.mailer !== undefined,
  })),
  handle(authRoutes.requestReset, (market, { body, language }) =>
    mailResetCode(market, body.email, language),
  ),
  handle(authRoutes.resetPassword, async (market, { body, visitor }) =>
    welcome(market, visitor, await resetPassword(market, body)),
  ),
];
