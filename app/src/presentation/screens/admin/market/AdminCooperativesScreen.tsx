import {
  cooperativeRoutes,
  MAX_NAME_LENGTH,
} from '@kwian/core/contract/members/cooperatives';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Warehouse from 'lucide-react-native/icons/warehouse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { PagedList } from '../../../components/data/PagedList';
import { Badge } from '../../../components/display/Badge';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useDebounced } from '../../../hooks/app/useDebounced';
import { SearchBar } from '../SearchBar';

export function AdminCooperativesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const list = useApiList(cooperativeRoutes.list, { query: { search } });
  return (
    <Screen
      title={t('adminMarket.cooperatives.title')}
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={t('adminMarket.cooperatives.register')}
          onPress={() => navigation.navigate('AdminRegisterCooperative')}
        />
      }
    >
      <SearchBar
        label={t('adminMarket.cooperatives.search')}
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
      />
      <PagedList
        list={list}
        layout="rows"
        keyOf={({ id }) => id}
        renderItem={({ id, name, province, suspension }) => (
          <ListRow
            icon={Warehouse}
            title={name}
            subtitle={province}
            onPress={() =>
              navigation.navigate('AdminCooperative', { cooperativeId: id })
            }
          >
            {suspension && (
              <Badge tone="danger" label={t('adminMarket.suspension.badge')} />
            )}
          </ListRow>
        )}
        empty={
          <EmptyState
            icon={Warehouse}
            message={t(
              search ? 'adminMarket.noMatch' : 'adminMarket.cooperatives.empty',
            )}
          />
        }
      />
    </Screen>
  );
}
