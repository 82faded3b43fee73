import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Names a repository under `dir` that does not exist yet. */
export function createResticEnvironment(dir: string) {
  const RESTIC_PASSWORD_FILE = join(dir, 'password');
  writeFileSync(RESTIC_PASSWORD_FILE, 'a repository password');
  return {
    PATH: process.env.PATH,
    RESTIC_REPOSITORY: join(dir, 'repository'),
    RESTIC_CACHE_DIR: join(dir, 'cache'),
    RESTIC_PASSWORD_FILE,
  };
}
