import { adminAuctionRoutes } from '@kwian/core/contract/admin/auctions';
import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useFormat } from '../../../i18n/useFormat';

export function WaitingLots(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { held = 0, awaitingRepair = 0 } =
    useApiQuery(adminAuctionRoutes.liveCounts, {}).data ?? {};
  if (held + awaitingRepair === 0) return null;
  return (
    <Callout
      tone={awaitingRepair > 0 ? 'danger' : 'warning'}
      icon={CirclePause}
      message={format.join(
        awaitingRepair > 0
          ? t('adminAuctions.waiting.repair', { count: awaitingRepair })
          : null,
        held > 0 ? t('adminAuctions.waiting.held', { count: held }) : null,
      )}
      action={{
        label: t('adminAuctions.waiting.open'),
        onPress: () => navigation.navigate('AdminAuctions', { filter: 'held' }),
      }}
    />
  );
}
