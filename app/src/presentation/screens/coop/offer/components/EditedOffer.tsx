import type { Refusal } from '@kwian/core/contract/common/refusal';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useLanguage } from '../../../../i18n/i18n';
import type { OfferDraft } from '../offerDraft';
import { OfferSteps } from './OfferSteps';

const ANSWERS = ['symbol', 'lot', 'price', 'timing'] as const;

interface EditedOfferProps {
  start: OfferDraft;
  /** Why it has become too late to edit, as when bidding opens meanwhile. */
  refusal: Refusal | undefined;
}

/** An edit is never saved as a draft: it would go stale, and push out the draft of a new offer. */
export function EditedOffer({
  start,
  refusal,
}: EditedOfferProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const [changes, setChanges] = useState<Partial<OfferDraft>>({});
  // Saving can itself be what opens the bidding.
  const isSaving = useIsMutating() > 0;
  const leave = (): void => navigation.dispatch(StackActions.pop());

  if (refusal && !isSaving) {
    return (
      <Screen title={t(`offer.title.${start.purpose.kind}`)}>
        <EmptyState
          icon={Lock}
          tone="warning"
          title={t('offer.tooLate')}
          message={refusal.reason[language]}
          action={{ label: t('offer.seeTerms'), onPress: leave }}
        />
      </Screen>
    );
  }
  return (
    <OfferSteps
      draft={{ ...start, ...changes }}
      unsaved={ANSWERS.some(answer => answer in changes)}
      onChange={change => setChanges(earlier => ({ ...earlier, ...change }))}
      onSent={leave}
    />
  );
}
