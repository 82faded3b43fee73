import type { User } from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';

interface Account extends User {
  readonly passwordHash: string;
}

const SELECT_ACCOUNT = `
  SELECT id, role, email, cooperative_id AS cooperativeId, password_hash AS passwordHash
  FROM users WHERE removed_at IS NULL`;

export const accountByEmail = (
  { store }: WriteContext,
  email: string,
): Account | undefined => store.get(`${SELECT_ACCOUNT} AND email = ?`, email);

export const accountById = (
  { store }: WriteContext,
  userId: string,
): Account | undefined => store.get(`${SELECT_ACCOUNT} AND id = ?`, userId);

/** False if the password changed, or the account closed, since `account` was read. */
export const isUnchanged = (records: WriteContext, account: Account): boolean =>
  accountById(records, account.id)?.passwordHash === account.passwordHash;

export function insertAccount(
  records: WriteContext,
  details: Omit<Account, 'id'>,
): Account {
  if (accountByEmail(records, details.email)) throw authRefusals.email_taken();
  const account = { id: newId(), ...details };
  records.store.run(
    `INSERT INTO users (id, email, password_hash, role, cooperative_id, created_at)
     VALUES (:id, :email, :passwordHash, :role, :cooperativeId, :now)`,
    { ...account, now: records.clock.now() },
  );
  return account;
}
