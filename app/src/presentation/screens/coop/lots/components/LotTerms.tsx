import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import type { Commitment } from '@kwian/core/contract/offers/offerTerms';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/controls/ListRow';
import { DetailRow } from '../../../../components/display/DetailRow';
import { Section } from '../../../../components/layout/Section';
import { SaleTermsRows } from '../../../../components/saleTerms/SaleTermsRows';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { CommitmentRow } from './CommitmentRow';

interface LotTermsProps {
  auction: AuctionDetail;
  commitment: Commitment | undefined;
}

export function LotTerms({ auction, commitment }: LotTermsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useLotFormat(auction.symbol);
  const { scheduleId, status, result } = auction;
  const mayOweDelivery = status !== 'cancelled' && result?.soldT !== 0;
  return (
    <Section title={t('auctions.terms.title')} gap="sm">
      <DetailRow
        label={t('auctions.tick')}
        value={format.baht(auction.tickTHB)}
      />
      <DetailRow
        label={t('auctions.terms.smallestBid')}
        value={lot.tonnes(auction.minBidT)}
      />
      <SaleTermsRows terms={auction} definition={auction.definition} />
      {mayOweDelivery && (
        <DetailRow
          label={t('auctions.terms.deliverBy')}
          value={format.time(auction.deliverBy, 'dateTime')}
        />
      )}
      {mayOweDelivery && commitment && (
        <CommitmentRow commitment={commitment} />
      )}
      {scheduleId !== null && (
        <ListRow
          flush
          icon={Repeat}
          title={t('coop.lot.schedule')}
          subtitle={t('coop.lot.scheduleHint')}
          onPress={() =>
            navigation.navigate('Schedule', { scheduleId }, { pop: true })
          }
        />
      )}
    </Section>
  );
}
