import { useEffect, useEffectEvent } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDraft } from '../../hooks/session/useDraft';

/**
 * Persists the values of `form` under `draftKey` and restores them on mount, because
 * Android may kill the app while the camera is open. Returns a function that deletes the draft.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  draftKey: string,
  form: UseFormReturn<Values, unknown, Output>,
): () => void {
  const { draft, saveDraft, discardDraft } = useDraft<Values>(draftKey);
  const { getValues, reset, subscribe } = form;

  const restoreDraft = useEffectEvent(() => {
    // Keeping the defaults leaves the form dirty, so DiscardGuard still applies.
    if (draft) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
  });
  useEffect(() => restoreDraft(), []);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(values),
      }),
    [subscribe, saveDraft],
  );

  return discardDraft;
}
