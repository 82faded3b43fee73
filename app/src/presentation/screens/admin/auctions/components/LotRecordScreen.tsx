import {
  auctionRoutes,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { formatLotNumber } from '@kwian/core/format/lotName';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/controls/IconButton';
import { QueryView } from '../../../../components/data/QueryView';
import { Screen } from '../../../../components/layout/Screen';
import type { ApiList } from '../../../../hooks/api/useApiList';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useFormat } from '../../../../i18n/useFormat';

interface LotRecordScreenProps {
  auctionId: string;
  title: string;
  list: ApiList<unknown, unknown>;
  children: (auction: Auction) => ReactNode;
}

/** Frames a lot's paged list. The list holds still while it is read, so the header dates it. */
export function LotRecordScreen({
  auctionId,
  title,
  list,
  children,
}: LotRecordScreenProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApiQuery(auctionRoutes.get, { params: { id: auctionId } });
  return (
    <Screen
      scroll={false}
      title={title}
      subtitle={format.join(
        query.data && formatLotNumber(query.data.lotNumber, format.language),
        list.data &&
          t('adminAuctions.bids.asOf', {
            time: format.time(list.dataUpdatedAt),
          }),
      )}
      actions={
        <IconButton
          icon={RefreshCw}
          label={t('adminAuctions.bids.refresh')}
          disabled={list.isFetching}
          onPress={() => void Promise.all([query.refetch(), list.refetch()])}
        />
      }
    >
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
