import type { Localized } from '@kwian/core/language';
import { useDraft } from '../../../../hooks/session/useDraft';
import type { OfferDraft } from '../offerDraft';

export const OFFER_DRAFT = 'offer';

/** The unfinished offer on this phone, if there is one. */
export function useSavedOffer(): { symbolName: Localized | null } | undefined {
  const { draft } = useDraft<OfferDraft>(OFFER_DRAFT);
  return draft && { symbolName: draft.symbol?.name ?? null };
}
