import { authRoutes } from '@kwian/core/contract/members/auth';
import { handle, type Handler } from '../../platform/http/handler';
import { endSession, refreshSession } from '../users/sessions';
import { changePassword } from './changePassword';
import { mailResetCode, resetPassword } from './resetPassword';
import { markDevice, signIn } from './signIn';
import { signUp } from './signUp';

export const authHandlers: Handler[] = [
  handle(
    authRoutes.signup,
    async (context, { body, visitor, idempotencyKey }) =>
      markDevice(
        context,
        visitor,
        await signUp(context, body, visitor, idempotencyKey),
      ),
  ),
  handle(authRoutes.login, async (context, { body, visitor }) =>
    markDevice(context, visitor, await signIn(context, body, visitor)),
  ),
  handle(authRoutes.refresh, (context, { body }) =>
    refreshSession(context, body.refreshToken),
  ),
  handle(authRoutes.logout, (context, { body }) =>
    endSession(context, body.refreshToken),
  ),
  handle(
    authRoutes.changePassword,
    (context, { actor, body, idempotencyKey }) =>
      changePassword(context, actor, body, idempotencyKey),
  ),
  handle(authRoutes.resetOptions, async ({ mailer }) => ({
    mailAvailable: (await mailer?.isReachable()) ?? false,
  })),
  handle(authRoutes.requestReset, (context, { body, language }) =>
    mailResetCode(context, body.email, language),
  ),
  handle(authRoutes.resetPassword, async (context, { body, visitor }) =>
    markDevice(context, visitor, await resetPassword(context, body)),
  ),
];
