import { isSameValue } from '@kwian/core/rules/common/merge';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDraft } from '../../hooks/session/useDraft';
import { readStoredDraft, toStoredDraft, type StoredDraft } from './formDraft';

/**
 * Persists the fields of `form` that differ from its defaults, and restores them on mount.
 * Returns a function that deletes the draft. Show a DraftNotice with the same `draftKey`.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  draftKey: string,
  form: UseFormReturn<Values, unknown, Output>,
): () => void {
  const { draft, saveDraft, discardDraft } = useDraft<
    StoredDraft<Values> | undefined
  >(draftKey);
  const { getValues, reset, subscribe } = form;

  const restoreDraft = useEffectEvent(() => {
    if (!draft) return;
    const { changes } = readStoredDraft<Values>(draft);
    const restored = { ...getValues(), ...changes };
    // The draft was saved, but the answer never arrived.
    if (isSameValue(restored, getValues())) discardDraft();
    // Keeping the defaults leaves the form dirty, so DiscardGuard still applies.
    else reset(restored, { keepDefaultValues: true });
  });
  useEffect(() => restoreDraft(), []);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, defaultValues }) =>
          saveDraft(toStoredDraft(defaultValues as Values, values)),
      }),
    [subscribe, saveDraft],
  );

  return discardDraft;
}
