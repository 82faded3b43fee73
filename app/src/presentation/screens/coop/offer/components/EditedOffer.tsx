import type { Refusal } from '@kwian/core/contract/common/refusal';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useLanguage } from '../../../../i18n/i18n';
import { getEditDraftKey, useOfferEdit } from '../hooks/useOfferEdit';
import type { OfferDraft } from '../offerDraft';
import { OfferConflictSheet } from './OfferConflictSheet';
import { OfferSteps } from './OfferSteps';

interface EditedOfferProps {
  /** The auction or schedule. */
  id: string;
  /** Its latest published answers, and their revision. */
  published: OfferDraft;
  revision: number;
  /** Why it has become too late to edit, as when bidding opens meanwhile. */
  refusal: Refusal | undefined;
}

export function EditedOffer({
  id,
  published,
  revision,
  refusal,
}: EditedOfferProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  // Saving can itself be what opens the bidding.
  const isSaving = useIsMutating() > 0;
  const edit = useOfferEdit(id, published, isSaving);

  function discardAndLeave(): void {
    edit.discardDraft();
    navigation.dispatch(StackActions.pop());
  }

  if (refusal && !isSaving) {
    return (
      <Screen title={t(`offer.title.${published.purpose.kind}`)}>
        <EmptyState
          icon={Lock}
          tone="warning"
          title={t('offer.tooLate')}
          message={refusal.reason[language]}
          action={{ label: t('offer.seeTerms'), onPress: discardAndLeave }}
        />
      </Screen>
    );
  }
  return (
    <>
      <OfferSteps
        draft={{ ...edit.draft, revision }}
        draftKey={getEditDraftKey(id)}
        onChange={edit.change}
        onDiscard={edit.reset}
        onSent={discardAndLeave}
      />
      {edit.clash && <OfferConflictSheet {...edit.clash} />}
    </>
  );
}
