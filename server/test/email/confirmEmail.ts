import { emailRoutes } from '@kwian/core/contract/members/email';
import type { Client } from '../support/client';
import type { TestMarket } from '../support/testMarket';

/** Confirms the user's address and empties the mailbox. Earlier notices are not mailed. */
export async function confirmEmail(market: TestMarket, user: Client) {
  await market.runJobs();
  await user.call(emailRoutes.sendCode);
  const code = market.mailbox.getLatestCode(user.email);
  await user.call(emailRoutes.confirm, { body: { code } });
  market.mailbox.sent.length = 0;
  return user;
}
