import { commonRefusals } from '../../contract/common/refusal';

export type FieldName<Values> = keyof Values & string;

/** Fields that only make sense together, such as `lat` and `lng`, and so merge as one. */
export type FieldGroups<Values> = readonly (readonly FieldName<Values>[])[];

interface Versions<Values> {
  /** What the edit started from. If that is unknown, every difference is a conflict. */
  readonly base: Values | undefined;
  readonly mine: Values;
  readonly theirs: Values;
  readonly groups?: FieldGroups<Values>;
}

export interface Merge<Values> {
  /** Has my value in each conflicting field. */
  readonly merged: Values;
  readonly conflicts: FieldName<Values>[];
}

const isEmpty = (value: unknown): boolean =>
  value === undefined ||
  value === null ||
  value === '' ||
  (Array.isArray(value)
    ? value.length === 0
    : typeof value === 'object' && Object.values(value).every(isEmpty));

function normalizeValue(value: unknown): unknown {
  if (isEmpty(value)) return null;
  if (typeof value !== 'object' || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value as object)
      .filter(([, field]) => !isEmpty(field))
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );
}

/** JSON that ignores key order, and in which absent, null and empty values are all the same. */
export const toCanonicalJson = (value: unknown): string =>
  JSON.stringify(value, (_key, inner: unknown) => normalizeValue(inner));

export const isSameValue = (a: unknown, b: unknown): boolean =>
  toCanonicalJson(a) === toCanonicalJson(b);

export const getChangedFields = <Values extends object>(
  before: Values,
  after: Values,
): FieldName<Values>[] =>
  (Object.keys({ ...before, ...after }) as FieldName<Values>[]).filter(
    name => !isSameValue(before[name], after[name]),
  );

export const pickFields = <Values extends object>(
  values: Values,
  names: readonly FieldName<Values>[],
): Partial<Values> =>
  Object.fromEntries(
    names.map(name => [name, values[name]]),
  ) as Partial<Values>;

/** A three-way merge by top-level field. A field that both sides changed differently conflicts. */
export function mergeChanges<Values extends object>({
  base,
  mine,
  theirs,
  groups = [],
}: Versions<Values>): Merge<Values> {
  function hasChanged(values: Values, name: FieldName<Values>): boolean {
    const group = groups.find(names => names.includes(name)) ?? [name];
    return (
      !base || group.some(member => !isSameValue(base[member], values[member]))
    );
  }

  const changedByThem = getChangedFields(mine, theirs).filter(name =>
    hasChanged(theirs, name),
  );
  const conflicts = changedByThem.filter(name => hasChanged(mine, name));
  const adopted = changedByThem.filter(name => !conflicts.includes(name));
  return { merged: { ...mine, ...pickFields(theirs, adopted) }, conflicts };
}

/** Returns the merged values, or throws `edit_conflict`, which names the fields. */
export function mergeOrRefuse<Values extends object>(
  versions: Versions<Values>,
): Values {
  const { merged, conflicts } = mergeChanges(versions);
  if (conflicts.length > 0) throw commonRefusals.edit_conflict(conflicts);
  return merged;
}
