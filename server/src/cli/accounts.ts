import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import {
  RESET_CODE_MINUTES,
  resetRequestSchema,
} from '@kwian/core/contract/members/auth';
import { requestStaffErasure } from '../admin/account/removedStaff';
import { createAdmin } from '../members/auth/createAdmin';
import { removeAdmin } from '../members/auth/removeAdmin';
import { issueResetCode } from '../members/auth/resetPassword';
import { findAccountByEmail } from '../members/users/users';
import type { WriteContext } from '../platform/context';
import { SetupError } from '../platform/settings';
import { recordAdminAction } from '../services/auditLog/auditLog';
import { readPassword } from './readPassword';

const parseEmail = (argument: string): string =>
  parseOrRefuse(resetRequestSchema, { email: argument }).email;

export async function runCreate(
  context: WriteContext,
  argument: string,
): Promise<string> {
  const login = { email: parseEmail(argument), password: await readPassword() };
  const { id, email } = await createAdmin(context, login);
  recordAdminAction(context, 'command_line', {
    action: 'admin_created',
    refId: id,
    note: email,
  });
  return `Made the admin ${email}.`;
}

export function runRemove(context: WriteContext, argument: string): string {
  const email = parseEmail(argument);
  context.store.transaction(() => {
    if (!removeAdmin(context, email)) {
      throw new SetupError(`No admin has the address ${email}.`);
    }
    recordAdminAction(context, 'command_line', {
      action: 'admin_removed',
      note: email,
    });
  });
  return `Removed the admin ${email}.`;
}

export async function runResetCode(
  context: WriteContext,
  argument: string,
): Promise<string> {
  const email = parseEmail(argument);
  const code = await issueResetCode(context, email);
  return context.store.transaction(() => {
    const account = findAccountByEmail(context, email);
    if (!code || !account)
      throw new SetupError(`No account has the address ${email}.`);
    // Erasing an account redacts the notes filed under its id, whatever its role.
    recordAdminAction(context, 'command_line', {
      action: 'reset_code_issued',
      buyerId: account.id,
      note: email,
    });
    return `${code} is the code for ${email}, good once and for ${RESET_CODE_MINUTES} minutes.`;
  });
}

export function runEraseStaff(context: WriteContext, argument: string): string {
  const email = parseEmail(argument);
  if (!context.store.transaction(() => requestStaffErasure(context, email))) {
    throw new SetupError(
      `No removed member of staff has the address ${email}.`,
    );
  }
  return `Filed a deletion request for ${email}. An admin completes it in the app.`;
}
