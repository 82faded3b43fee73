import { isSameValue, type FieldName } from '@kwian/core/rules/common/merge';
import { useEffect, useState } from 'react';
import { useDraft } from '../../../../hooks/session/useDraft';
import {
  applyAnswers,
  mergeAnswers,
  toAnswers,
  type Answers,
} from '../editMerge';
import type { DraftChange } from '../moves';
import type { OfferDraft } from '../offerDraft';

interface StoredEdit {
  draft: OfferDraft;
  /** The published answers that `draft` is based on. */
  base: Answers;
}

/** Fields that this user and a colleague both changed. `mine` has the colleague's other changes. */
export interface EditClash {
  conflicts: FieldName<Answers>[];
  mine: Answers;
  theirs: Answers;
  onResolve: (answers: Answers) => void;
}

interface OfferEdit {
  draft: OfferDraft;
  clash: EditClash | undefined;
  change: (change: DraftChange) => void;
  /** Returns to the published offer. */
  reset: () => void;
  discardDraft: () => void;
}

export const getEditDraftKey = (id: string): string => `offerEdit:${id}`;

const startEdit = (published: OfferDraft): StoredEdit => ({
  draft: published,
  base: toAnswers(published),
});

/** An edit that is kept as a draft, and takes in what colleagues publish meanwhile. */
export function useOfferEdit(
  id: string,
  published: OfferDraft,
  isSaving: boolean,
): OfferEdit {
  const {
    draft: stored,
    saveDraft,
    discardDraft,
  } = useDraft<StoredEdit>(getEditDraftKey(id));
  const [edit, setEdit] = useState(() => stored ?? startEdit(published));
  const { draft, base } = edit;
  const theirs = toAnswers(published);

  useEffect(() => {
    if (isSameValue(edit.base, toAnswers(edit.draft))) discardDraft();
    else saveDraft(edit);
  }, [edit, saveDraft, discardDraft]);

  const rebase = (answers: Answers): void =>
    setEdit({ draft: applyAnswers(draft, answers), base: theirs });

  // Only at the review: a step's form holds its own copy of the answers.
  const isOutdated =
    draft.step === 'review' && !isSaving && !isSameValue(base, theirs);
  const merge = isOutdated
    ? mergeAnswers(base, toAnswers(draft), theirs)
    : undefined;
  if (merge?.conflicts.length === 0) rebase(merge.merged);

  return {
    draft,
    clash: merge && {
      conflicts: merge.conflicts,
      mine: merge.merged,
      theirs,
      onResolve: rebase,
    },
    change: change =>
      setEdit(current => ({
        ...current,
        draft: { ...current.draft, ...change },
      })),
    reset: () => setEdit(startEdit(published)),
    discardDraft,
  };
}

export const useHasEditDraft = (id: string): boolean =>
  useDraft(getEditDraftKey(id)).draft !== undefined;
