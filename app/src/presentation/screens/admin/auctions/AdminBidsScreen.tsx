import { adminBidRoutes } from '@kwian/core/contract/admin/auctions';
import type { StaticScreenProps } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/data/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { BidRow } from './components/BidRow';
import { LotRecordScreen } from './components/LotRecordScreen';
import { VoidBidSheet } from './components/VoidBidSheet';

export function AdminBidsScreen({
  route,
}: StaticScreenProps<{ auctionId: string }>): ReactElement {
  const { t } = useTranslation();
  const { auctionId } = route.params;
  const list = useApiList(adminBidRoutes.namedBids, {
    params: { id: auctionId },
  });
  const [seqToVoid, setSeqToVoid] = useState<number>();
  return (
    <LotRecordScreen
      auctionId={auctionId}
      title={t('adminAuctions.bids.all')}
      list={list}
    >
      {auction => (
        <>
          <PagedList
            layout="rows"
            list={list}
            keyOf={bid => bid.id}
            renderItem={bid => (
              <BidRow
                auction={auction}
                bid={bid}
                buyer={bid}
                onVoid={setSeqToVoid}
              />
            )}
            empty={
              <EmptyState icon={Gavel} message={t('auctions.ladder.empty')} />
            }
          />
          {seqToVoid !== undefined && (
            <VoidBidSheet
              auction={auction}
              seq={seqToVoid}
              onClose={() => setSeqToVoid(undefined)}
            />
          )}
        </>
      )}
    </LotRecordScreen>
  );
}
