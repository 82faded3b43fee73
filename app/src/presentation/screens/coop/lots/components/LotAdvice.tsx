import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { OfferRecord } from '@kwian/core/contract/offers/offers';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { hasEvidence } from '@kwian/core/rules/offers/offers';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../../components/display/Callout';

interface LotAdviceProps {
  auction: AuctionDetail;
  record: OfferRecord | undefined;
}

/** The one thing to know at this stage of a lot. */
export function LotAdvice({
  auction,
  record,
}: LotAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, bidCount, lot } = auction;
  const auctionId = record?.reofferedAsId;

  if (auctionId) {
    return (
      <Callout
        tone="success"
        message={t(
          record.reofferableT > 0
            ? 'coop.unsold.partlyOffered'
            : 'coop.unsold.offered',
        )}
        action={{
          label: t('coop.unsold.view'),
          onPress: () => navigation.navigate('Lot', { auctionId }),
        }}
      />
    );
  }
  if (isFinished(status) && record?.isSymbolRetired) {
    return (
      <Callout
        tone="neutral"
        message={t('coop.lot.symbolRetired', { code: auction.symbol.code })}
      />
    );
  }
  if (status === 'live' && auction.heldAt === null) {
    return (
      <Callout
        tone="neutral"
        icon={Lock}
        message={t(
          bidCount > 0 ? 'coop.lot.lockedWithBids' : 'coop.lot.locked',
        )}
      />
    );
  }
  return status === 'scheduled' && !hasEvidence(lot) ? (
    <Callout icon={Camera} message={t('coop.lot.noEvidence')} />
  ) : null;
}
