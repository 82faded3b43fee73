import { useState } from 'react';
import { useDraft } from '../../../hooks/session/useDraft';
import { readStoredDraft, type StoredDraft } from '../../form/formDraft';
import type { WeighingValues } from './weighingSchema';

type WeightEntry = WeighingValues['entry'];

interface WeightEntrySetting {
  initialEntry: WeightEntry;
  rememberEntry: (entry: WeightEntry) => void;
}

/** A new weighing starts as the user's last one was entered, unless its draft already holds a weight. */
export function useWeightEntry(draftKey: string): WeightEntrySetting {
  const { draft: lastEntry = 'net', saveDraft } =
    useDraft<WeightEntry>('weightEntry');
  const { draft } = useDraft<StoredDraft<WeighingValues>>(draftKey);
  const [initialEntry] = useState((): WeightEntry => {
    const changes = draft && readStoredDraft(draft).changes;
    if (changes?.weighedT) return 'net';
    return changes?.grossKg ? 'ticket' : lastEntry;
  });
  return { initialEntry, rememberEntry: saveDraft };
}
