import {
  isSameValue,
  mergeChanges,
  type FieldName,
} from '@kwian/core/rules/common/merge';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  useFormState,
  useWatch,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useDraft } from '../../hooks/session/useDraft';
import { ConflictSheet, type MergedField } from './ConflictSheet';
import { readStoredDraft, type StoredDraft } from './formDraft';

const KEEP_SUBMIT_STATE = {
  keepErrors: true,
  keepIsSubmitted: true,
  keepSubmitCount: true,
};

interface EditMergerProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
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

  function findDraftConflicts(): FieldName<Values>[] {
    if (!draft) return [];
    const { base, changes } = readStoredDraft<Values>(draft);
    return mergeChanges({
      base: base && { ...saved, ...base },
      mine: { ...saved, ...changes },
      theirs: saved,
      groups,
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
    const merge = mergeChanges({ base, mine, theirs: saved, groups });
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
