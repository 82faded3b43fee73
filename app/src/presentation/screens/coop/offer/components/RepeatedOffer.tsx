import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Screen } from '../../../../components/layout/Screen';
import { Stack } from '../../../../components/layout/Stack';
import { Outcome } from '../../../../components/states/Outcome';
import { useDraft } from '../../../../hooks/session/useDraft';
import { useLanguage } from '../../../../i18n/i18n';
import { OFFER_DRAFT } from '../hooks/useSavedOffer';
import type { OfferDraft } from '../offerDraft';
import { NewOffer } from './NewOffer';

/** The phone keeps one draft, so a repeat asks before it takes the place of another. */
export function RepeatedOffer({
  repeat,
}: {
  repeat: OfferDraft;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { draft: saved, discardDraft } = useDraft<OfferDraft>(OFFER_DRAFT);
  const [wizard, setWizard] = useState<{ start?: OfferDraft } | undefined>(
    saved ? undefined : { start: repeat },
  );
  if (wizard || !saved?.commodity) return <NewOffer {...wizard} />;

  function replaceDraft(): void {
    discardDraft();
    setWizard({ start: repeat });
  }

  const goods =
    saved.symbol?.name[language] ?? t(`common.commodity.${saved.commodity}`);
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('offer.draft.resume')}
            onPress={() => setWizard({})}
          />
          <Button
            variant="danger"
            label={t('offer.draft.replace')}
            onPress={replaceDraft}
          />
        </>
      }
    >
      <Stack fill justify="center">
        <Outcome
          icon={FilePen}
          tone="warning"
          title={t('offer.draft.clash')}
          message={t('offer.draft.clashHint', { goods })}
        />
      </Stack>
    </Screen>
  );
}
