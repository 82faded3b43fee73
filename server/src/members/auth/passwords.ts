import { systemRefusals } from '@kwian/core/contract/refusals/system';
import { hash, verify } from '@node-rs/argon2';

// OWASP's figures for Argon2id, which is the library's default algorithm.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Half of Node's thread pool: a crowd signing in must leave threads and cores to bidders.
const MAX_AT_ONCE = 2;
const MAX_WAITING = 1000;

const waiting: (() => void)[] = [];
let hashing = 0;

async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  if (waiting.length >= MAX_WAITING) throw systemRefusals.unavailable();
  if (hashing < MAX_AT_ONCE) hashing += 1;
  else await new Promise<void>(resume => waiting.push(resume));
  try {
    return await work();
  } finally {
    const next = waiting.shift();
    if (next) next();
    else hashing -= 1;
  }
}

// Keyboards differ in how they compose the same Thai or accented letters.
const normalised = (secret: string): string => secret.normalize('NFKC');

export const hashSecret = (secret: string): Promise<string> =>
  inTurn(() => hash(normalised(secret), COST));

/** Takes as long without a hash as with one, so that timing reveals no account. */
export async function matchesHash(
  secret: string,
  secretHash: string | undefined,
): Promise<boolean> {
  if (secretHash) return inTurn(() => verify(secretHash, normalised(secret)));
  await hashSecret(secret);
  return false;
}
