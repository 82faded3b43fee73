import {
  buyerRoutes,
  MAX_SEARCH_LENGTH,
} from '@kwian/core/contract/admin/buyers';
import type { StaticScreenProps } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { PagedList } from '../../../components/data/PagedList';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useDebounced } from '../../../hooks/app/useDebounced';
import { SearchBar } from '../SearchBar';
import { BuyerCard } from './components/BuyerCard';

const FILTERS = [
  { name: 'all', label: 'common.all', query: {} },
  ...(['verified', 'pending', 'rejected', 'suspended'] as const).map(
    status =>
      ({
        name: status,
        label: `profile.status.${status}`,
        query: { status },
      }) as const,
  ),
  {
    name: 'licence',
    label: 'admin.buyers.licenceDue',
    query: { licenceExpiring: true },
  },
] as const;

type FilterName = (typeof FILTERS)[number]['name'];

export function BuyersScreen({
  route,
}: StaticScreenProps<{ filter: FilterName } | undefined>): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState(route.params?.filter ?? 'all');
  const filter = FILTERS.find(({ name }) => name === chosen) ?? FILTERS[0];
  const search = useDebounced(typed.trim());
  const list = useApiList(buyerRoutes.list, {
    query: { ...filter.query, search },
  });
  const lack = search === '' && chosen === 'all' ? 'none' : 'noMatch';
  return (
    <Screen
      title={t('admin.buyers.title')}
      subtitle={chosen === 'all' ? undefined : t(filter.label)}
      scroll={false}
    >
      <SearchBar
        label={t('admin.buyers.search')}
        placeholder={t('admin.buyers.searchHint')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <ChipRow>
        {FILTERS.map(({ name, label }) => (
          <Chip
            key={name}
            label={t(label)}
            selected={name === chosen}
            onPress={() => setChosen(name)}
          />
        ))}
      </ChipRow>
      <PagedList
        list={list}
        keyOf={buyer => buyer.userId}
        renderItem={buyer => <BuyerCard buyer={buyer} />}
        empty={
          <EmptyState
            icon={lack === 'none' ? Users : SearchX}
            title={t(`admin.buyers.${lack}.title`)}
            message={t(`admin.buyers.${lack}.message`)}
          />
        }
      />
    </Screen>
  );
}
