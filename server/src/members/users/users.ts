import { commonRefusals } from '@kwian/core/contract/common/refusal';
import type { User } from '@kwian/core/contract/members/auth';
import { authRefusals } from '@kwian/core/contract/refusals/auth';
import type { QueryContext, WriteContext } from '../../platform/context';
import { newId } from '../../platform/database/ids';

export interface Account extends User {
  readonly passwordHash: string;
  /** The Idempotency-Key of the request that set the password. */
  readonly passwordRequestKey: string | null;
}

const SELECT_ACCOUNT = `
  SELECT id, role, email, cooperative_id AS cooperativeId, password_hash AS passwordHash,
    password_request_key AS passwordRequestKey
  FROM users WHERE removed_at IS NULL`;

export const findAccountByEmail = (
  { store }: QueryContext,
  email: string,
): Account | undefined => store.get(`${SELECT_ACCOUNT} AND email = ?`, email);

export const findAccountById = (
  { store }: QueryContext,
  userId: string,
): Account | undefined => store.get(`${SELECT_ACCOUNT} AND id = ?`, userId);

/** The account of a signed-in user, which may have been closed since the request was authorised. */
export function getAccount(context: QueryContext, userId: string): Account {
  const account = findAccountById(context, userId);
  if (!account) throw commonRefusals.unauthorized();
  return account;
}

/** False if the password changed, or the account closed, since `account` was read. */
export const isUnchanged = (records: QueryContext, account: Account): boolean =>
  findAccountById(records, account.id)?.passwordHash === account.passwordHash;

export function insertAccount(
  records: WriteContext,
  details: Omit<Account, 'id' | 'passwordRequestKey'>,
  passwordRequestKey: string | null = null,
): Account {
  if (findAccountByEmail(records, details.email))
    throw authRefusals.email_taken();
  const account = { id: newId(), passwordRequestKey, ...details };
  records.store.run(
    `INSERT INTO users (id, email, password_hash, password_request_key, role, cooperative_id, created_at)
     VALUES (:id, :email, :passwordHash, :passwordRequestKey, :role, :cooperativeId, :now)`,
    { ...account, now: records.clock.now() },
  );
  return account;
}
