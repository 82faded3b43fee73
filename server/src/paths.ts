import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// One level up from both src/ and the bundles in dist/.
export const MIGRATIONS_DIR = fileURLToPath(
  new URL('../migrations', import.meta.url),
);

export const databasePath = (dataDir: string): string =>
  join(dataDir, 'kwian.db');

export const signingKeyPath = (dataDir: string): string =>
  join(dataDir, 'signing.key');

export const lockPath = (dataDir: string): string =>
  join(dataDir, 'server.lock');

export const photosDir = (dataDir: string): string => join(dataDir, 'photos');

export const photoPath = (dataDir: string, uploadId: string): string =>
  join(photosDir(dataDir), `${uploadId}.jpg`);
