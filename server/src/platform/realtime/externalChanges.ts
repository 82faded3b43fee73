import type { Area } from '@kwian/core/contract/common/route';
import { SECOND_MS } from '@kwian/core/limits';
import type { CommandContext } from '../context';
import type { Store } from '../database/store';
import type { Job } from '../jobs/job';
import { createChangeTriggers } from './trackChanges';

interface ChangeRow {
  room: string;
  area: Area;
  resource_id: string | null;
}

/** For a process without sockets: applies the same change rules, and commits the result with each write. */
export function recordExternalChanges(store: Store): void {
  createChangeTriggers(
    store,
    // A rule yields a NULL room for a row that has no such audience.
    values =>
      `INSERT INTO external_changes SELECT * FROM (VALUES (${values})) WHERE column1 IS NOT NULL;`,
  );
}

function publishExternalChanges({ store, publisher }: CommandContext): void {
  // A DELETE takes the write lock even if the table is empty.
  if (!store.get('SELECT 1 FROM external_changes')) return;
  const rows = store.runReturning<ChangeRow>(
    'DELETE FROM external_changes RETURNING *',
  );
  for (const { room, area, resource_id } of rows) {
    publisher.publishChange(room, { area, id: resource_id ?? undefined });
  }
}

export const externalChangeJobs: Job[] = [
  {
    name: 'publish external changes',
    everyMs: SECOND_MS,
    run: publishExternalChanges,
  },
];
