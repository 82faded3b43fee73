import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';
import type { AuctionFilter } from './AuctionFilters';

interface NoAuctionsProps {
  filter: AuctionFilter;
  search: string | undefined;
  onClear: () => void;
}

export function NoAuctions({
  filter,
  search,
  onClear,
}: NoAuctionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showAll = { label: t('auctions.filter.clear'), onPress: onClear };
  const browse = {
    label: t('auctions.empty.browse'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Symbols' }),
  };
  if (search)
    return (
      <EmptyState
        icon={Search}
        message={t('auctions.search.none', { search })}
        action={showAll}
      />
    );
  return (
    <EmptyState
      icon={Gavel}
      message={t(`auctions.empty.${filter.mine ? 'mine' : 'all'}`)}
      action={filter.mine || filter.commodity ? showAll : browse}
    />
  );
}
