import { getChangedFields, pickFields } from '@kwian/core/rules/common/merge';

interface FormDraft<Values> {
  /** The fields that the user changed. */
  readonly changes: Partial<Values>;
  /** What those fields held before. Absent if unknown. */
  readonly base?: Partial<Values>;
}

/** Release 1.0 stored all of a form's values, changed or not. */
export type StoredDraft<Values> =
  (FormDraft<Values> & { draftVersion: 2 }) | Values;

/** JSON drops undefined, which would lose the clearing of a field. */
const replaceUndefined = <Values extends object>(values: Values): Values =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, value ?? null]),
  ) as Values;

/** Undefined if nothing differs from `defaults`. */
export function toStoredDraft<Values extends object>(
  defaults: Values,
  values: Values,
): StoredDraft<Values> | undefined {
  const names = getChangedFields(defaults, values);
  if (names.length === 0) return undefined;
  return {
    draftVersion: 2,
    changes: replaceUndefined(pickFields(values, names)),
    base: replaceUndefined(pickFields(defaults, names)),
  };
}

export const readStoredDraft = <Values extends object>(
  stored: StoredDraft<Values>,
): FormDraft<Values> =>
  'draftVersion' in stored ? stored : { changes: stored };
