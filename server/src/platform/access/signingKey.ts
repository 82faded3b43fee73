import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { signingKeyPath } from '../paths';
import type { Settings } from '../settings';

/** The operator's key, or else one made at the first start and kept in DATA_DIR. */
export function signingKey({ SIGNING_KEY, DATA_DIR }: Settings): string {
  if (SIGNING_KEY) return SIGNING_KEY;
  const path = signingKeyPath(DATA_DIR);
  if (!existsSync(path)) {
    // Renamed into place, so that a crash cannot leave an empty key.
    writeFileSync(`${path}.new`, randomBytes(48).toString('base64url'), {
      mode: 0o600,
      flush: true,
    });
    renameSync(`${path}.new`, path);
  }
  return readFileSync(path, 'utf8');
}
