import {
  auctionRoutes,
  cancellationSchema,
  type Auction,
} from '@kwian/core/contract/auctions/auctions';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import Gavel from 'lucide-react-native/icons/gavel';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AuctionCard } from '../../../components/auction/AuctionCard';
import { useHours } from '../../../components/auction/useHours';
import { Chip, ChipRow } from '../../../components/controls/Chip';
import { PagedList } from '../../../components/data/PagedList';
import { Callout } from '../../../components/display/Callout';
import { ReasonDialog } from '../../../components/form/ReasonDialog';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useMarketQuotes } from '../../../hooks/auctions/useMarketQuotes';
import { useFormat } from '../../../i18n/useFormat';
import { useLotFormat } from '../../../i18n/useLotFormat';

const GROUPS = [
  { status: 'live', label: 'auctions.group.live' },
  { status: 'scheduled', label: 'auctions.group.upcoming' },
] as const;

interface CancelDialogProps {
  auction: Auction;
  onClose: () => void;
}

function CancelDialog({ auction, onClose }: CancelDialogProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  const hours = useHours(auction);
  const cancel = useApiMutation(auctionRoutes.cancel);
  return (
    <ReasonDialog
      destructive
      title={t('adminMarket.auctions.cancelTitle')}
      message={t('adminMarket.auctions.cancelMessage')}
      schema={cancellationSchema.shape.reason}
      suggestions={READY_REASONS.cancelAuction.map(reason =>
        format.localized(reason),
      )}
      confirmLabel={t('adminMarket.auctions.cancel')}
      cancelLabel={t('common.back')}
      onSubmit={reason =>
        cancel.mutateAsync({ params: { id: auction.id }, body: { reason } })
      }
      onClose={onClose}
    >
      <Callout
        tone="neutral"
        icon={Gavel}
        title={format.join(auction.symbol.code, lot.tonnes(auction.volumeT))}
        message={format.join(auction.cooperative.name, hours)}
      />
    </ReasonDialog>
  );
}

export function AdminAuctionsScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'live' | 'scheduled'>('live');
  const [chosen, setChosen] = useState<Auction>();
  const list = useApiList(auctionRoutes.list, { query: { status } });
  const { items } = list;
  useMarketQuotes();
  return (
    <Screen
      title={t('adminMarket.auctions.title')}
      subtitle={t('adminMarket.auctions.choose')}
      scroll={false}
    >
      <ChipRow>
        {GROUPS.map(group => (
          <Chip
            key={group.status}
            label={t(group.label)}
            selected={group.status === status}
            onPress={() => setStatus(group.status)}
          />
        ))}
      </ChipRow>
      <PagedList
        list={{ ...list, items }}
        keyOf={auction => auction.id}
        renderItem={auction => (
          <AuctionCard auction={auction} onOpen={() => setChosen(auction)} />
        )}
        empty={
          <EmptyState
            icon={Gavel}
            message={t(`adminMarket.auctions.empty.${status}`)}
          />
        }
      />
      {chosen && (
        <CancelDialog auction={chosen} onClose={() => setChosen(undefined)} />
      )}
    </Screen>
  );
}
