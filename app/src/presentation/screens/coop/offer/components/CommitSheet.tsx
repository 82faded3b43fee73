import { termsFields } from '@kwian/core/contract/offers/offerTerms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../../components/display/Callout';
import { FormCheckbox } from '../../../../components/form/fields';
import { FormError } from '../../../../components/form/FormError';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { ConfirmSheet } from '../../../../components/overlays/ConfirmSheet';
import { describeCommitment } from '../../../../components/saleTerms/describeSaleTerms';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { isEdit, type OfferDraft } from '../offerDraft';
import type { Offer } from '../readOffer';
import { OfferGist } from './OfferGist';

const commitmentSchema = termsFields.pick({ commitsToDelivery: true });

interface CommitSheetProps {
  draft: OfferDraft;
  offer: Offer;
  /** The sheet shows why if this rejects. */
  onCommit: () => Promise<void>;
  onClose: () => void;
}

/** Asks for the promise to deliver. It is never saved in a draft, and never ticked beforehand. */
export function CommitSheet({
  draft,
  offer,
  onCommit,
  onClose,
}: CommitSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const {
    control,
    submit,
    formState: { isSubmitting },
  } = useSchemaForm(commitmentSchema, { commitsToDelivery: false });
  return (
    <ConfirmSheet
      title={t('offer.commit.title')}
      confirmLabel={t(
        isEdit(draft.purpose) ? 'offer.commit.save' : 'offer.commit.publish',
      )}
      disabled={!online}
      busy={isSubmitting}
      onConfirm={submit(onCommit)}
      onClose={onClose}
    >
      {draft.isUnanswered && !isSubmitting ? (
        <Callout tone="danger" message={t('offer.commit.unanswered')} />
      ) : (
        <FormError control={control} />
      )}
      <OfferGist offer={offer} />
      <FormCheckbox
        control={control}
        name="commitsToDelivery"
        label={describeCommitment(t, { ...offer.symbol, ...offer.terms })}
        hint={t('offer.commit.recorded')}
      />
    </ConfirmSheet>
  );
}
