import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { MINUTE_MS } from '@kwian/core/limits';
import { durationMinOf } from '@kwian/core/rules/offers/offers';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceRow } from '../../../../components/auction/PriceRow';
import { Button } from '../../../../components/controls/Button';
import { DetailRow } from '../../../../components/display/DetailRow';
import { FormCheckbox } from '../../../../components/form/fields';
import { SubmitButton } from '../../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { Card } from '../../../../components/layout/Card';
import { Sheet } from '../../../../components/overlays/Sheet';
import { describeCommitment } from '../../../../components/saleTerms/describeSaleTerms';
import { newIdempotencyKey } from '../../../../hooks/api/newIdempotencyKey';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';

interface ReofferProps {
  auction: AuctionDetail;
  unsoldT: number;
}

function ReofferSheet({
  auction,
  unsoldT,
  onClose,
}: ReofferProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  const online = useOnline();
  // One key a sheet: a later offer of freed tonnes is a new command, and the count prevents duplicates.
  const [idempotencyKey] = useState(newIdempotencyKey);
  const reoffer = useApiMutation(offerRoutes.reoffer);
  const form = useSchemaForm(offerRoutes.reoffer.body, {
    commitsToDelivery: false,
  });

  const publish = form.submit(async body => {
    const { id } = await reoffer.mutateAsync({
      params: { id: auction.id },
      body,
      idempotencyKey,
    });
    onClose();
    navigation.navigate('Lot', { auctionId: id });
  });

  function changeTerms(): void {
    onClose();
    navigation.navigate('OfferWizard', {
      repeatAuctionId: auction.id,
      unsoldT,
    });
  }

  return (
    <Sheet
      title={t('coop.unsold.sheetTitle')}
      busy={reoffer.isPending}
      onClose={onClose}
      footer={
        <>
          <SubmitButton
            control={form.control}
            label={t('coop.unsold.confirm')}

            disabled={!online}
            onPress={publish}
          />
          <Button
            variant="link"
            label={t('coop.unsold.change')}
            disabled={reoffer.isPending}
            onPress={changeTerms}
          />
        </>
      }
    >
      <Card variant="filled">
        <DetailRow label={t('auctions.volume')} value={lot.tonnes(unsoldT)} />
        <PriceRow
          label={t('auctions.minimum')}
          symbol={auction.symbol}
          priceTHB={auction.minPriceTHB}
        />
        <DetailRow
          label={t('auctions.terms.opens')}
          value={t('coop.unsold.opensNow', {
            duration: format.duration(durationMinOf(auction) * MINUTE_MS),
          })}
        />
      </Card>
      <FormCheckbox
        control={form.control}
        name="commitsToDelivery"
        label={describeCommitment(t, { ...auction.definition, ...auction })}
      />
    </Sheet>
  );
}

export function ReofferButton({
  auction,
  unsoldT,
}: ReofferProps): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(auction.symbol);
  const online = useOnline();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('coop.unsold.action', { tonnes: lot.tonnes(unsoldT) })}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ReofferSheet
          auction={auction}
          unsoldT={unsoldT}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
