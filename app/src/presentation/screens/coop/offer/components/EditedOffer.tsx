import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { OfferDraft } from '../offerDraft';
import { OfferSteps } from './OfferSteps';

const ANSWERS = ['symbol', 'lot', 'price', 'timing'] as const;

/** An edit is never saved as a draft: it would go stale, and push out the draft of a new offer. */
export function EditedOffer({ start }: { start: OfferDraft }): ReactElement {
  const navigation = useNavigation();
  const [changes, setChanges] = useState<Partial<OfferDraft>>({});
  return (
    <OfferSteps
      draft={{ ...start, ...changes }}
      unsaved={ANSWERS.some(answer => answer in changes)}
      onChange={change => setChanges(earlier => ({ ...earlier, ...change }))}
      onSent={() => navigation.dispatch(StackActions.pop())}
    />
  );
}
