import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import { getKeysEntryName } from '../../store/CommandKeys';
import { DraftContext } from '../../store/draftStore';

interface Draft<Value> {
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  discardDraft: () => void;
}

/** Unsent work, as JSON. It is there on the first render, survives closing the app, and goes at sign-out. */
export function useDraft<Value>(name: string): Draft<Value> {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraft needs an AppRoot above it');
  const draft = useStore(store, drafts => drafts[name] as Value | undefined);
  const actions = useMemo(
    () => ({
      saveDraft: (value: Value): void => void store.setState({ [name]: value }),
      discardDraft: (): void =>
        void store.setState({
          [name]: undefined,
          [getKeysEntryName(name)]: undefined,
        }),
    }),
    [store, name],
  );
  return { draft, ...actions };
}
