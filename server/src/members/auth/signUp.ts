import { Refusal } from '@kwian/core/contract/common/refusal';
import type { Session, Signup } from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { QueryContext, ServerContext } from '../../platform/context';
import type { Visitor } from '../../platform/http/visitor';
import { redeemInvitation } from '../cooperatives/invitations';
import { commitSession, insertSession } from '../users/sessions';
import { findAccountByEmail, insertAccount } from '../users/users';
import { hashSecret } from './passwords';
import { signIn } from './signIn';

const hasCode = (error: unknown, code: string): boolean =>
  error instanceof Refusal && error.code === code;

async function createAccount(
  context: ServerContext,
  { email, password, invitationCode }: Signup,
  idempotencyKey: string | undefined,
): Promise<Session> {
  const passwordHash = await hashSecret(password);
  return commitSession(context, () => {
    const cooperativeId = invitationCode
      ? redeemInvitation(context, invitationCode)
      : null;
    const role = cooperativeId ? 'seller' : 'buyer';
    return insertSession(
      context,
      insertAccount(
        context,
        { email, passwordHash, role, cooperativeId },
        idempotencyKey,
      ),
    );
  });
}

/** Whether `error` may come from this sign-up having already succeeded. */
function mayBeRepeat(
  context: QueryContext,
  error: unknown,
  email: string,
  idempotencyKey: string | undefined,
): boolean {
  const account = findAccountByEmail(context, email);
  if (!account) return false;
  if (hasCode(error, 'invitation_used')) return account.role === 'seller';
  return (
    hasCode(error, 'email_taken') &&
    account.passwordRequestKey === idempotencyKey
  );
}

/** A repeat of a sign-up that succeeded is a sign-in, under the same limits on guesses. */
export async function signUp(
  context: ServerContext,
  signup: Signup,
  visitor: Visitor,
  idempotencyKey: string | undefined,
): Promise<Session> {
  try {
    return await createAccount(context, signup, idempotencyKey);
  } catch (error) {
    if (!mayBeRepeat(context, error, signup.email, idempotencyKey)) throw error;
    return signIn(context, signup, visitor).catch((signInError: unknown) => {
      throw hasCode(signInError, 'invalid_credentials')
        ? authRefusals.email_taken()
        : signInError;
    });
  }
}
