import { hash } from 'node:crypto';
import {
  mergeOrRefuse,
  toCanonicalJson,
  type FieldGroups,
} from '@kwian/core/rules/common/merge';
import type { QueryContext, WriteContext } from '../context';

const MAX_KEPT_REVISIONS = 50;
const FIELD_HASH_LENGTH = 12;

interface Edit<Values> {
  /** The id of the edited offer, schedule or cooperative. */
  readonly subjectId: string;
  /** The revision that the edit started from. Without it, `edited` replaces `current`. */
  readonly revision: number | undefined;
  /** The stored values, in the same shape as `edited`. */
  readonly current: Values;
  readonly edited: Values;
  readonly groups?: FieldGroups<Values>;
}

const hashField = (value: unknown): string =>
  hash('sha256', toCanonicalJson(value), 'base64url').slice(
    0,
    FIELD_HASH_LENGTH,
  );

/** Starts at 1 and rises with each change. */
export const getRevision = (
  { store }: QueryContext,
  subjectId: string,
): number =>
  1 +
  (store.get<{ revision: number | null }>(
    'SELECT max(revision) AS revision FROM superseded_revisions WHERE subject_id = ?',
    subjectId,
  )?.revision ?? 0);

/** Starts a new revision. Call it before a change that does not go through `mergeEdit`. */
export function supersedeRevision(
  context: WriteContext,
  subjectId: string,
  current: object,
): void {
  const revision = getRevision(context, subjectId);
  const fieldHashes = Object.fromEntries(
    Object.entries(current).map(([name, value]) => [name, hashField(value)]),
  );
  context.store.run(
    'INSERT INTO superseded_revisions (subject_id, revision, field_hashes) VALUES (?, ?, ?)',
    subjectId,
    revision,
    JSON.stringify(fieldHashes),
  );
  context.store.run(
    'DELETE FROM superseded_revisions WHERE subject_id = ? AND revision <= ?',
    subjectId,
    revision - MAX_KEPT_REVISIONS,
  );
}

/**
 * The values at `revision`, or undefined if it is unknown. A value that neither side still
 * has is represented by its hash, which differs from both as the value itself would.
 */
function findBase<Values extends object>(
  { store }: QueryContext,
  { subjectId, revision, current, edited }: Edit<Values>,
): Values | undefined {
  const row = store.get<{ field_hashes: string }>(
    'SELECT field_hashes FROM superseded_revisions WHERE subject_id = ? AND revision = ?',
    subjectId,
    revision,
  );
  if (!row) return undefined;
  const hashes = JSON.parse(row.field_hashes) as Partial<
    Record<keyof Values, string>
  >;
  const names = Object.keys({ ...current, ...edited }) as (keyof Values)[];
  return Object.fromEntries(
    names.map(name => {
      const baseHash = hashes[name] ?? hashField(undefined);
      const side = [current, edited].find(
        values => hashField(values[name]) === baseHash,
      );
      return [name, side ? side[name] : baseHash];
    }),
  ) as Values;
}

/**
 * Returns the values to store: `edited`, merged with what others changed since `revision`.
 * Throws `edit_conflict` if both changed a field. Call it in the transaction that stores them.
 */
export function mergeEdit<Values extends object>(
  context: WriteContext,
  edit: Edit<Values>,
): Values {
  const { subjectId, revision, current, edited, groups } = edit;
  const isStale =
    revision !== undefined && revision !== getRevision(context, subjectId);
  const base = isStale ? findBase(context, edit) : current;
  const merged = mergeOrRefuse({ base, mine: edited, theirs: current, groups });
  supersedeRevision(context, subjectId, current);
  return merged;
}
