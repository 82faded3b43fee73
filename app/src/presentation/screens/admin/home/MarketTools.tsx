import type { DeskCounts } from '@kwian/core/contract/admin/desk';
import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Gavel from 'lucide-react-native/icons/gavel';
import Package from 'lucide-react-native/icons/package';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { Section } from '../../../components/layout/Section';
import { useUsdRate } from '../../../hooks/auctions/useUsdRate';
import { useFormat } from '../../../i18n/useFormat';

const TOOLS = [
  { screen: 'AdminBuyers', label: 'admin.buyers.title', icon: Users },
  { screen: 'AdminAuctions', label: 'adminAuctions.title', icon: Gavel },
  { screen: 'AdminOrders', label: 'orders.title', icon: Package },
  {
    screen: 'AdminCooperatives',
    label: 'adminMarket.cooperatives.title',
    icon: Warehouse,
  },
  { screen: 'AdminSymbols', label: 'adminMarket.symbols.title', icon: Tags },
  {
    screen: 'AdminHolidays',
    label: 'adminMarket.holidays.title',
    icon: CalendarOff,
  },
  { screen: 'AdminRate', label: 'adminRequests.rate.title', icon: Banknote },
  { screen: 'AdminAuditLog', label: 'auditLog.title', icon: ScrollText },
] as const;

type Figures = Partial<Record<(typeof TOOLS)[number]['screen'], string>>;

export function MarketTools({
  counts,
}: {
  counts: DeskCounts | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const thbPerUsd = useUsdRate();
  const figures: Figures | undefined = counts && {
    AdminBuyers: t('admin.home.verifiedBuyers', {
      total: format.number(counts.verifiedBuyers),
    }),
    AdminAuctions: t('admin.home.liveAuctions', {
      total: format.number(counts.liveAuctions),
    }),
    AdminCooperatives: format.number(counts.cooperatives),
    AdminRate: thbPerUsd === null ? undefined : format.baht(thbPerUsd),
  };

  return (
    <Section title={t('admin.home.market')} gap="none">
      {TOOLS.map(({ screen, label, icon }) => (
        <ListRow
          key={screen}
          flush
          icon={icon}
          title={t(label)}
          value={figures?.[screen]}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Section>
  );
}
