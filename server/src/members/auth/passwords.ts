import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// OWASP's figures for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Half of Node's thread pool: a crowd signing in must leave threads and cores to bidders.
const limitConcurrency = pLimit(2);
const MAX_PENDING_HASHES = 1000;

async function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
  if (limitConcurrency.pendingCount >= MAX_PENDING_HASHES) {
    throw systemRefusals.unavailable();
  }
  return limitConcurrency(task);
}

// Keyboards differ in how they compose the same Thai or accented letters.
const normalizeSecret = (secret: string): string => secret.normalize('NFKC');

export const hashSecret = (secret: string): Promise<string> =>
  enqueue(() => hash(normalizeSecret(secret), COST));

/** Takes as long without a hash as with one, so that timing reveals no account. */
export async function matchesHash(
  secret: string,
  secretHash: string | undefined,
): Promise<boolean> {
  if (secretHash)
    return enqueue(() => verify(secretHash, normalizeSecret(secret)));
  await hashSecret(secret);
  return false;
}
