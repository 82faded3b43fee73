import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// Resolved by name, because this file runs both from src/ and from the bundles in dist/.
export const PACKAGE_DIR = dirname(
  createRequire(import.meta.url).resolve('@kwian/server/package.json'),
);

export const MIGRATIONS_DIR = join(PACKAGE_DIR, 'migrations');

export const databasePath = (dataDir: string): string =>
  join(dataDir, 'kwian.db');

export const getWalPath = (dataDir: string): string =>
  `${databasePath(dataDir)}-wal`;

export const signingKeyPath = (dataDir: string): string =>
  join(dataDir, 'signing.key');

export const lockPath = (dataDir: string): string =>
  join(dataDir, 'server.lock');

export const photosDir = (dataDir: string): string => join(dataDir, 'photos');

export const photoPath = (dataDir: string, uploadId: string): string =>
  join(photosDir(dataDir), `${uploadId}.jpg`);
