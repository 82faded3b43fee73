import { signupSchema, type Login, type User } from '@kwian/core/contract/auth';
import { parseOrRefuse } from '@kwian/core/contract/issues';
import type { Records } from '../market';
import { hashSecret } from './passwords';
import { insertAccount } from '../users/users';

/** No route leads here: an admin is made only by whoever holds the server's data folder. */
export async function createAdmin(
  records: Records,
  login: Login,
): Promise<User> {
  const { email, password } = parseOrRefuse(signupSchema, login);
  const passwordHash = await hashSecret(password);
  return records.store.transaction(() =>
    insertAccount(records, {
      email,
      passwordHash,
      role: 'admin',
      cooperativeId: null,
    }),
  );
}
