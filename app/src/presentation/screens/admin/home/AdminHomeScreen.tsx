import { deskRoutes } from '@kwian/core/contract/admin/desk';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Scale from 'lucide-react-native/icons/scale';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { Screen } from '../../../components/layout/Screen';
import { Row } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { errorMessage } from '../../../i18n/errorMessage';
import { StorageSection } from '../storage/StorageSection';
import { StorageWarnings } from '../storage/StorageWarnings';
import { useStorageStatus } from '../storage/useStorageStatus';
import { CountTile } from './CountTile';
import { FirstSteps } from './FirstSteps';
import { MarketTools } from './MarketTools';
import { OrderTiles } from './OrderTiles';
import { WaitingLots } from './WaitingLots';

const QUEUES = [
  {
    screen: 'AdminVerificationQueue',
    label: 'admin.queue.title',
    icon: UserCheck,
    count: 'pendingBuyers',
  },
  {
    screen: 'AdminDisputes',
    label: 'orders.desk.title',
    icon: Scale,
    count: 'openDisputes',
  },
  {
    screen: 'AdminDeletions',
    label: 'adminRequests.deletions.title',
    icon: UserX,
    count: 'openDeletions',
  },
  {
    screen: 'AdminEnquiries',
    label: 'adminRequests.enquiries.title',
    icon: Globe,
    count: 'enquiries',
  },
] as const;

/** Every link works whether or not the counts have loaded. */
export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: counts, error, refetch } = useApiQuery(deskRoutes.counts, {});
  const storage = useStorageStatus();

  return (
    <Screen title={t('admin.home.title')}>
      {error && !counts && (
        <Callout
          tone="danger"
          message={errorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {storage && <StorageWarnings {...storage} />}
      {counts?.cooperatives === 0 && <FirstSteps />}
      <WaitingLots />
      <Row wrap gap="md" align="stretch">
        {QUEUES.map(({ screen, label, icon, count }) => (
          <CountTile
            key={screen}
            label={t(label)}
            icon={icon}
            count={counts?.[count]}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
        <OrderTiles />
      </Row>
      {counts && counts.expiringLicences > 0 && (
        <Callout
          tone="warning"
          message={t('admin.home.licences', { count: counts.expiringLicences })}
          action={{
            label: t('admin.home.seeWho'),
            onPress: () =>
              navigation.navigate('AdminBuyers', { filter: 'licence' }),
          }}
        />
      )}
      <MarketTools counts={counts} />
      {storage && <StorageSection {...storage} />}
    </Screen>
  );
}
