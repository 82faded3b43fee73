import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { formatNumber } from '@kwian/core/format/numbers';
import { getHaulage } from '@kwian/core/rules/offers/haulage';
import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/session/useProfile';
import { Callout } from '../display/Callout';

interface HaulageNoticeProps {
  auction: Pick<
    AuctionDetail,
    'cooperative' | 'definition' | 'deliveryRadiusKm'
  >;
  /** Called before the profile form opens, so that a sheet can close itself. */
  onLeave?: () => void;
}

/** Tells a buyer who hauls this lot. Renders nothing where the cooperative delivers to any address. */
export function HaulageNotice({
  auction: { cooperative, definition, deliveryRadiusKm },
  onLeave,
}: HaulageNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile().data;
  if (!profile) return null;
  const { hauler, reason, distanceKm } = getHaulage(
    { deliveryTerms: definition.deliveryTerms, deliveryRadiusKm },
    cooperative,
    profile,
  );
  if (reason === 'no_radius') return null;

  function openProfileForm(): void {
    onLeave?.();
    navigation.navigate('EditProfile');
  }

  return (
    <Callout
      icon={Truck}
      tone={hauler === 'buyer' ? 'warning' : 'info'}
      message={t(`offer.saleTerms.haulage.${reason}`, {
        km: formatNumber(distanceKm ?? 0),
        radiusKm: formatNumber(deliveryRadiusKm ?? 0),
      })}
      action={
        reason === 'no_pin'
          ? {
              label: t('offer.saleTerms.haulage.addPin'),
              onPress: openProfileForm,
            }
          : undefined
      }
    />
  );
}
