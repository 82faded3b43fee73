import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { useEffect, useState, type ReactElement } from 'react';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useDraft } from '../../../../hooks/session/useDraft';
import { OFFER_DRAFT } from '../hooks/useSavedOffer';
import type { Sent } from '../hooks/useSendOffer';
import { createBlankDraft, type OfferDraft } from '../offerDraft';
import { OfferSteps } from './OfferSteps';
import { Published } from './Published';

/** An offer that is saved at every keystroke. Without `start`, it resumes the saved one. */
export function NewOffer({ start }: { start?: OfferDraft }): ReactElement {
  const {
    draft: saved,
    saveDraft,
    discardDraft,
  } = useDraft<OfferDraft>(OFFER_DRAFT);
  const [draft, setDraft] = useState(
    () => start ?? saved ?? createBlankDraft(),
  );
  const [sent, setSent] = useState<Sent>();
  // A repeat that was only looked at leaves no draft behind.
  const hasBegun = draft.commodity !== null && draft !== start;
  // Fetched early, so that the price step does not wait for it.
  useApiQuery(offerRoutes.lastTerms, {});

  useEffect(() => {
    if (hasBegun) saveDraft(draft);
    else discardDraft();
  }, [draft, hasBegun, saveDraft, discardDraft]);

  if (sent) return <Published sent={sent} />;
  return (
    <OfferSteps
      draft={draft}
      draftKey={OFFER_DRAFT}
      onDiscard={() => setDraft(createBlankDraft())}
      onChange={change => setDraft(current => ({ ...current, ...change }))}
      onSent={answer => {
        discardDraft();
        setSent(answer);
      }}
    />
  );
}
