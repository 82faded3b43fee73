import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';
import { useUser } from '../../../hooks/session/useUser';
import type { AuctionFilter } from './AuctionFilters';

interface NoAuctionsProps {
  filter: AuctionFilter;
  onClear: () => void;
}

export function NoAuctions({ filter, onClear }: NoAuctionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unfiltered = useUser().role === 'admin' ? 'admin' : 'all';
  const showAll = { label: t('auctions.filter.clear'), onPress: onClear };
  const browse = {
    label: t('auctions.empty.browse'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Symbols' }),
  };
  return (
    <EmptyState
      icon={Gavel}
      message={t(`auctions.empty.${filter.mine ? 'mine' : unfiltered}`)}
      action={filter.mine || filter.commodity ? showAll : browse}
    />
  );
}
