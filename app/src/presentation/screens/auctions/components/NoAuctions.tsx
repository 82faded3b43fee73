import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/EmptyState';
import type { AuctionFilter } from './AuctionFilters';

interface NoAuctionsProps {
  filter: AuctionFilter;
  onClear: () => void;
}

export function NoAuctions({ filter, onClear }: NoAuctionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showAll = { label: t('auctions.filter.clear'), onPress: onClear };
  const browse = {
    label: t('auctions.empty.browse'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Symbols' }),
  };
  return (
    <EmptyState
      icon={Gavel}
      message={t(filter.mine ? 'auctions.empty.mine' : 'auctions.empty.all')}
      action={filter.mine || filter.commodity ? showAll : browse}
    />
  );
}
