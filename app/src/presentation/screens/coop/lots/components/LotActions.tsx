import {
  cancellationSchema,
  type Auction,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import {
  offerRoutes,
  type OfferRecord,
} from '@kwian/core/contract/offers/offers';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import { cancelRefusal } from '@kwian/core/rules/offers/offers';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhase } from '../../../../components/auction/usePhase';
import { Button } from '../../../../components/controls/Button';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { ReasonDialog } from '../../../../components/form/ReasonDialog';
import { ScreenFooter } from '../../../../components/layout/Screen';
import { Row } from '../../../../components/layout/Stack';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { useHasEditDraft } from '../../offer/hooks/useOfferEdit';
import { ReofferButton } from './ReofferButton';
import { RepeatButton } from './RepeatButton';

function CancelButton({ auction }: { auction: Auction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const online = useOnline();
  const cancel = useApiMutation(offerRoutes.cancel);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        label={t('coop.cancel.action')}
        disabled={!online}
        onPress={() => setAsking(true)}
        style={styles.action}
      />
      {isAsking && (
        <ReasonDialog
          destructive
          title={t('coop.cancel.title')}
          message={t('coop.cancel.message')}
          schema={cancellationSchema.shape.reason}
          suggestions={READY_REASONS.withdraw.map(reason =>
            format.localized(reason),
          )}
          confirmLabel={t('coop.cancel.action')}
          cancelLabel={t('common.back')}
          onSubmit={reason =>
            cancel.mutateAsync({ params: { id: auction.id }, body: { reason } })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function SkipButton({ auction }: { auction: Auction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const skip = useApiMutation(offerRoutes.skip);
  return (
    <ConfirmButton
      label={t('coop.skip.action')}
      question={t('coop.skip.title')}
      message={t('coop.skip.message', {
        when: format.time(auction.startsAt, 'dateTime'),
      })}
      onConfirm={() => skip.mutateAsync({ params: { id: auction.id } })}
      style={styles.action}
    />
  );
}

function RestoreButton({ auction }: { auction: Auction }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  const restore = useApiMutation(offerRoutes.restore);
  return (
    <ConfirmButton
      variant="primary"
      label={t('coop.restore.action')}
      question={t('coop.restore.title')}
      message={t('coop.restore.message', {
        when: format.time(auction.startsAt, 'dateTime'),
        tonnes: lot.tonnes(auction.volumeT),
        price: lot.price(auction.minPriceTHB),
      })}
      onConfirm={() => restore.mutateAsync({ params: { id: auction.id } })}
    />
  );
}

interface LotActionsProps {
  auction: AuctionDetail;
  record: OfferRecord | undefined;
  canOfferAgain: boolean;
}

/** The sticky bar, with whatever the cooperative can still do about this lot. */
export function LotActions({
  auction,
  record,
  canOfferAgain,
}: LotActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isUpcoming = usePhase(auction) === 'upcoming';
  const hasEditDraft = useHasEditDraft(auction.id);

  if (record?.canRestore && auction.status === 'cancelled') {
    return (
      <ScreenFooter>
        <RestoreButton auction={auction} />
      </ScreenFooter>
    );
  }
  if (isFinished(auction.status) && record && canOfferAgain) {
    const { reofferableT } = record;
    return (
      <ScreenFooter>
        {reofferableT > 0 && (
          <ReofferButton auction={auction} unsoldT={reofferableT} />
        )}
        <RepeatButton
          auctionId={auction.id}
          variant={reofferableT > 0 ? 'link' : 'primary'}
        />
      </ScreenFooter>
    );
  }
  if (cancelRefusal(auction.status, auction.bidCount)) return null;
  return (
    <ScreenFooter>
      <Row wrap>
        {isUpcoming && auction.scheduleId !== null ? (
          <SkipButton auction={auction} />
        ) : (
          <CancelButton auction={auction} />
        )}
        {isUpcoming && (
          <Button
            label={t(hasEditDraft ? 'coop.continueEdit' : 'common.edit')}
            onPress={() =>
              navigation.navigate('OfferWizard', { editAuctionId: auction.id })
            }
            style={styles.action}
          />
        )}
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
