import { z } from 'zod';
import { instant } from '../common/fields';
import { defineRoutes } from '../common/route';

/** An auction that opens within this time rules out a rewrite of the database file. */
export const OPENING_SOON_MINUTES = 5;

const storageStatusSchema = z.object({
  /** Null until the first snapshot has reached the restic repository. */
  backup: z
    .object({
      /** The repository holds everything that was saved before this time. */
      upToDateAt: instant,
      ageSeconds: z.number(),
      isStale: z.boolean(),
      /** Old snapshots, and the erased data in them, are not being removed. */
      isPruneOverdue: z.boolean(),
    })
    .nullable(),
  /** Null unless the file may still hold fragments of erased rows. */
  rewrite: z
    .object({
      pendingSince: instant,
      isOverdue: z.boolean(),
      /** An auction is taking bids or is about to open. */
      isBlocked: z.boolean(),
    })
    .nullable(),
  disk: z.object({ freeBytes: z.number(), isLow: z.boolean() }),
});
export type StorageStatus = z.output<typeof storageStatusSchema>;

export const operationRoutes = defineRoutes('desk', {
  storageStatus: {
    method: 'GET',
    path: '/admin/storage',
    summary:
      'The age of the last backup, a pending rewrite and free disk space',
    access: ['admin'],
    response: storageStatusSchema,
  },
  rewriteDatabase: {
    method: 'POST',
    path: '/admin/storage/rewrite',
    summary: 'Run a pending rewrite now; every live auction must be on hold',
    access: ['admin'],
    response: storageStatusSchema,
  },
});
