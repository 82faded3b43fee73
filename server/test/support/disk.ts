import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const storedFiles = (dataDir: string): string[] =>
  readdirSync(dataDir, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

/** Those of `details` that any file under `dataDir` holds. */
export function foundOnDisk(dataDir: string, details: string[]): string[] {
  const bytes = Buffer.concat(
    storedFiles(dataDir).map(path => readFileSync(path)),
  );
  return details.filter(detail => bytes.includes(detail));
}
