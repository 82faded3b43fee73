import { bidRoutes, type BidAttempt } from '@kwian/core/contract/auctions/bids';
import type { StaticScreenProps } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRefusalCode } from '../../../components/auction/formatRefusalCode';
import { Button } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { PagedList } from '../../../components/data/PagedList';
import { AppText } from '../../../components/display/AppText';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../i18n/useFormat';
import type { Goods } from '../../../i18n/useLotFormat';
import {
  BuyerRow,
  formatBuyerName,
  type NamedBuyer,
} from './components/BuyerRow';
import { LotRecordScreen } from './components/LotRecordScreen';

interface AttemptRowProps {
  attempt: BidAttempt;
  goods: Goods;
  /** Undefined while the list shows one buyer. */
  onFilter: ((buyer: NamedBuyer) => void) | undefined;
}

function AttemptRow({
  attempt,
  goods,
  onFilter,
}: AttemptRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(goods);
  const { priceTHB, qtyT, code, createdAt } = attempt;
  return (
    <BuyerRow
      buyer={attempt}
      trailing={
        onFilter && (
          <IconButton
            icon={ListFilter}
            color="primary"
            label={t('adminAuctions.attempts.onlyBuyer', {
              name: formatBuyerName(attempt),
            })}
            onPress={() => onFilter(attempt)}
          />
        )
      }
    >
      <AppText>
        {priceTHB === null
          ? t('bidding.outcome.attempts.autoBid', { tonnes: lot.tonnes(qtyT) })
          : lot.terms({ priceTHB, qtyT })}
      </AppText>
      <AppText variant="caption" color={code === null ? 'muted' : 'danger'}>
        {format.join(
          format.time(createdAt, 'timeWithSeconds'),
          code === null
            ? t('bidding.outcome.attempts.accepted')
            : t('adminAuctions.attempts.refused', {
                cause: formatRefusalCode(code),
              }),
        )}
      </AppText>
    </BuyerRow>
  );
}

export function AdminAttemptsScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { auctionId } = route.params;
  const [buyer, setBuyer] = useState<NamedBuyer>();
  // No event announces a refused attempt, so a cached list is never current.
  const list = useApiList(
    bidRoutes.attempts,
    { params: { id: auctionId }, query: { buyerId: buyer?.buyerId } },
    { staleTime: 0 },
  );
  return (
    <LotRecordScreen
      auctionId={auctionId}
      title={t('adminAuctions.attempts.title')}
      list={list}
    >
      {auction => (
        <PagedList
          layout="rows"
          list={list}
          keyOf={attempt => attempt.id}
          bandOf={attempt => format.time(attempt.createdAt, 'date')}
          header={
            buyer && (
              <ListRow
                highlighted
                title={formatBuyerName(buyer)}
                trailing={
                  <Button
                    variant="link"
                    label={t('adminAuctions.attempts.allBuyers')}
                    onPress={() => setBuyer(undefined)}
                  />
                }
              />
            )
          }
          renderItem={attempt => (
            <AttemptRow
              attempt={attempt}
              goods={auction.symbol}
              onFilter={buyer ? undefined : setBuyer}
            />
          )}
          empty={
            <EmptyState
              icon={Gavel}
              message={t('adminAuctions.attempts.empty')}
            />
          }
        />
      )}
    </LotRecordScreen>
  );
}
