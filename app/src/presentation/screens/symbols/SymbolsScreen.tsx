import {
  COMMODITIES,
  type Commodity,
} from '@kwian/core/contract/common/fields';
import {
  MAX_SYMBOL_SEARCH_LENGTH,
  symbolRoutes,
} from '@kwian/core/contract/symbols/symbols';
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/controls/Chip';
import { PagedList } from '../../components/data/PagedList';
import { SearchField } from '../../components/inputs/SearchField';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { SymbolRow } from '../../components/symbol/SymbolRow';
import { useApiList } from '../../hooks/api/useApiList';
import { useDebounced } from '../../hooks/app/useDebounced';
import { useUser } from '../../hooks/session/useUser';
import { makeStyles } from '../../theme/theme';
import { FollowButton } from './components/FollowButton';
import { useFreshPrices } from './hooks/useFreshPrices';

interface Filter {
  typed: string;
  commodity?: Commodity;
  followed: boolean;
}

const EVERYTHING: Filter = { typed: '', followed: false };

interface FilterProps {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

function FilterBar({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isBuyer = useUser().role === 'buyer';
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('symbols.search')}
          maxLength={MAX_SYMBOL_SEARCH_LENGTH}
          value={filter.typed}
          onChangeText={typed => onChange({ ...filter, typed })}
        />
      </View>
      <ChipRow>
        {[undefined, ...COMMODITIES].map(commodity => (
          <Chip
            key={commodity ?? 'all'}
            label={
              commodity ? t(`common.commodity.${commodity}`) : t('common.all')
            }
            selected={commodity === filter.commodity}
            onPress={() => onChange({ ...filter, commodity })}
          />
        ))}
        {isBuyer && (
          <Chip
            role="checkbox"
            label={t('symbols.followedOnly')}
            selected={filter.followed}
            onPress={() => onChange({ ...filter, followed: !filter.followed })}
          />
        )}
      </ChipRow>
    </>
  );
}

function NothingFound({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const unsearched = filter.followed ? 'noneFollowed' : 'noneDefined';
  const cause = filter.typed.trim() ? 'noMatch' : unsearched;
  return (
    <EmptyState
      icon={SearchX}
      title={t(`symbols.${cause}.title`)}
      message={t(`symbols.${cause}.message`)}
      action={{
        label: t('symbols.showAll'),
        onPress: () => onChange(EVERYTHING),
      }}
    />
  );
}

export function SymbolsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBuyer = useUser().role === 'buyer';
  const [filter, setFilter] = useState(EVERYTHING);
  const { typed, ...narrowing } = filter;
  const list = useApiList(symbolRoutes.list, {
    query: { ...narrowing, search: useDebounced(typed.trim()) },
  });
  useFreshPrices();
  return (
    <Screen title={t('symbols.title')} scroll={false}>
      <FilterBar filter={filter} onChange={setFilter} />
      <PagedList
        list={list}
        layout="rows"
        keyOf={symbol => symbol.id}
        renderItem={symbol => (
          <SymbolRow
            symbol={symbol}
            onPress={() =>
              navigation.navigate('SymbolDetail', { symbolId: symbol.id })
            }
            trailing={isBuyer && <FollowButton symbol={symbol} />}
          />
        )}
        empty={<NothingFound filter={filter} onChange={setFilter} />}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  search: { paddingHorizontal: space.gutter },
}));
