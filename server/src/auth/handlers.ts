import { authRoutes } from '@kwian/core/contract/auth';
import { handle, type Handler } from '../http/handler';
import { changePassword } from './changePassword';
import { mailResetCode, resetPassword } from './resetPassword';
import { endSession, refreshSession } from './sessions';
import { signIn, signUp } from './signIn';

export const authHandlers: Handler[] = [
  handle(authRoutes.signup, (market, { body }) => signUp(market, body)),
  handle(authRoutes.login, (market, { body, address }) =>
    signIn(market, body, address),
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
  handle(authRoutes.resetPassword, (market, { body }) =>
    resetPassword(market, body),
  ),
];
