import { expect, it } from 'vitest';
import {
  buildLineageTags,
  checkLineage,
  findLatestSnapshot,
} from '../../src/cli/backup/lineage';

const ORIGINAL = { marketId: 'a', restoredAt: 0 };
const RESTORED = { marketId: 'a', restoredAt: 500 };
const EMPTY = { marketId: null, restoredAt: 0 };

const createSnapshot = (lineage, sequence = 0) => ({
  id: String(sequence),
  paths: [],
  tags: buildLineageTags(lineage, sequence),
});

it.each([
  ['the same market', ORIGINAL],
  ['its restored copy', RESTORED],
])('lets %s continue a repository', (_name, lineage) => {
  expect(() => checkLineage(lineage, [createSnapshot(ORIGINAL)])).not.toThrow();
});

it.each([
  ['an empty market', EMPTY, 'is empty'],
  ['another market', { marketId: 'b', restoredAt: 900 }, 'is not the one'],
  ['a host that was replaced', ORIGINAL, 'Stop this older one'],
])('refuses %s', (_name, lineage, message) => {
  expect(() => checkLineage(lineage, [createSnapshot(RESTORED)])).toThrow(
    message,
  );
});

it('starts no repository with an empty market', () => {
  expect(() => checkLineage(EMPTY, [])).toThrow('Make its first admin');
});

it("restores the current host's newest snapshot, even if the replaced host sent a later one", () => {
  const snapshots = [
    createSnapshot(RESTORED, 600),
    createSnapshot(RESTORED, 700),
    createSnapshot(ORIGINAL, 800),
  ];
  expect(findLatestSnapshot(snapshots).id).toBe('700');
});
