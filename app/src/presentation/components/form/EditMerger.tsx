import {
  isSameValue,
  mergeChanges,
  pickFields,
  type FieldName,
  type Merge,
} from '@kwian/core/rules/common/merge';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFormState, useWatch, type FieldValues } from 'react-hook-form';
import { useDraft } from '../../hooks/session/useDraft';
import { ConflictSheet, type MergedField } from './ConflictSheet';
import { readStoredDraft, type StoredDraft } from './formDraft';
import type { SchemaForm } from './useSchemaForm';

const KEEP_SUBMIT_STATE = {
  keepErrors: true,
  keepIsSubmitted: true,
  keepSubmitCount: true,
};

interface EditMergerProps<Values extends FieldValues, Output> {
  form: SchemaForm<Values, Output>;
  draftKey: string;
  /** The server's latest values, as the form holds them. Send their `revision` with the edit. */
  saved: NoInfer<Values>;
  fields: readonly MergedField<NoInfer<Values>>[];
}

interface Rebase<Values> {
  base: Values;
  /** Absent on mount, when `useFormDraft` sets the form's values. */
  merged?: Values;
  conflicts: FieldName<Values>[];
}

/**
 * Keeps an edit based on the latest saved values. What others change is merged into the form,
 * and where the user or their draft changed the same field, the user chooses.
 */
export function EditMerger<Values extends FieldValues, Output>({
  form,
  draftKey,
  saved,
  fields,
}: EditMergerProps<Values, Output>): ReactElement | null {
  const { draft } = useDraft<StoredDraft<Values>>(draftKey);
  const mine = useWatch({ control: form.control }) as Values;
  const groups = fields.map(({ names }) => names);

  /** After a lost answer, `saved` holds the user's own input as the app prints it: no conflict. */
  function mergeWithSaved(
    base: Values | undefined,
    edited: Values,
  ): Merge<Values> {
    const { merged, conflicts } = mergeChanges({
      base,
      mine: edited,
      theirs: saved,
      groups,
    });
    const parsed = form.schema.safeParse(merged).data;
    const equivalent = conflicts.filter(name => {
      const { data } = form.schema.safeParse({
        ...merged,
        [name]: saved[name],
      });
      return data !== undefined && isSameValue(data, parsed);
    });
    return {
      merged: { ...merged, ...pickFields(saved, equivalent) },
      conflicts: conflicts.filter(name => !equivalent.includes(name)),
    };
  }

  function findDraftConflicts(): FieldName<Values>[] {
    if (!draft) return [];
    const { base, changes } = readStoredDraft<Values>(draft);
    return mergeWithSaved(base && { ...saved, ...base }, {
      ...saved,
      ...changes,
    }).conflicts;
  }

  const [rebase, setRebase] = useState<Rebase<Values>>(() => ({
    base: saved,
    conflicts: findDraftConflicts(),
  }));
  const { base, merged, conflicts } = rebase;

  // The user's own save also changes `saved`, and must not be merged as another's.
  const { isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });
  if (!isSubmitting && !isSubmitSuccessful && !isSameValue(base, saved)) {
    const merge = mergeWithSaved(base, mine);
    setRebase({
      base: saved,
      merged: merge.merged,
      conflicts: [...conflicts, ...merge.conflicts],
    });
  }

  const applyMerge = useEffectEvent((values: Values) => {
    form.reset(base, KEEP_SUBMIT_STATE);
    form.reset(values, { ...KEEP_SUBMIT_STATE, keepDefaultValues: true });
  });
  useEffect(() => {
    if (merged) applyMerge(merged);
  }, [merged]);

  function resolve(values: Values): void {
    form.reset(values, { keepDefaultValues: true });
    setRebase({ ...rebase, conflicts: [] });
  }

  if (!groups.flat().some(name => conflicts.includes(name))) return null;
  return (
    <ConflictSheet
      fields={fields}
      conflicts={conflicts}
      mine={mine}
      theirs={saved}
      onResolve={resolve}
    />
  );
}
