import { tmpdir } from 'node:os';
import { join } from 'node:path';

// Workers inherit it, so all of one run agree on it while runs side by side share nothing.
process.env.E2E_RUN_DIR ??= join(tmpdir(), `kwian-e2e-${process.pid}`);

export const RUN_DIR = process.env.E2E_RUN_DIR;
export const PREVIEW_DIR = join(RUN_DIR, 'preview');
