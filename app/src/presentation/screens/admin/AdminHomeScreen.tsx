import { deskRoutes } from '@kwian/core/contract/desk';
import { CommonActions, useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Gavel from 'lucide-react-native/icons/gavel';
import Globe from 'lucide-react-native/icons/globe';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tags from 'lucide-react-native/icons/tags';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/common/Callout';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Row } from '../../components/common/Stack';
import { useApiQuery } from '../../hooks/useApiQuery';
import { errorMessage } from '../../i18n/errorMessage';
import { useFormat } from '../../i18n/useFormat';
import { CountTile } from './CountTile';

const QUEUES = [
  {
    screen: 'AdminVerificationQueue',
    label: 'admin.queue.title',
    icon: UserCheck,
    count: 'pendingBuyers',
  },
  {
    screen: 'AdminDisputes',
    label: 'admin.home.disputes',
    icon: Scale,
    count: 'openDisputes',
  },
  {
    screen: 'AdminDeletions',
    label: 'admin.home.deletions',
    icon: UserX,
    count: 'openDeletions',
  },
  {
    screen: 'AdminEnquiries',
    label: 'admin.home.enquiries',
    icon: Globe,
    count: 'enquiries',
  },
] as const;

const TOOLS = [
  {
    screen: 'AdminBuyers',
    label: 'admin.buyers.title',
    icon: Users,
    count: 'verifiedBuyers',
  },
  {
    screen: 'AdminAuctions',
    label: 'admin.home.auctions',
    icon: Gavel,
    count: 'liveAuctions',
  },
  {
    screen: 'AdminCooperatives',
    label: 'admin.home.cooperatives',
    icon: Warehouse,
  },
  { screen: 'AdminSymbols', label: 'admin.home.symbols', icon: Tags },
  { screen: 'AdminHolidays', label: 'admin.home.holidays', icon: CalendarOff },
  { screen: 'AdminRate', label: 'admin.home.rate', icon: Banknote },
  { screen: 'AdminRecord', label: 'admin.record.title', icon: ScrollText },
] as const;

/** Every link works whether or not the counts have loaded. */
export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: counts, error, refetch } = useApiQuery(deskRoutes.counts, {});
  const open = (screen: keyof ReactNavigation.RootParamList): void =>
    navigation.dispatch(CommonActions.navigate(screen));
  return (
    <Screen title={t('admin.home.title')}>
      {error && !counts && (
        <Callout
          tone="danger"
          message={errorMessage(error)}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      <Row wrap gap="md" align="stretch">
        {QUEUES.map(({ screen, label, icon, count }) => (
          <CountTile
            key={screen}
            label={t(label)}
            icon={icon}
            count={counts?.[count]}
            onPress={() => open(screen)}
          />
        ))}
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
      <Section title={t('admin.home.market')} gap="none">
        {TOOLS.map(tool => (
          <ListRow
            key={tool.screen}
            flush
            icon={tool.icon}
            title={t(tool.label)}
            value={
              counts && 'count' in tool
                ? t(`admin.home.${tool.count}`, {
                    total: format.number(counts[tool.count]),
                  })
                : undefined
            }
            onPress={() => open(tool.screen)}
          />
        ))}
      </Section>
    </Screen>
  );
}
