import { parseOrRefuse } from '@kwian/core/contract/common/issues';
import {
  signupSchema,
  type Login,
  type User,
} from '@kwian/core/contract/members/auth';
import type { WriteContext } from '../../platform/context';
import { insertAccount } from '../users/users';
import { hashSecret } from './passwords';

/** No route leads here: an admin is made only by whoever holds the server's data folder. */
export async function createAdmin(
  records: WriteContext,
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
