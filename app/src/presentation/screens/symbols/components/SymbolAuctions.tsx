import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { isFinished } from '@kwian/core/rules/auctions/auctionTime';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionCard } from '../../../components/auction/AuctionCard';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { AppText } from '../../../components/display/AppText';
import { Section } from '../../../components/layout/Section';
import { Bone } from '../../../components/states/Skeleton';
import { useApiList } from '../../../hooks/api/useApiList';
import { useMarketQuotes } from '../../../hooks/auctions/useMarketQuotes';

const AUCTIONS_PER_PAGE = 3;

export function SymbolAuctions({
  symbolId,
}: {
  symbolId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const list = useApiList(auctionRoutes.list, {
    query: { symbolId, limit: AUCTIONS_PER_PAGE },
  });
  useMarketQuotes();
  const coming = list.items.filter(({ status }) => !isFinished(status));
  // Closed auctions come last in the list, so the first of them ends what is shown here.
  const hasMore =
    list.hasNextPage && !list.items.some(({ status }) => isFinished(status));
  const open = useCallback(
    (auctionId: string) => navigation.navigate('AuctionDetail', { auctionId }),
    [navigation],
  );
  return (
    <Section title={t('symbols.auctions.title')}>
      <QueryView query={list} skeleton={<Bone height={96} />}>
        {() => (
          <>
            {coming.length === 0 && (
              <AppText color="muted">{t('symbols.auctions.none')}</AppText>
            )}
            {coming.map(auction => (
              <AuctionCard key={auction.id} auction={auction} onOpen={open} />
            ))}
          </>
        )}
      </QueryView>
      {hasMore && (
        <Button
          variant="link"
          label={t('symbols.auctions.more')}
          loading={list.isFetchingNextPage}
          onPress={() => void list.fetchNextPage()}
        />
      )}
    </Section>
  );
}
