import { termsFields } from '@kwian/core/contract/offerTerms';
import { DELIVERY_DAYS } from '@kwian/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotFormat } from '../../../../components/auction/useLotFormat';
import { AppText } from '../../../../components/common/AppText';
import { Callout } from '../../../../components/common/Callout';
import { Card } from '../../../../components/common/Card';
import { ConfirmSheet } from '../../../../components/common/ConfirmSheet';
import { Stack } from '../../../../components/common/Stack';
import { FormCheckbox } from '../../../../components/form/fields';
import { FormError } from '../../../../components/form/FormError';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { useOnline } from '../../../../hooks/useOnline';
import { useFormat } from '../../../../i18n/useFormat';
import { useTimingWords } from '../hooks/useTimingWords';
import { isEdit, type OfferDraft } from '../offerDraft';
import type { Offer } from '../readOffer';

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
  offer: { symbol, terms, timing },
  onCommit,
  onClose,
}: CommitSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useLotFormat(symbol);
  const online = useOnline();
  const timingWords = useTimingWords(timing);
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
      <Card variant="filled">
        <Stack gap="none">
          <AppText variant="strong">{format.localized(symbol.name)}</AppText>
          <AppText variant="section">
            {t('offer.commit.lot', {
              tonnes: units.tonnes(terms.volumeT),
              price: units.price(terms.minPriceTHB),
            })}
          </AppText>
          <AppText color="muted">{timingWords}</AppText>
        </Stack>
      </Card>
      <FormCheckbox
        control={control}
        name="commitsToDelivery"
        label={t(`offer.commit.${symbol.deliveryTerms}`, {
          days: DELIVERY_DAYS,
        })}
        hint={t('offer.commit.recorded')}
      />
    </ConfirmSheet>
  );
}
